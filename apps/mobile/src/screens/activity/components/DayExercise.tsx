import {activeMinutes, type Day, type Exercise} from '@wellness/core';
import Play from 'lucide-react-native/icons/circle-play';
import Plus from 'lucide-react-native/icons/plus';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Card, Row, Text} from '#/components';
import {useLogged} from '#/hooks/diary';
import {ExerciseSheet} from '../ExerciseSheet';
import {SPORT_ICONS} from './sportIcons';

export function DayExercise({day}: {day: Day}) {
  const {t} = useTranslation(['activity', 'reports']);
  const exercise = useLogged(day, 'exercise');
  const workouts = useLogged(day, 'workouts');
  const [sheet, setSheet] = useState<{entry?: Exercise}>();
  const length = (count: number) => (
    <Text weight="medium">{t('reports:counts.minutes', {count})}</Text>
  );
  return (
    <Card testID="day-exercise" title={t('exercise.title')}>
      {exercise.map(entry => (
        <Row
          key={entry.id}
          testID="exercise-row"
          icon={SPORT_ICONS[entry.sport]}
          tone="olive"
          label={t(`sports.${entry.sport}`)}
          onPress={() => setSheet({entry})}>
          {length(entry.minutes)}
        </Row>
      ))}
      {workouts.length > 0 && (
        <Row
          icon={Play}
          tone="olive"
          label={t('reports:counts.workouts', {count: workouts.length})}>
          {length(activeMinutes({workouts, exercise: []}))}
        </Row>
      )}
      <Text variant="label" tone="quiet">
        {t('exercise.about')}
      </Text>
      <Button
        variant="olive"
        icon={Plus}
        label={t('exercise.add')}
        onPress={() => setSheet({})}
      />
      {sheet && (
        <ExerciseSheet
          day={sheet.entry?.date ?? day}
          entry={sheet.entry}
          onClose={() => setSheet(undefined)}
        />
      )}
    </Card>
  );
}
