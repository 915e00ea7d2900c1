import {constants, getPriority, setPriority} from 'node:os';
import {loadFoodCatalogue} from '../foods/catalogue';
import {explain} from './analyser';
import {openImageEncoder} from './model/encoders';
import {ModelFolder} from './model/ModelFolder';
import type {WorkerMessage} from './ModelProcess';
import {LabelBook} from './recognition/LabelBook';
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
  const folder = new ModelFolder(modelDir, report);
  const book = new LabelBook(loadFoodCatalogue(), folder);
  const see = await openImageEncoder(folder);
  let labels = book.labels();

  process.on('message', (pixels: Uint8Array) => {
    see(pixels)
      .then(sight => tell({type: 'reading', reading: recognise(sight, labels)}))
      .catch(fail);
  });
  tell({type: 'ready'});

  if (book.unlearnt().length === 0) return;
  try {
    report('learning the foods that were added or changed');
    await book.learn();
    labels = book.labels();
    report('knows every food in the catalogue');
  } catch (error) {
    report(
      `could not learn the new foods, and will try at the next start: ${explain(error)}`,
    );
  }
}

// Ctrl+C reaches this process too, but the server decides when it ends.
process.on('SIGINT', () => {}).on('disconnect', () => process.exit());
serve(process.argv[2]!).catch(fail);
