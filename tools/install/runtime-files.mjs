import {readdirSync} from 'node:fs';
import {join, relative} from 'node:path';

const MODULES = join(import.meta.dirname, '../../node_modules');
const BINARIES = 'onnxruntime-node/bin/napi-v6';
// ONNX Runtime's own files, under the MIT licence. The graphics libraries beside them
// have other terms, and are loaded only for a GPU.
const MAY_PASS_ON =
  /^(onnxruntime_binding\.node|onnxruntime\.dll|libonnxruntime\.([\d.]+\.dylib|so[\d.]*))$/;

/** The runtime's binaries for one system, or for all, as paths from node_modules. */
export function runtimeBinaries(platform = '') {
  const binaries = {shipped: [], leftOut: []};
  const entries = readdirSync(join(MODULES, BINARIES, platform), {
    recursive: true,
    withFileTypes: true,
  });
  for (const entry of entries.filter(entry => entry.isFile())) {
    binaries[MAY_PASS_ON.test(entry.name) ? 'shipped' : 'leftOut'].push(
      relative(MODULES, join(entry.parentPath, entry.name)),
    );
  }
  return binaries;
}
