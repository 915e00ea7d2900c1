import {appendFileSync, existsSync, watchFile} from 'node:fs';
import {mkdir, open, readFile, rm, writeFile} from 'node:fs/promises';
import {join, parse} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {tryLock} from 'fs-native-extensions';
import {download, sha256Of, type Download} from './download';
import {OnnxGraph} from './onnxGraph';
import {openTensors, type ReadTensor, type Slice} from './safetensors';
import {MODEL_NAME, PARTS} from './siglip';
import {textTower, visionTower} from './towers';
import {Transformer} from './transformer';

// Raise a file's number when its graph changes, so that it is built again.
const TOWERS = {
  vision: {file: 'vision-1', build: visionTower},
  text: {file: 'text-1', build: textTower},
};
// The first release built this graph without a list of checksums beside it.
const UNLISTED_CHECKSUMS = `cd46be2cd90000a059b89d0585c9a8661c387ddb9756e801cb78cab03aa474de  vision-1.onnx
63d8a3c148fbd34f8e385e167d71db1dd61060387ca2c0ef46972fb48be88462  vision-1.weights
`;
const POLL_MS = 500;

const filesOf = (graph: string) => [`${graph}.onnx`, `${graph}.weights`];

export type Tower = keyof typeof TOWERS;

/** The model's files in MODEL_DIR, checked at each use, and fetched and converted when missing or damaged. */
export class ModelFolder {
  constructor(
    private readonly modelDir: string,
    private readonly report: (line: string) => void,
  ) {}

  path(file = ''): string {
    return join(this.modelDir, MODEL_NAME, file);
  }

  /** Uses the publisher's whole file if the operator has put it here. */
  async part(part: Download): Promise<Slice> {
    const {name} = part;
    const whole = this.path(part.url.split('/').at(-1));
    if (existsSync(whole)) {
      if ((await sha256Of(whole, part)) === part.sha256)
        return {path: whole, start: 0};
      throw new Error(`${whole} is not the file published for ${MODEL_NAME}`);
    }

    const megabytes = Math.round((part.end - part.start) / 1e6);
    let shown = -1;
    const showProgress = (share: number) => {
      const percent = Math.floor(share * 10) * 10;
      if (percent === shown || megabytes === 0) return;
      shown = percent;
      this.report(
        `downloading its ${name} part, ${percent}% of ${megabytes} MB`,
      );
    };
    const file = `${name}.download`;
    const path = this.path(file);
    await this.ensure(
      file,
      async () => (await sha256Of(path)) === part.sha256,
      () => download(part, path, showProgress),
    );
    return {path, start: part.start};
  }

  async tensors(tower: Tower): Promise<ReadTensor> {
    const header = await this.part(PARTS.header);
    const read = openTensors(header.path, await this.part(PARTS[tower]));
    return (name, part) => read(`${tower}_model.${name}`, part);
  }

  /** The path of the tower as an 8-bit ONNX model. */
  async converted(tower: Tower): Promise<string> {
    const {file} = TOWERS[tower];
    const listed = () =>
      readFile(this.path(`${file}.sha256`), 'utf8').catch(
        () => UNLISTED_CHECKSUMS,
      );
    await this.ensure(
      `${file}.onnx`,
      async () => (await this.checksums(file)) === (await listed()),
      () => this.convert(tower),
    );
    return this.path(`${file}.onnx`);
  }

  /** The runtime maps weights from their file, so a change there can reach a model that is already loaded. */
  watch(tower: Tower, onChange: () => void): void {
    const weights = this.path(`${TOWERS[tower].file}.weights`);
    watchFile(weights, {interval: POLL_MS, persistent: false}, onChange);
  }

  private async convert(tower: Tower): Promise<void> {
    const {file, build} = TOWERS[tower];
    const read = await this.tensors(tower);
    this.report(`converting its ${tower} part, once`);
    // Another process may have the old file mapped, so it is not written over.
    await rm(this.path(`${file}.weights`), {force: true});
    const weights = await open(this.path(`${file}.weights`), 'w');
    try {
      const graph = new OnnxGraph(`${file}.weights`, bytes =>
        appendFileSync(weights.fd, bytes),
      );
      await writeFile(
        this.path(`${file}.onnx`),
        build(new Transformer(graph, read)),
        {flush: true},
      );
      await weights.sync();
    } finally {
      await weights.close();
    }
    // Written last: without it the files count as unfinished.
    await writeFile(this.path(`${file}.sha256`), await this.checksums(file), {
      flush: true,
    });
    // The text part stays, since prompts read its token table.
    if (tower === 'vision')
      await rm(this.path('vision.download'), {force: true});
  }

  /** As `sha256sum` lists them. */
  private async checksums(graph: string): Promise<string> {
    const lines = filesOf(graph).map(
      async file => `${await sha256Of(this.path(file))}  ${file}\n`,
    );
    return (await Promise.all(lines)).join('');
  }

  /** Servers may share the folder: one makes a file while the others wait. */
  private async ensure(
    file: string,
    check: () => Promise<boolean>,
    make: () => Promise<void>,
  ): Promise<void> {
    const isSound = () =>
      check().catch((error: NodeJS.ErrnoException) => {
        if (error.code === 'ENOENT') return false;
        throw error;
      });
    if (await isSound()) return;
    await mkdir(this.path(), {recursive: true});
    const lock = await open(this.path(`.${file}.lock`), 'a+');
    try {
      for (let tries = 0; !tryLock(lock.fd); tries++) {
        if (tries === 0) this.report('waiting for another process to fetch it');
        await pause(POLL_MS);
      }
      if (await isSound()) return;
      if (existsSync(this.path(file)))
        this.report(`${parse(file).name} is damaged, and is being made again`);
      await make();
    } finally {
      await lock.close();
    }
  }
}
