import {join} from 'node:path';
import {ARAB_REGIONS, WORD_ROLES, type CatalogueData} from '@wellness/core';
import {z} from 'zod';
import {keyword, words} from './cells';
import {readTable} from './table';

const wordsSchema = z.object({role: keyword(WORD_ROLES), words});

const isPlace = (place: string) =>
  /^[a-z]{2}$/.test(place) || ARAB_REGIONS.some(region => region === place);

const regionalSchema = z.object({
  word: words.refine(list => list.length === 1, 'give one word'),
  means: words.refine(list => list.length > 0, 'give the name of a food'),
  places: words.refine(
    list => list.every(isPlace),
    'give two-letter countries or regions, such as "KW levant"',
  ),
});

export function readWords(folder: string): CatalogueData['words'] {
  return readTable(join(folder, 'words.csv'), wordsSchema).map(row => ({
    role: row.role,
    words: row.words,
  }));
}

export function readRegionalWords(folder: string): CatalogueData['regional'] {
  return readTable(join(folder, 'regional.csv'), regionalSchema).map(
    ({word, means, places}) => ({word: word[0]!, means, places}),
  );
}
