import {join} from 'node:path';
import {plainWords, WORD_ROLES, type CatalogueData} from '@wellness/core';
import {z} from 'zod';
import {readTable} from './table';

const wordsSchema = z.object({
  role: z.enum(WORD_ROLES),
  words: z.string().transform(plainWords),
});

export function readWords(folder: string): CatalogueData['words'] {
  return readTable(join(folder, 'words.csv'), wordsSchema).map(
    ({role, words}) => ({role, words}),
  );
}
