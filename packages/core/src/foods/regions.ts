export const ARAB_REGIONS = [
  'pan-arab',
  'egypt',
  'levant',
  'iraq',
  'gulf',
  'yemen',
  'sudan',
  'maghreb',
] as const;
export type ArabRegion = (typeof ARAB_REGIONS)[number];

const COUNTRIES: Partial<Record<ArabRegion, string[]>> = {
  egypt: ['EG'],
  levant: ['JO', 'LB', 'PS', 'SY'],
  iraq: ['IQ'],
  gulf: ['AE', 'BH', 'KW', 'OM', 'QA', 'SA'],
  yemen: ['YE'],
  sudan: ['SD'],
  maghreb: ['DZ', 'LY', 'MA', 'MR', 'TN'],
};

/** The cooking of a two-letter country. Undefined outside the Arab world. */
export function cuisineOf(country: string): ArabRegion | undefined {
  const code = country.toUpperCase();
  return ARAB_REGIONS.find(region => COUNTRIES[region]?.includes(code));
}
