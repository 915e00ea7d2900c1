import {createHash} from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {deserialize, serialize} from 'node:v8';
import {
  openImageEncoder,
  type Sight,
} from '../../apps/server/src/analysis/model/encoders';
import {openPhoto, renderPixels} from '../../apps/server/src/analysis/photo';
import {modelFolder} from './modelFolder';

const CACHE = join(tmpdir(), 'rifq-sights');

/** The image encoder, with its results kept (2 MB a photo) so that a second fit is quick. */
export async function openCachedEncoder() {
  const see = await openImageEncoder(modelFolder);
  const model = await modelFolder.converted('vision');
  mkdirSync(CACHE, {recursive: true});
  return async (image: Buffer): Promise<Sight> => {
    const pixels = await renderPixels(await openPhoto(image));
    const path = join(
      CACHE,
      createHash('sha256').update(model).update(pixels).digest('hex'),
    );
    if (!existsSync(path)) {
      writeFileSync(`${path}.partial`, serialize(await see(pixels)));
      renameSync(`${path}.partial`, path);
    }
    return deserialize(readFileSync(path)) as Sight;
  };
}
