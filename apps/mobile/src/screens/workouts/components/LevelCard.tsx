import {useNavigation} from '@react-navigation/native';
import {isUnfinished, type ProgrammeLevel, type Workout} from '@wellness/core';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Bar, Card, Heading, Icon, Text, Touchable} from '#/components';
import {useFormats} from '#/hooks/language';
import {useProgramme, useWorkoutTitle} from '#/hooks/workouts';
import {Poster} from './Poster';

function WorkoutRow({workout, open}: {workout: Workout; open: boolean}) {
  const {t} = useTranslation('workouts');
  const navigation = useNavigation();
  const titleOf = useWorkoutTitle();
  const progress = useProgramme().progressOf(workout.id);
  const share = isUnfinished(progress)
    ? progress!.watchedSec / workout.durationSec
    : 0;
  const facts = [
    t('minutes', {count: Math.round(workout.durationSec / 60)}),
    !open && t('locked'),
    progress?.completed && t('completed'),
    share > 0 && t('played', {percent: Math.floor(share * 100)}),
  ];
  return (
    <Touchable
      testID={workout.id}
      disabled={!open}
      onPress={() => navigation.navigate('Player', {workoutId: workout.id})}
      className="flex-row items-center gap-3">
      <View
        aria-hidden
        className={`h-14 w-14 overflow-hidden rounded-control bg-tint ${open ? '' : 'opacity-50'}`}>
        {workout.posterUrl !== null && <Poster uri={workout.posterUrl} />}
      </View>
      <View className="flex-1 gap-0.5">
        <Text tone={open ? 'ink' : 'quiet'}>{titleOf(workout)}</Text>
        <Text variant="label" tone="quiet">
          {useFormats().list(facts.filter(fact => typeof fact === 'string'))}
        </Text>
        {share > 0 && <Bar share={share} tone="olive" />}
      </View>
      {!open ? (
        <Icon of={Lock} tone="quiet" size={20} />
      ) : progress?.completed ? (
        <Icon of={CircleCheck} tone="olive" size={26} />
      ) : (
        <Icon of={CirclePlay} size={26} />
      )}
    </Touchable>
  );
}

export function LevelCard({
  level,
  before,
}: {
  level: ProgrammeLevel;
  before?: ProgrammeLevel;
}) {
  const {t} = useTranslation('workouts');
  return (
    <Card testID={`level-${level.level}`}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Heading>{t(`levels.${level.level}`)}</Heading>
        <Text variant="label" tone="quiet" className="shrink">
          {level.open || !before
            ? t('doneOf', {
                done: level.completedCount,
                total: level.workouts.length,
              })
            : t('opensAfter', {
                level: t(`levels.${before.level}`),
                season: before.season,
              })}
        </Text>
      </View>
      {level.workouts.map(workout => (
        <WorkoutRow key={workout.id} workout={workout} open={level.open} />
      ))}
    </Card>
  );
}
