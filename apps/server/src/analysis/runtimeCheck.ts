import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {HttpError} from '../http/errors';

const LOAD_RUNTIME = `try { require('onnxruntime-node') } catch (error) { console.log('Not loaded:', error.message) }`;

/**
 * Why the model can never run on this machine, if it cannot: the runtime has no
 * build for it, or needs another C library. A child process tries, so that the
 * server does not carry the runtime. A child that fails to run proves nothing.
 */
export async function unsupportedMachine(): Promise<HttpError | undefined> {
  const {stdout} = await promisify(execFile)(
    process.execPath,
    ['--input-type=commonjs', '--eval', LOAD_RUNTIME],
    {
      cwd: import.meta.dirname,
      env: {...process.env, ORT_DISABLE_TELEMETRY: '1'},
    },
  ).catch(() => ({stdout: ''}));
  const cause = /^Not loaded: (.*)/m.exec(stdout)?.[1];
  if (!cause) return undefined;
  return new HttpError(
    503,
    'model_unavailable',
    `The photo model cannot run on this machine (${process.platform}, ${process.arch}), since ONNX Runtime does not load on it.`,
    {cause},
  );
}
