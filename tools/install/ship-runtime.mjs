// onnxruntime-node's install script downloads CUDA on Linux, and fails the whole
// install where it cannot. So the package carries a copy instead of depending on it.
import fs from 'node:fs';
import {join} from 'node:path';

process.chdir(join(import.meta.dirname, '../..'));

// A tarball may go to any system. An install from git is built where it will run.
const isTarball = ['pack', 'publish'].includes(process.env.npm_command);
const COPY = 'dist/server/node_modules';
const BINARIES = 'onnxruntime-node/bin/napi-v6';
const PARTS = [
  'onnxruntime-common/package.json',
  'onnxruntime-common/dist',
  'onnxruntime-node/package.json',
  'onnxruntime-node/README.md',
  'onnxruntime-node/dist',
  isTarball ? BINARIES : join(BINARIES, process.platform),
];

fs.rmSync(COPY, {recursive: true, force: true});
for (const part of PARTS) {
  fs.cpSync(join('node_modules', part), join(COPY, part), {
    recursive: true,
  });
}
