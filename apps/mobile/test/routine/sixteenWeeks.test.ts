import {IDEA_KINDS, IDEAS} from '@wellness/core';
import {beforeAll, describe, expect, test} from 'vitest';
import {evidenceOf} from '../../../../packages/core/test/routine/evidence';
import {EXAMPLES} from '../../../../packages/core/test/routine/ideaExamples';
import {createFormats} from '../../src/i18n/formats';
import {createIdeaWords} from '../../src/i18n/ideaWords';
import {createTranslator} from '../../src/i18n/translator';
import {CLAIMS, FIGURES} from './claims';
import {PEOPLE} from './people';
import {liveSixteenWeeks} from './sixteenWeeks';

const SEED = Number(process.env.SEED ?? 1);
/** CARDS=en or CARDS=ar prints every card, for reading. */
const {CARDS} = process.env;

function wordsIn(locale) {
  const digits = locale === 'ar' ? 'arabic' : 'latin';
  const t = createTranslator(locale, () => digits).getFixedT(locale, 'ideas');
  return createIdeaWords(
    t as any,
    createFormats(locale, digits, {region: 'EG', has24Hours: false}),
  );
}

const lives: Record<string, ReturnType<typeof liveSixteenWeeks>> = {};
const ideasOf = (who: string) =>
  lives[who].flatMap(({idea, ...rest}) => (idea ? {...idea, ...rest} : []));

beforeAll(() => {
  for (const who in PEOPLE) lives[who] = liveSixteenWeeks(who, SEED, CARDS);
  if (!CARDS) return;
  const words = wordsIn(CARDS);
  for (const who in PEOPLE) {
    const cards = lives[who].map(({week, idea, outcome}) =>
      [
        week,
        outcome && `[${words.step(outcome)}: ${words.outcome(outcome)}]`,
        idea && words.evidence(idea),
      ].join(' '),
    );
    console.log([who, ...cards].join('\n'));
  }
});

describe.each(Object.keys(PEOPLE))('sixteen weeks of %s', who => {
  test('each claim is true of the diary', () => {
    for (const {kind, week, figures, evidence} of ideasOf(who))
      expect(figures, `${kind} in week ${week}`).toMatchObject(
        CLAIMS[kind](evidence, figures),
      );
    for (const {changes, evidence} of lives[who])
      for (const {measure, now} of changes)
        expect(Math.abs(now - FIGURES[measure](evidence.week))).toBeLessThan(
          0.51,
        );
  });

  test('no idea comes twice in six weeks, or again once declined', () => {
    const ideas = ideasOf(who);
    const repeats = ideas.filter(({kind, week}) =>
      ideas.some(
        first =>
          first.kind === kind &&
          first.week < week &&
          (first.answer === 'decline' || week - first.week <= 6),
      ),
    );
    expect(ideas.length).toBeGreaterThan(6);
    expect(repeats.map(({kind}) => kind)).toEqual([]);
  });

  test('thin weeks get no idea, and logged weeks get one to the end', () => {
    const isLogged = ({evidence}) =>
      evidence.week.filter(log => log.mood).length > 3;
    expect(ideasOf(who).every(isLogged)).toBe(true);
    const quiet = lives[who].filter(week => isLogged(week) && !week.idea);
    expect(quiet.length).toBeLessThanOrEqual(PEOPLE[who].quietWeeks ?? 0);
  });

  test('less food is offered only to someone who may eat less', () => {
    expect(ideasOf(who).some(({kind}) => IDEAS[kind].eatsLess)).toBe(
      PEOPLE[who].mayEatLess,
    );
  });
});

test('through Ramadan the ideas are about suhoor, iftar and the night', () => {
  const inRamadan = ideasOf('someone fasting').filter(
    ({week}) => week >= 5 && week <= 8,
  );
  expect(inRamadan.map(({kind}) => kind)).toEqual(
    expect.arrayContaining(['nightWater', 'suhoorProtein', 'iftarWalk']),
  );
  expect(inRamadan.every(({kind}) => IDEAS[kind].whenFasting)).toBe(true);
});

test.each(['en', 'ar'])('every idea has whole sentences in %s', locale => {
  const words = wordsIn(locale);
  const said = IDEA_KINDS.flatMap(kind => {
    const {diary, facts} = EXAMPLES[kind];
    const idea = {kind, figures: IDEAS[kind].find(evidenceOf(diary, facts))!};
    return [
      words.evidence(idea),
      words.step(idea),
      words.outcome({...idea, days: 2, daysBefore: 1}),
    ];
  });
  const gap = /{{|kinds\.|undefined|NaN|^ | [ .,،]| $|“”|«»|(^| )[0٠] /;
  expect(said.filter(text => gap.test(text))).toEqual([]);
});
