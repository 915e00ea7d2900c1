import {extname, resolve} from 'node:path';
import type {Disclosure, Locale, MealEstimate} from '@wellness/core';
import type {Analyser} from './analyser';
import {disclose} from './disclosure';
import {presentReading} from './estimate';
import {ModelProcess} from './ModelProcess';
import {openPhoto, renderPixels} from './photo';
import {visionAnalyser, type VisionServer} from './visionAnalyser';
import {WaitingLine} from './WaitingLine';

export {defaultModelDir} from './modelDir';

interface AnalysisOptions {
  modelDir: string;
  vision?: VisionServer;
  searchGoesToUsda: boolean;
  report: (line: string) => void;
}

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
  const line = new WaitingLine(analyser.concurrency);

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
      const reading = await line.join(
        () => analyser.read(photo, signal),
        signal,
      );
      return reading && presentReading(reading, locale);
    },

    start: () => analyser.start?.(),
    close: async () => analyser.close?.(),
  };
}
