import {useTranslation} from 'react-i18next';
import {Button, Card, Choices, Screen, Text} from '#/components';
import {useRecords} from '#/hooks/diary';
import {showToast} from '#/hooks/feedback';
import {bringBack, savePace, usePace} from '#/hooks/routine';
import {WorkoutWeekCard} from '#/screens/workouts/WorkoutWeekCard';

const PACES = ['starting', 'routine'] as const;

function GuidanceSettings() {
  const {t} = useTranslation('routine');
  const postponed = useRecords('dismissal').filter(({times}) => times > 0);
  return (
    <Card main title={t('pace.title')}>
      <Choices
        label={t('pace.question')}
        options={PACES.map(value => ({
          value,
          label: t(`pace.${value}.name`),
          detail: t(`pace.${value}.detail`),
        }))}
        value={usePace().pace}
        onChange={savePace}
      />
      <Text variant="label" tone="quiet">
        {t('pace.sameFeatures')}
      </Text>
      {postponed.length > 0 && (
        <Button
          variant="soft"
          label={t('pace.bringBack')}
          onPress={async () =>
            (await bringBack(postponed.map(({id}) => id))) &&
            showToast(t('pace.broughtBack'))
          }
        />
      )}
    </Card>
  );
}

export function RoutineScreen() {
  const {t} = useTranslation('profile');
  return (
    <Screen title={t('routine')}>
      <GuidanceSettings />
      <WorkoutWeekCard />
    </Screen>
  );
}
