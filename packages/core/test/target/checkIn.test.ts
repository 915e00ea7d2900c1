import fc from 'fast-check';
import {describe, expect, test} from 'vitest';
import {
  addDays,
  checkInOn,
  confirmedAdvice,
  dayRange,
  emptyDayLog,
  estimateEnergyUse,
  formulaParts,
  targetOn,
} from '../../src';
import {TODAY} from '../arbitraries';
import {body, man, teenager, woman} from './people';

const losing = {...man, goal: 'lose'};

/** The days of someone who eats `eats` and uses `uses`, and weighs in weekly, with some water. */
function lived({
  weightKg = 80,
  eats,
  uses,
  length = 84,
  logs = (kcal, _at): any => kcal,
  weighs = at => at % 7 === 0,
}: any) {
  return dayRange(addDays(TODAY, -length), addDays(TODAY, -1)).map(
    (day, at) => ({
      day,
      kcal: logs(eats + 150 * Math.sin(at), at),
      weightKg: weighs(at)
        ? weightKg + (at * (eats - uses)) / 7700 + 0.2 * Math.sin(2 * at)
        : null,
    }),
  );
}

function checkIn(facts, {isFasted = () => false, ...life}: any): any {
  const days = lived({
    weightKg: facts.weightKg,
    eats: targetOn(facts, TODAY),
    ...life,
  });
  return checkInOn({
    today: TODAY,
    isFasted,
    logs: days.map(({day, kcal}): any => ({
      ...emptyDayLog(day),
      meals: kcal ? [{kcal, proteinG: 0, carbsG: 0, fatG: 0}] : [],
    })),
    versions: days.flatMap(({day, weightKg}) =>
      weightKg ? {...facts, date: day, weightKg, weighed: true} : [],
    ),
  });
}

describe('the estimate of energy use', () => {
  const estimate = life =>
    estimateEnergyUse({days: lived({eats: 2300, ...life}), formulaKcal: 2700});

  test.each([2300, 2700, 3000])('has %i kcal in its range', uses => {
    const {low, high} = estimate({uses})!;
    expect(low).toBeLessThan(uses);
    expect(high).toBeGreaterThan(uses);
    expect(high - low).toBeLessThan(500);
  });

  test('is not lowered by days logged in part, or moved by a mistyped weight', () => {
    const days = lived({
      eats: 2300,
      uses: 2700,
      logs: (kcal, at) => (at % 4 ? kcal : 500),
    });
    days[77]!.weightKg! += 10;
    const {kcal} = estimateEnergyUse({days, formulaKcal: 2700})!;
    expect(Math.abs(kcal - estimate({uses: 2700})!.kcal)).toBeLessThan(50);
  });

  test('is null or in order for any diary', () => {
    const anyDay = fc.record({
      day: fc.constant(TODAY),
      kcal: fc.option(fc.nat(9000)),
      weightKg: fc.option(
        fc.oneof(
          fc.integer({min: 30, max: 300}),
          fc.integer({min: 79, max: 81}),
        ),
      ),
    });
    fc.assert(
      fc.property(fc.array(anyDay, {maxLength: 100, size: 'max'}), days => {
        const use = estimateEnergyUse({days, formulaKcal: 2000});
        return use === null || (use.low < use.kcal && use.kcal < use.high);
      }),
    );
    expect(estimateEnergyUse({days: [], formulaKcal: 2000})).toBeNull();
  });
});

