import {SEASONS, type Season} from '@wellness/core';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Card,
  Chips,
  EmptyState,
  Loading,
  OfflineBanner,
  Screen,
  TabTitle,
  Text,
} from '#/components';
import {useOnline} from '#/hooks/connection';
import {useProgramme, useWorkoutCatalogue} from '#/hooks/workouts';
import {WorkoutWeekCard} from './WorkoutWeekCard';
import {LevelCard} from './components/LevelCard';

function Seasons() {
  const {t} = useTranslation('workouts');
  const {levels, next} = useProgramme();
  const [chosen, setChosen] = useState<Season>();
  const season = chosen ?? next?.season ?? 1;
  return (
    <>
      <Card>
        <Chips
          label={t('seasons')}
          options={SEASONS.map(value => ({
            value,
            label: t('season', {season: value}),
          }))}
          value={season}
          onChange={setChosen}
        />
        <Text variant="label" tone="quiet">
          {t(`seasonAbout.${season}`)}
        </Text>
      </Card>
      {levels.map(
        (level, index) =>
          level.season === season && (
            <LevelCard
              key={level.level}
              level={level}
              before={levels[index - 1]}
            />
          ),
      )}
    </>
  );
}

export function WorkoutsScreen() {
  const {t} = useTranslation(['workouts', 'common']);
  const {data, isFetching, refetch} = useWorkoutCatalogue();
  const online = useOnline();
  return (
    <Screen onRefresh={async () => online && refetch()}>
      <TabTitle>{t('common:tabs.Workouts')}</TabTitle>
      {!online && <OfflineBanner message={t('offline')} />}
      <WorkoutWeekCard />
      {data ? (
        <Seasons />
      ) : isFetching ? (
        <Loading />
      ) : (
        <Card>
          <EmptyState
            icon={Dumbbell}
            title={t('unavailable')}
            action={{label: t('common:retry'), onPress: refetch}}
          />
        </Card>
      )}
    </Screen>
  );
}
