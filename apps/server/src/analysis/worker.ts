import {on} from 'node:events';
import {constants, getPriority, setPriority} from 'node:os';
import {loadFoodCatalogue} from '../foods/catalogue';
import {explain} from './analyser';
import {openImageModel} from './model/imageModel';
import {ModelFolder} from './model/ModelFolder';
import type {ServerMessage, WorkerMessage} from './ModelProcess';
import {loadLabels} from './recognition/labels';
import {loadPlateFit} from './recognition/plateFit';
import {recognise, type Zoom} from './recognition/recognise';

const tell = (message: WorkerMessage, then = () => {}) =>
  process.send!(message, then);
const report = (line: string) => tell({type: 'progress', line});
const fail = (error: unknown) =>
  tell({type: 'failed', cause: explain(error)}, () => process.exit(1));

const inbox = on(process, 'message');
const nextPixels = async () =>
  ((await inbox.next()).value as [ServerMessage])[0].pixels;

const zoom: Zoom = box => {
  tell({type: 'zoom', box});
  return nextPixels();
};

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
  const folder = new ModelFolder(modelDir, report);
  const model = await openImageModel(folder, labels.vectors);
  folder.watch('vision', () =>
    fail(new Error('its weights changed on the disk')),
  );

  tell({type: 'ready'});
  for (;;) {
    const seen = await nextPixels().then(pixels =>
      recognise({model, labels, fit}, pixels!, zoom),
    );
    tell({type: 'seen', seen});
  }
}

// Ctrl+C reaches this process too, but the server decides when it ends.
process.on('SIGINT', () => {}).on('disconnect', () => process.exit());
serve(process.argv[2]!).catch(fail);
