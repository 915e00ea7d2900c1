import {extname, resolve} from 'node:path';
import type {Disclosure, Locale, MealEstimate} from '@wellness/core';
import type {HttpError} from '../http/errors';
import type {Analyser} from './analyser';
import {disclose} from './disclosure';
import {presentReading} from './estimate';
import {ModelProcess} from './ModelProcess';
import {openPhoto, renderPixels} from './photo';
import {unsupportedMachine} from './runtimeCheck';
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
  let unsupported: HttpError | undefined;

  async function startIfSupported(): Promise<void> {
    unsupported = await unsupportedMachine();
    if (!unsupported) return model.start();
    report(
      `${unsupported.message} Nothing was downloaded. Set VISION_URL to read photos; everything else works. The runtime said: ${String(unsupported.cause)}`,
    );
  }

  return {
    concurrency: 1,
    async read(photo) {
      if (unsupported) throw unsupported;
      return model.read(await renderPixels(photo));
    },
    start: () => void startIfSupported(),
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
