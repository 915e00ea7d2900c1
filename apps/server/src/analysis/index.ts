import {extname, resolve} from 'node:path';
import type {Disclosure, Locale} from '@wellness/core';
import type {HttpError} from '../http/errors';
import type {Analyser} from './analyser';
import {disclose} from './disclosure';
import {presentSeen} from './estimate';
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
    async read(photo, {ifQuiet}) {
      if (unsupported) throw unsupported;
      return model.read(box => renderPixels(photo, box), ifQuiet);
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
    async analyse(image: Buffer, locale: Locale, signal?: AbortSignal) {
      const photo = await openPhoto(image);
      const seen = await line.join(
        ifQuiet => analyser.read(photo, {ifQuiet, signal}),
        signal,
      );
      return presentSeen(seen, locale);
    },

    start: () => analyser.start?.(),
    close: async () => analyser.close?.(),
  };
}
