// onnxruntime-node's install script downloads CUDA on Linux, and fails the whole
// install where it cannot. So the package carries a copy instead of depending on it.
import fs from 'node:fs';
import {join} from 'node:path';
import {runtimeBinaries} from './runtime-files.mjs';

process.chdir(join(import.meta.dirname, '../..'));

// A tarball may go to any system. An install from git is built where it will run.
const isTarball = ['pack', 'publish'].includes(process.env.npm_command);
const COPY = 'dist/server/node_modules';
const PARTS = [
  'onnxruntime-common/package.json',
  'onnxruntime-common/dist',
  'onnxruntime-node/package.json',
  'onnxruntime-node/README.md',
  'onnxruntime-node/dist',
  ...runtimeBinaries(isTarball ? '' : process.platform).shipped,
];

fs.rmSync(COPY, {recursive: true, force: true});
for (const part of PARTS) {
  fs.cpSync(join('node_modules', part), join(COPY, part), {
    recursive: true,
  });
}

// Its licence must go with every copy, and its npm package holds none.
const {version} = JSON.parse(
  fs.readFileSync(join(COPY, 'onnxruntime-node/package.json'), 'utf8'),
);
const mitLicence = fs
  .readFileSync('LICENSE', 'utf8')
  .replace(/^Copyright .*/m, 'Copyright (c) Microsoft Corporation');
fs.writeFileSync(
  join(COPY, 'onnxruntime-node/LICENSE'),
  `${mitLicence}
The notices of the libraries built into ONNX Runtime are at
https://github.com/microsoft/onnxruntime/blob/v${version}/ThirdPartyNotices.txt
`,
);
