import type {Locale} from '../../account';
import {plainWords} from '../../foods/names';
import {CITY_TABLE} from './cityTable';
import {COUNTRIES} from './countries';
import type {Place} from './prayerTimes';

export interface City extends Place {
  id: string;
  region: string;
  name: Record<Locale, string>;
  country: Record<Locale, string>;
}

export const CITIES: City[] = CITY_TABLE.map(
  ([id, en, ar, latitude, longitude]) => {
    const region = id.slice(0, 2).toUpperCase();
    const [countryEn, countryAr, method] = COUNTRIES[region]!;
    const country = {en: countryEn, ar: countryAr};
    return {id, region, name: {en, ar}, country, latitude, longitude, method};
  },
);

export const cityById = (id: string | null) =>
  CITIES.find(city => city.id === id);

const lettersOf = ({en, ar}: City['name']) =>
  [en, ar].map(name => plainWords(name).join(''));

/** Finds cities by either name or their country's. A whole name comes first, then those in `region`. */
export function createCityFinder(region: string): (query: string) => City[] {
  const known = CITIES.map(city => {
    const names = lettersOf(city.name);
    return {
      city,
      names,
      letters: [...names, ...lettersOf(city.country)].join(),
    };
  });
  return query => {
    const words = plainWords(query);
    const rank = ({city, names}: (typeof known)[number]) =>
      names.includes(words.join('')) ? 0 : city.region === region ? 1 : 2;
    return known
      .filter(({letters}) => words.every(word => letters.includes(word)))
      .sort((a, b) => rank(a) - rank(b))
      .map(({city}) => city);
  };
}
