import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Loading, Text} from '#/components';
import {
  connectSteps,
  HEALTH_STORE_NAME,
  openStepSettings,
  refreshSteps,
  useStepAccess,
} from '#/hooks/steps';

const TOPICS = {
  unasked: 'unasked',
  denied: 'denied',
  notInstalled: 'notInstalled',
  failed: 'failed',
  // On an iPhone a refusal and a failed read both look just like an empty store.
  noData: HEALTH_STORE_NAME === 'appleHealth' ? 'noneOrHidden' : 'noSource',
  unsupported: HEALTH_STORE_NAME === 'browser' ? 'browser' : 'unsupported',
} as const;

const REMEDIES = {
  unasked: connectSteps,
  denied: openStepSettings,
  notInstalled: openStepSettings,
  failed: refreshSteps,
  noData: openStepSettings,
};

/** Says why there are no steps, and offers what would bring them. */
export function AccessHelp() {
  const {t} = useTranslation('activity');
  const access = useStepAccess();
  if (access === 'connected') return null;
  if (access === 'checking') return <Loading />;
  const topic = TOPICS[access];
  return (
    <View className="gap-2 border-t border-tint pt-3">
      <Text weight="medium" center>
        {t(`${topic}.title`)}
      </Text>
      <Text variant="label" tone="quiet" center>
        {t(`${topic}.message`)}
      </Text>
      {topic === 'noneOrHidden' && (
        <Button
          variant="soft"
          label={t('failed.action')}
          onPress={refreshSteps}
        />
      )}
      {access !== 'unsupported' && (
        <Button
          label={t(`${TOPICS[access]}.action`)}
          onPress={REMEDIES[access]}
        />
      )}
    </View>
  );
}
