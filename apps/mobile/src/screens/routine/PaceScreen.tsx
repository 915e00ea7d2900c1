import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Heading, Screen, Text, Touchable} from '#/components';
import {savePace} from '#/hooks/routine';
import {currentDay} from '#/hooks/today';
import {Plant} from './Plant';

const ANSWERS = [
  {pace: 'starting', stage: 'firstSteps'},
  {pace: 'routine', stage: 'routine'},
] as const;

export function PaceScreen() {
  const {t} = useTranslation('routine');
  return (
    <Screen
      footer={
        <Button
          testID="skip-pace"
          variant="plain"
          label={t('pace.skip')}
          onPress={() => savePace('skipped', currentDay())}
        />
      }>
      <View className="grow justify-center gap-2.5 py-4">
        <Heading variant="title" center className="px-2 pb-4">
          {t('pace.question')}
        </Heading>
        {ANSWERS.map(({pace, stage}) => (
          <Touchable
            key={pace}
            onPress={() => savePace(pace, currentDay())}
            className="flex-row items-center gap-4 rounded-main bg-card p-4">
            <Plant stage={stage} />
            <View className="flex-1 gap-1">
              <Text variant="heading">{t(`pace.${pace}.name`)}</Text>
              <Text variant="label" tone="quiet">
                {t(`pace.${pace}.detail`)}
              </Text>
            </View>
          </Touchable>
        ))}
        <Text variant="label" tone="quiet" center className="px-4 pt-3">
          {t('pace.note')}
        </Text>
      </View>
    </Screen>
  );
}
