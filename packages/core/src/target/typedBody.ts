// Reads heights and weights as people type them. Messages are codes that the app translates.
import {z} from 'zod';
import {parseTypedNumber, plainDigits} from '../numbers';
import {profileNumberRules} from '../records/profile';
import {
  HEIGHT_UNITS,
  INCHES_PER_FOOT,
  toCm,
  toKg,
  WEIGHT_UNITS,
  type HeightUnit,
  type WeightUnit,
} from './units';

/** A metric figure, or the code of what is wrong. */
type Reading = number | string;
type Notation = [RegExp, (first: number, second: number) => Reading];

const POUNDS_PER_STONE = 14;
const TALLEST_METRES = 3;
const TALLEST_FEET = 9;

const notation = (pattern: string) =>
  new RegExp(`^${pattern.replace(/#/g, ' ?(\\d[\\d.,٫،]*) ?')}\\.?$`);

const POUNDS = '(?:lbs?|pounds?|رطلا?|[أا]رطال|باوند)';
const INCHES = `(?:"|''|in|inch|inches|بوص[ةه]|بوصات|[إا]نش)`;

const WEIGHT_NOTATIONS: Notation[] = [
  [
    notation('#(?:kgs?|kilos?|kilograms?|كغم?|كجم?|كيلو(?: ?[غج]رام)?)'),
    kg => toKg(kg, 'kg'),
  ],
  [notation(`#${POUNDS}`), pounds => toKg(pounds, 'lb')],
  [
    notation(`#(?:st|stones?)(?:#${POUNDS}?)?`),
    (stone, pounds) => toKg(stone * POUNDS_PER_STONE + pounds, 'lb'),
  ],
];

// 5.10 feet is usually meant as 5′10″, and 5.5 could be either, so neither is guessed.
const inFeet = (feet: number, inches: number) =>
  Number.isInteger(feet) && inches < INCHES_PER_FOOT
    ? toCm(feet, inches)
    : 'feet_and_inches';
const inMetric = (figure: number) =>
  figure < TALLEST_METRES ? Math.round(figure * 1000) / 10 : figure;

const HEIGHT_NOTATIONS: Notation[] = [
  [notation('#(?:cm|m|سم|سنتي|سنتيمتر|م|متر)'), inMetric],
  [notation(`#(?:'|ft|foot|feet|قدم|[أا]قدام)(?: و)?(?:#${INCHES}?)?`), inFeet],
  [/^(\d)[ "-](\d\d?)$/, inFeet],
  [notation(`#${INCHES}`), inches => toCm(0, inches)],
];

const tidied = (text: string) =>
  plainDigits(text)
    .toLowerCase()
    .replace(/[\u064b-\u0652]/g, '')
    .replace(/[’‘′`´]/g, "'")
    .replace(/[”“″]/g, '"')
    .replace(/\s+/g, ' ')
    .trim();

/** A unit in the text comes before the field's own, which `bare` applies. */
function read(
  typed: string,
  notations: Notation[],
  bare: (figure: number) => Reading,
): Reading {
  const text = tidied(typed);
  if (!text) return 'required';
  const [pattern, convert] = notations.find(([form]) => form.test(text)) ?? [
    /(.*)/,
    bare,
  ];
  const [, first, second = '0'] = pattern.exec(text)!;
  const figures = [first!, second].map(parseTypedNumber);
  return (
    figures.find(figure => typeof figure === 'string') ??
    convert(...(figures as [number, number]))
  );
}

function readHeight(text: string, inches: string, unit: HeightUnit): Reading {
  const extra = tidied(inches);
  return read(text, HEIGHT_NOTATIONS, figure =>
    unit === 'ft' && figure >= TALLEST_METRES && figure < TALLEST_FEET
      ? read(`${figure}'${extra}`, HEIGHT_NOTATIONS, inMetric)
      : inMetric(figure),
  );
}

const readWeight = (text: string, unit: WeightUnit) =>
  read(text, WEIGHT_NOTATIONS, figure => toKg(figure, unit));

function accepted(reading: Reading, context: z.RefinementCtx) {
  if (typeof reading === 'number') return reading;
  context.addIssue(reading);
  return z.NEVER;
}

const typedFields = {
  text: z.string(),
  /** The metric figure that the text was rounded from. It stands until something is typed. */
  exact: z.number().optional(),
};

/** Gives kilograms. */
export const typedWeight = z
  .object({...typedFields, unit: z.enum(WEIGHT_UNITS)})
  .transform(({text, unit, exact}, context) =>
    accepted(exact ?? readWeight(text, unit), context),
  )
  .pipe(profileNumberRules.weightKg);
export type TypedWeight = z.input<typeof typedWeight>;

/** Gives centimetres. In feet, `text` has the feet and `inches` the rest. */
export const typedHeight = z
  .object({
    ...typedFields,
    unit: z.enum(HEIGHT_UNITS),
    inches: z.string().default(''),
  })
  .transform(({text, inches, unit, exact}, context) =>
    accepted(exact ?? readHeight(text, inches, unit), context),
  )
  .pipe(profileNumberRules.heightCm);
export type TypedHeight = z.input<typeof typedHeight>;
