import {appendFileSync, existsSync} from 'node:fs';
import {mkdir, open, rename, rm, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {setTimeout as pause} from 'node:timers/promises';
import {tryLock} from 'fs-native-extensions';
import {download, hasChecksum, type Download} from './download';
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
const LOCK_POLL_MS = 500;

export type Tower = keyof typeof TOWERS;

/** The model's files in MODEL_DIR, fetched and converted when first needed. */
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
      if (await hasChecksum(whole, part)) return {path: whole, start: 0};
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
    const path = await this.makeOnce(`${name}.download`, target =>
      download(part, target, showProgress),
    );
    return {path, start: part.start};
  }

  async tensors(tower: Tower): Promise<ReadTensor> {
    const header = await this.part(PARTS.header);
    const read = openTensors(header.path, await this.part(PARTS[tower]));
    return (name, part) => read(`${tower}_model.${name}`, part);
  }

  /** The path of the tower as an 8-bit ONNX model. */
  converted(tower: Tower): Promise<string> {
    const {file, build} = TOWERS[tower];
    return this.makeOnce(`${file}.onnx`, async path => {
      const read = await this.tensors(tower);
      this.report(`converting its ${tower} part, once`);
      const weights = await open(this.path(`${file}.weights`), 'w');
      try {
        const graph = new OnnxGraph(`${file}.weights`, bytes =>
          appendFileSync(weights.fd, bytes),
        );
        await writeFile(
          `${path}.partial`,
          build(new Transformer(graph, read)),
          {flush: true},
        );
        await weights.sync();
      } finally {
        await weights.close();
      }
      await rename(`${path}.partial`, path);
      // The text part stays, since prompts read its token table.
      if (tower === 'vision')
        await rm(this.path('vision.download'), {force: true});
    });
  }

  /** Servers may share the folder: one makes a file while the others wait. */
  private async makeOnce(
    file: string,
    make: (path: string) => Promise<void>,
  ): Promise<string> {
    const path = this.path(file);
    if (existsSync(path)) return path;
    await mkdir(this.path(), {recursive: true});
    const lock = await open(this.path(`.${file}.lock`), 'a+');
    try {
      for (let tries = 0; !tryLock(lock.fd); tries++) {
        if (tries === 0) this.report('waiting for another process to fetch it');
        await pause(LOCK_POLL_MS);
      }
      if (!existsSync(path)) await make(path);
      return path;
    } finally {
      await lock.close();
    }
  }
}
