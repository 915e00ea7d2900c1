import {createHash} from 'node:crypto';
import {readdirSync, readFileSync, statSync} from 'node:fs';
import {LEVELS, SEASONS, sum} from '@wellness/core';
import {describe, expect, test} from 'vitest';
import shipped from '../../content/workouts/catalogue.json';
import {
  clipPath,
  POSITIONS,
  posterPath,
} from '../../src/catalogue/workouts/clips';
import {loadLibrary} from '../../src/catalogue/workouts/library';
import {JoinedVideos} from '../../src/catalogue/workouts/joinedVideos';
import {contentPath} from '../../src/paths';

const {workouts, moves} = loadLibrary(
  contentPath('workouts', 'catalogue.json'),
  new JoinedVideos('unused'),
).catalogue;

const JUMPS = ['jumping-jack', 'high-knees', 'jump-squat'];
const workOf = workout =>
  workout.segments.filter(({phase}) => phase === 'work');
const movesOf = workout => workOf(workout).map(segment => segment.moveId);
const lengthOf = segments =>
  sum(segments.map(({startSec, endSec}) => endSec - startSec));
const isOnFloor = id => moves.find(move => move.id === id).position === 'floor';

test('has three workouts in each level of each season, in order', () => {
  expect(workouts).toMatchObject(
    SEASONS.flatMap(season =>
      LEVELS.flatMap(level =>
        [1, 2, 3].map(order => ({
          id: `s${season}-${level}-${order}`,
          season,
          level,
          order,
        })),
      ),
    ),
  );
});

test('rises evenly from 3 minutes to about 15', () => {
  expect(workouts[0].durationSec).toBe(180);
  expect(Math.round(workouts.at(-1).durationSec / 60)).toBe(15);
  workouts.slice(1).forEach((workout, index) => {
    const before = workouts[index];
    expect(workout.durationSec - before.durationSec, workout.id).toBeOneOf([
      20, 30, 40,
    ]);
    expect(lengthOf(workOf(workout)), workout.id).toBeGreaterThan(
      lengthOf(workOf(before)),
    );
  });
});

test('teaches every move, at most four at a time after the first workout', () => {
  const taught = new Set(movesOf(workouts[0]));
  for (const workout of workouts) {
    const known = taught.size;
    movesOf(workout).forEach(id => taught.add(id));
    expect(taught.size - known, workout.id).toBeLessThanOrEqual(4);
  }
  expect(taught).toEqual(new Set(moves.map(move => move.id)));
});

test('keeps the floor, jumps and full push-ups for later', () => {
  const firstWith = matches =>
    workouts.find(workout => movesOf(workout).some(matches)).id;
  expect(firstWith(isOnFloor)).toBe('s1-advanced-2');
  expect(firstWith(id => JUMPS.includes(id))).toBe('s2-advanced-1');
  expect(firstWith(id => id === 'push-up')).toBe('s3-strength-1');
});

describe.each(workouts)('$id', workout => {
  const work = workOf(workout);

  test('starts with walking, warms up before a jump, and ends calmly', () => {
    expect(work[0].moveId).toBeOneOf(['march', 'side-step']);
    expect(
      work.filter(
        ({moveId, startSec}) => JUMPS.includes(moveId) && startSec < 120,
      ),
    ).toEqual([]);
    expect(work.at(-1).moveId).toMatch(/stretch|side-bend|deep-breath/);
  });

  test('gives left and right the same time', () => {
    const turnsOn = side =>
      work
        .filter(({moveId}) => moveId.endsWith(side))
        .map(turn => [turn.moveId.replace(side, ''), lengthOf([turn])]);
    expect(turnsOn('-left')).toEqual(turnsOn('-right'));
  });

  test('shows each move before its turn, with no gap in the timeline', () => {
    const {segments, durationSec} = workout;
    expect([...segments.map(segment => segment.startSec), durationSec]).toEqual(
      [0, ...segments.map(segment => segment.endSec)],
    );
    expect(
      work.map(turn => segments[segments.indexOf(turn) - 1]),
    ).toMatchObject(work.map(({moveId}) => ({phase: 'preview', moveId})));
  });

  test('has one of its own moves as its poster', () => {
    const {routine} = shipped.workouts.find(({id}) => id === workout.id);
    expect(movesOf(workout)).toContain(routine.poster);
  });
});

test('writes each text in its own script, and no title or name twice', () => {
  const fields = [...workouts, ...moves].flatMap(Object.entries);
  const textsOf = pattern =>
    fields.filter(([key]) => pattern.test(key)).map(([, text]) => text);
  expect(textsOf(/Ar$/).filter(text => /[a-z\d]/i.test(text))).toEqual([]);
  expect(textsOf(/En$/).filter(text => /\p{sc=Arabic}/u.test(text))).toEqual(
    [],
  );
  const names = textsOf(/^(title|name)/);
  expect([...new Set(names)]).toEqual(names);
});

test('every move has media of its own, under 25 MB in all, and none is spare', () => {
  const files = ['clips', 'posters'].flatMap(folder =>
    readdirSync(contentPath('workouts', folder)).map(name =>
      contentPath('workouts', folder, name),
    ),
  );
  expect(new Set(files)).toEqual(
    new Set([
      ...moves.flatMap(({id}) => [
        clipPath('preview', id),
        clipPath('work', id),
        posterPath(id),
      ]),
      ...POSITIONS.map(position => clipPath('rest', position)),
    ]),
  );
  const digests = files.map(file =>
    createHash('sha256').update(readFileSync(file)).digest('hex'),
  );
  expect(new Set(digests).size).toBe(files.length);
  expect(sum(files.map(file => statSync(file).size))).toBeLessThan(25e6);
});
