import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  beginWatching,
  isUnfinished,
  LEVELS,
  nextUnplayed,
  nextWorkout,
  playedBetween,
  programmeLevels,
  SEASONS,
  withPlayed,
} from '../src';

const DURATION = 100;

const reopen = (stored, minutesLater = 24 * 60) =>
  beginWatching(
    {id: 'w', durationSec: DURATION},
    stored,
    new Date(minutesLater * 60_000),
  );

/** A player that reports its playhead four times a second, whatever it is doing. */
function watch(
  actions: (readonly ['play' | 'wait' | 'seek', number])[],
  stored?,
) {
  let watching = reopen(stored);
  let reading = {positionSec: watching.positionSec, atMs: 0};
  function report(positionSec) {
    const next = {
      positionSec: Math.min(positionSec, DURATION),
      atMs: reading.atMs + 250,
    };
    const span = playedBetween(reading, next);
    if (span)
      watching = withPlayed(watching, span, DURATION, new Date(next.atMs));
    reading = next;
  }
  for (const [action, seconds] of actions) {
    if (action === 'seek') report(seconds);
    else
      for (let tick = 0; tick < seconds * 4; tick++)
        report(reading.positionSec + (action === 'play' ? 0.25 : 0));
  }
  return watching;
}

describe('watched time', () => {
  test('completes a workout at 90%, and not before', () => {
    expect(watch([['play', 89.75]]).completed).toBe(false);
    expect(watch([['play', 90]]).completed).toBe(true);
  });

  test('gains nothing from seeking to the end, even after a long pause', () => {
    expect(
      watch([
        ['wait', 200],
        ['seek', 100],
      ]).watchedSec,
    ).toBe(0);
  });

  test('counts a replayed tenth once', () => {
    expect(
      watch(
        Array(9)
          .fill([
            ['play', 10],
            ['seek', 0],
          ])
          .flat(),
      ),
    ).toMatchObject({watchedSec: 10, completed: false});
  });

  test('is the number of distinct seconds really played', () => {
    fc.assert(
      fc.property(
        fc.array(
          fc.tuple(fc.constantFrom('play', 'wait', 'seek'), fc.nat(DURATION)),
        ),
        actions => {
          const played = new Set();
          let second = 0;
          for (const [action, amount] of actions) {
            if (action === 'seek') second = amount;
            const end =
              action === 'play' ? Math.min(second + amount, DURATION) : second;
            while (second < end) played.add(second++);
          }
          expect(watch(actions)).toMatchObject({
            watchedSec: played.size,
            completed: played.size >= 90,
          });
        },
      ),
    );
  });

  test('resumes an unfinished round, and starts a repeat from nothing', () => {
    const finished = watch([['play', 50]], watch([['play', 45]]));
    expect(finished).toMatchObject({
      round: 1,
      watchedSec: 95,
      roundCompleted: true,
    });
    expect(watch([['play', 5]], finished)).toMatchObject({
      round: 2,
      watchedSec: 5,
      roundCompleted: false,
      completed: true,
      completedAt: finished.completedAt,
    });
  });

  test('knows where each skipped part begins', () => {
    const spans = [
      [0.1, 20],
      [20.2, 30],
      [60, 70],
      [80, 99.8],
    ];
    expect(
      [0, 45, 60, 80].map(second => nextUnplayed(spans, second, DURATION)),
    ).toEqual([30, 45, 70, undefined]);
  });

  test('left at the end with parts skipped, reopens at the first of them', () => {
    const skipped = watch([
      ['play', 20],
      ['seek', 50],
      ['play', 50],
    ]);
    expect(reopen(skipped).positionSec).toBe(20);
  });

  test('resumes a cool-down within the hour, but not one that was played out', () => {
    expect(reopen(watch([['play', 92]]), 10)).toMatchObject({
      round: 1,
      positionSec: 92,
    });
    expect(reopen(watch([['play', 100]]), 10)).toMatchObject({
      round: 2,
      positionSec: 0,
    });
  });

  test('a look at a finished workout leaves it finished', () => {
    const finished = watch([['play', 100]]);
    expect(isUnfinished(watch([['play', 2]], finished))).toBe(false);
    expect(isUnfinished(watch([['play', 40]], finished))).toBe(true);
  });
});

describe('the programme', () => {
  const workouts: any[] = SEASONS.flatMap(season =>
    LEVELS.flatMap(level =>
      [1, 2, 3].map(order => ({
        id: `${season}-${level}-${order}`,
        season,
        level,
        order,
      })),
    ),
  );
  const completed = (done): any[] =>
    done.map(({id}, index) => ({
      workoutId: id,
      completed: true,
      roundCompleted: true,
      watchedSec: 90,
      updatedAt: new Date(1000 + index).toISOString(),
    }));
  const openCount = done =>
    programmeLevels(workouts.toReversed(), completed(done)).filter(
      level => level.open,
    ).length;

  test.each([
    [0, 1],
    [2, 1],
    [3, 2],
    [8, 3],
    [9, 4],
    [18, 7],
    [27, 9],
  ])('with %i workouts done has %i levels open', (done, open) => {
    expect(openCount(workouts.slice(0, done))).toBe(open);
  });

  test('opens a level exactly when the one before is complete, in any order of training', () => {
    fc.assert(
      fc.property(fc.array(fc.nat(), {maxLength: 27, size: 'max'}), picks => {
        const done: any[] = [];
        for (const pick of picks) {
          const choices = workouts
            .slice(0, 3 * openCount(done))
            .filter(workout => !done.includes(workout));
          done.push(choices[pick % choices.length]);
          expect(openCount(done)).toBe(
            Math.min(9, Math.floor(done.length / 3) + 1),
          );
        }
      }),
    );
  });

  test('locks nothing again when a workout is added to an earlier level', () => {
    expect(openCount(workouts.slice(1, 7))).toBe(3);
  });

  test('offers the unfinished workout, then the next new one, then the last season again', () => {
    const unfinished = {
      workoutId: '1-warmup-3',
      watchedSec: 20,
      updatedAt: new Date(5000).toISOString(),
    };
    expect(nextWorkout(workouts, [])!.id).toBe('1-warmup-1');
    expect(
      nextWorkout(workouts, [...completed(workouts.slice(0, 1)), unfinished])!
        .id,
    ).toBe('1-warmup-3');
    expect(nextWorkout(workouts, completed(workouts.slice(0, 9)))!.id).toBe(
      '2-warmup-1',
    );
    expect(nextWorkout(workouts, completed(workouts))!.id).toBe('3-warmup-1');
  });
});
