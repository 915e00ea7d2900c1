import {constants, getPriority, setPriority} from 'node:os';
import {loadFoodCatalogue} from '../foods/catalogue';
import {explain} from './analyser';
import {openImageEncoder} from './model/encoders';
import {ModelFolder} from './model/ModelFolder';
import type {WorkerMessage} from './ModelProcess';
import {loadLabels} from './recognition/labels';
import {loadPlateFit} from './recognition/plateFit';
import {recognise} from './recognition/recognise';

const tell = (message: WorkerMessage, then = () => {}) =>
  process.send!(message, then);
const report = (line: string) => tell({type: 'progress', line});
const fail = (error: unknown) =>
  tell({type: 'failed', cause: explain(error)}, () => process.exit(1));

async function serve(modelDir: string): Promise<void> {
  // Before the runtime starts its threads, which inherit it.
  setPriority(
    Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL),
  );
  const labels = loadLabels(loadFoodCatalogue());
  if (labels.unlearnt.length > 0) {
    report(
      `${labels.unlearnt.length} new or changed labels are left out until \`npm run photo:labels\` is run`,
    );
  }
  const fit = loadPlateFit();
  const see = await openImageEncoder(new ModelFolder(modelDir, report));

  process.on('message', (pixels: Uint8Array) => {
    see(pixels)
      .then(sight =>
        tell({type: 'reading', reading: recognise(sight, labels, fit)}),
      )
      .catch(fail);
  });
  tell({type: 'ready'});
}

// Ctrl+C reaches this process too, but the server decides when it ends.
process.on('SIGINT', () => {}).on('disconnect', () => process.exit());
serve(process.argv[2]!).catch(fail);
