import {basename} from 'node:path';
import {expect, test} from 'vitest';
import lockfile from '../../../package-lock.json';
import {runtimeBinaries} from '../../../tools/install/runtime-files.mjs';

// npm 10 ignores `allowScripts`, and runs the scripts that the lockfile marks.
// Upgrading the runtime brings its mark back: delete that line again.
test('the lockfile does not ask for the install script that downloads CUDA', () => {
  expect(lockfile.packages['node_modules/onnxruntime-node']).not.toHaveProperty(
    'hasInstallScript',
  );
});

// If an upgrade adds a file here, find out its licence and whether the CPU needs it.
test('the runtime is shipped without its graphics libraries', () => {
  const names = runtimeBinaries().leftOut.map(path => basename(path));
  expect(new Set(names)).toEqual(new Set(['DirectML.dll', 'dxcompiler.dll']));
});
