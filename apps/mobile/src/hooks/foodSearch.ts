import {useQuery} from '@tanstack/react-query';
import {
  addDays,
  dayRange,
  MealSearch,
  monthOf,
  RECENT_MEAL_DAYS,
  type Meal,
} from '@wellness/core';
import {useEffect, useMemo, useState} from 'react';
import {searchFoods} from '#/api/foods';
import {diary} from '#/diary';
import {digestUnread, loggedMeals} from '#/diary/loggedMeals';
import {storage} from '#/lib/storage';
import {useCatalogue} from './catalogue';
import {useMonthsRead, useRecords} from './diary';
import {phoneRegion, useLocale} from './language';
import {useToday} from './today';

// USDA's quota is small, and the phone has already answered.
const TYPING_PAUSE_MS = 400;

/** The diary's meals as they were when the screen opened, so that saving one does not search again. */
export function useLoggedMeals(): Meal[] | undefined {
  const today = useToday();
  const recentMonths = useMemo(
    () => dayRange(addDays(today, -RECENT_MEAL_DAYS), today).map(monthOf),
    [today],
  );
  const ready = useMonthsRead(recentMonths);
  const {data: digests} = useQuery({
    queryKey: ['foods', 'logged'],
    queryFn: () => digestUnread(diary.view, storage),
    enabled: ready,
    networkMode: 'always',
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return useMemo(
    () => (ready ? loggedMeals(diary.view, digests) : undefined),
    [ready, digests],
  );
}

/** Undefined until the catalogue and the meals have been read. */
export function useMealSearch(meals: readonly Meal[] | undefined) {
  const catalogue = useCatalogue();
  const locale = useLocale();
  const today = useToday();
  const ownFoods = useRecords('ownFood');
  return useMemo(() => {
    const eater = {locale, region: phoneRegion(), today, ownFoods};
    return catalogue && meals && new MealSearch(catalogue, {...eater, meals});
  }, [catalogue, locale, today, ownFoods, meals]);
}

/** Asks the server once typing pauses. The reply is always that of these very words. */
export function useLiveSearch(words: string) {
  const locale = useLocale();
  const [pausedAt, setPausedAt] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setPausedAt(words), TYPING_PAUSE_MS);
    return () => clearTimeout(timer);
  }, [words]);

  const {data, isError, isFetching, refetch} = useQuery({
    queryKey: ['foods', 'search', locale, pausedAt],
    queryFn: ({signal}) => searchFoods(pausedAt!, locale, signal),
    enabled: pausedAt !== undefined,
    refetchOnWindowFocus: false,
  });
  const settled = pausedAt === words && !isFetching;
  return {
    settled,
    foods: (settled && data?.foods) || [],
    failed: settled && (isError || data?.usdaUnavailable === true),
    retry: refetch,
  };
}
