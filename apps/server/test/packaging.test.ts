import {expect, test} from 'vitest';
import lockfile from '../../../package-lock.json';

// npm 10 ignores `allowScripts`, and runs the scripts that the lockfile marks.
// Upgrading the runtime brings its mark back: delete that line again.
test('the lockfile does not ask for the install script that downloads CUDA', () => {
  expect(lockfile.packages['node_modules/onnxruntime-node']).not.toHaveProperty(
    'hasInstallScript',
  );
});
