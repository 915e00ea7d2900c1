import Footprints from 'lucide-react-native/icons/footprints';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {EmptyState, Loading} from '#/components';
import {
  connectSteps,
  HEALTH_STORE_NAME,
  openStepSettings,
  useStepAccess,
} from '#/hooks/steps';

const TOPICS = {
  unasked: 'unasked',
  denied: 'denied',
  notInstalled: 'notInstalled',
  // On an iPhone a refusal looks just like an empty store.
  noData: HEALTH_STORE_NAME === 'appleHealth' ? 'noneOrHidden' : 'noSource',
  unsupported: HEALTH_STORE_NAME === 'browser' ? 'browser' : 'unsupported',
} as const;

/** Says why there are no steps, and offers the one thing that would bring them. */
export function AccessHelp() {
  const {t} = useTranslation('activity');
  const access = useStepAccess();
  if (access === 'connected') return null;
  if (access === 'checking') return <Loading />;
  const topic = TOPICS[access];
  return (
    <View className="rounded-card bg-card">
      <EmptyState
        icon={Footprints}
        title={t(`${topic}.title`)}
        message={t(`${topic}.message`)}
        action={
          access === 'unsupported'
            ? undefined
            : {
                label: t(`${TOPICS[access]}.action`),
                onPress: access === 'unasked' ? connectSteps : openStepSettings,
              }
        }
      />
    </View>
  );
}
