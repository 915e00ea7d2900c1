import {starterWeekdays, weekdayOf} from '@wellness/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Button, Checkbox, Sheet, Text} from '#/components';
import {useFormats} from '#/hooks/language';
import {saveWorkoutWeekdays, useWorkoutWeekdays} from '#/hooks/routine';
import {useToday} from '#/hooks/today';
import {useThisWeek} from './components/useThisWeek';

export function WorkoutDaysSheet({onClose}: {onClose: () => void}) {
  const {t} = useTranslation(['workouts', 'common']);
  const formats = useFormats();
  const today = useToday();
  const week = useThisWeek();
  const saved = useWorkoutWeekdays();
  const [chosen, setChosen] = useState(
    saved.length > 0 ? saved : starterWeekdays(today),
  );
  const mark = (weekday: number, checked: boolean) =>
    setChosen(before => [
      ...before.filter(other => other !== weekday),
      ...(checked ? [weekday] : []),
    ]);
  return (
    <Sheet open title={t('week.days')} onClose={onClose}>
      <Text variant="label" tone="quiet">
        {t('week.hint')}
      </Text>
      <View className="gap-1.5">
        {week.map(day => (
          <Checkbox
            key={day}
            label={formats.day(day, 'weekday')}
            checked={chosen.includes(weekdayOf(day))}
            onChange={checked => mark(weekdayOf(day), checked)}
          />
        ))}
      </View>
      <Button
        label={t('common:save')}
        onPress={async () => (await saveWorkoutWeekdays(chosen)) && onClose()}
      />
    </Sheet>
  );
}