describe('a check-in', () => {
  test.each([
    [3200, {kind: 'raise', checkInKcal: 100}],
    [2750, {kind: 'fits'}],
    [2300, {kind: 'cut', checkInKcal: -100}],
  ])('for someone who uses %i kcal is %o', (uses, verdict) => {
    expect(checkIn(losing, {uses})).toMatchObject(verdict);
  });

  test.each([
    ['days', {length: 27}],
    ['wholeDays', {logs: (kcal, at) => (at % 3 ? null : kcal)}],
    ['weighIns', {weighs: at => at % 40 === 0}],
    ['recentWeighIn', {weighs: at => at < 60}],
    ['weighInSpread', {weighs: at => at > 70}],
    ['someFood', {logs: kcal => kcal / 2}],
  ])('says when it lacks %s', (missing, life) => {
    expect(checkIn(losing, {uses: 2700, ...life})).toMatchObject({
      kind: 'learning',
      evidence: {missing, use: null},
    });
  });

  test('waits two weeks after an answer, and stays away from an own target', () => {
    const after = days =>
      checkIn({...losing, checkedInOn: addDays(TODAY, -days)}, {uses: 3200})
        .kind;
    expect([after(13), after(14)]).toEqual(['answered', 'raise']);
    expect(checkIn({...losing, ownKcal: 2200}, {uses: 3200})).toBeNull();
  });

  test('stays within −200 and +400 of the formula, and on the floor', () => {
    expect(checkIn({...man, checkInKcal: 400}, {uses: 3800}).kind).toBe(
      'stays',
    );
    expect(checkIn({...losing, checkInKcal: -200}, {uses: 2150}).kind).toBe(
      'stays',
    );
    expect(checkIn(woman, {uses: 1400})).toMatchObject({
      kind: 'cut',
      targetKcal: 1200,
    });
  });

  test('raises a target on the floor by enough to change it', () => {
    const small = body('female', 60, 152, 70, 'sedentary', 'lose');
    const {kind, targetKcal} = checkIn(small, {uses: 1900, eats: 1800});
    expect(kind).toBe('raise');
    expect(targetKcal).toBeGreaterThan(1200);
    expect(targetKcal).toBeLessThanOrEqual(1300);
  });

  test.each([
    ['under eight weeks of diary', {length: 55}],
    ['five recent days missing', {logs: (kcal, at) => (at > 78 ? null : kcal)}],
    ['an estimate at the edge of belief', {eats: 2150, uses: 2090}],
    ['days under 90% of the target', {eats: 1950, uses: 2150}],
  ])('offers no cut with %s', (_, life) => {
    expect(checkIn(losing, {uses: 2300, ...life}).kind).toBe('stays');
  });

  test.each([
    ['the estimate rises', {uses: 2850}],
    [
      'logging stops',
      {uses: 2300, logs: (kcal, at) => (at > 60 ? null : kcal)},
    ],
  ])('offers to take a cut back when %s', (_, life) => {
    expect(checkIn({...losing, checkInKcal: -200}, life)).toMatchObject({
      kind: 'restore',
      checkInKcal: 0,
    });
  });

  test('leaves out the weigh-ins of a long fast and three weeks after, but not of single days', () => {
    const fasting = (from, to) => ({
      uses: 2700,
      isFasted: day => day >= addDays(TODAY, from) && day <= addDays(TODAY, to),
    });
    expect(checkIn(losing, fasting(-40, -11))).toMatchObject({
      kind: 'fasting',
      evidence: {weighIns: 7},
    });
    expect(checkIn(losing, fasting(-16, -11)).evidence.weighIns).toBe(12);
  });

  const anyLife = fc.record({
    usesShare: fc.double({min: 0.7, max: 1.4, noNaN: true}),
    eatsShare: fc.double({min: 0.8, max: 2, noNaN: true}),
  });
  const advised = facts => ({...facts, ...confirmedAdvice(facts, TODAY)});

  test.each([
    ['logs half of their food', losing, 0.5, 2],
    ['is a minor', advised(teenager), 1, 2],
    ['is underweight', advised({...losing, weightKg: 50}), 1, 1.1],
    ['is maintaining', man, 1, 2],
    ['is gaining', {...man, goal: 'gain', checkInKcal: 200}, 1, 2],
  ])('never offers less to someone who %s', (_, facts, logged, mostEaten) => {
    fc.assert(
      fc.property(anyLife, ({usesShare, eatsShare}) => {
        const {checkInKcal = Infinity} = checkIn(facts, {
          uses: usesShare * formulaParts(facts, TODAY).maintenance,
          eats: Math.min(mostEaten, eatsShare) * targetOn(facts, TODAY),
          logs: kcal => kcal * logged,
        });
        return checkInKcal >= (facts.checkInKcal ?? 0);
      }),
    );
  });
});
