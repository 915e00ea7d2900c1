import {extname, resolve} from 'node:path';
import type {Disclosure, Locale, MealEstimate} from '@wellness/core';
import pLimit from 'p-limit';
import {HttpError} from '../http/errors';
import type {Analyser} from './analyser';
import {disclose} from './disclosure';
import {presentReading} from './estimate';
import {ModelProcess} from './ModelProcess';
import {openPhoto, renderPixels} from './photo';
import {visionAnalyser, type VisionServer} from './visionAnalyser';

export {defaultModelDir} from './modelDir';

interface AnalysisOptions {
  modelDir: string;
  vision?: VisionServer;
  searchGoesToUsda: boolean;
  report: (line: string) => void;
}

// At 2 s a photo, the last in line is still answered before the app gives up.
const MOST_WAITING = 8;

function builtInAnalyser({modelDir, report}: AnalysisOptions): Analyser {
  // worker.ts beside this source, or worker.js beside the bundle.
  const script = new URL(`worker${extname(import.meta.url)}`, import.meta.url);
  const model = new ModelProcess(script, resolve(modelDir), report);
  return {
    concurrency: 1,
    read: async photo => model.read(await renderPixels(photo)),
    start: () => model.start(),
    close: () => model.close(),
  };
}

export function createAnalysis(options: AnalysisOptions) {
  const {vision, searchGoesToUsda, report} = options;
  const analyser = vision
    ? visionAnalyser(vision, report)
    : builtInAnalyser(options);
  const inTurn = pLimit(analyser.concurrency);

  return {
    disclosure: (locale: Locale): Disclosure => ({
      ...disclose(vision, locale),
      searchGoesToUsda,
    }),

    /** Null means that the photo shows no food. */
    async analyse(
      image: Buffer,
      locale: Locale,
      signal?: AbortSignal,
    ): Promise<MealEstimate | null> {
      const photo = await openPhoto(image);
      if (inTurn.pendingCount >= MOST_WAITING) {
        throw new HttpError(
          503,
          'analyser_busy',
          'Too many photos are waiting. Try again in a moment.',
        );
      }
      const reading = await inTurn(() => {
        signal?.throwIfAborted();
        return analyser.read(photo, signal);
      });
      return reading && presentReading(reading, locale);
    },

    start: () => analyser.start?.(),
    close: async () => analyser.close?.(),
  };
}
