import {localDay} from '@wellness/core';
import {useProgramme} from '#/hooks/workouts';

/** The workout to offer and, if it was left part-way, how far and on which day. */
export function useNextWorkout() {
  const {next, nextIsUnfinished, progressOf} = useProgramme();
  const progress = progressOf(next?.id);
  const unfinished =
    next && progress && nextIsUnfinished
      ? {
          share: progress.watchedSec / next.durationSec,
          day: localDay(new Date(progress.updatedAt)),
        }
      : undefined;
  return {next, unfinished};
}
