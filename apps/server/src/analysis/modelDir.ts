import {homedir} from 'node:os';
import {join} from 'node:path';

function userCacheDir(): string {
  const {LOCALAPPDATA, XDG_CACHE_HOME} = process.env;
  if (process.platform === 'darwin')
    return join(homedir(), 'Library', 'Caches');
  return (
    (process.platform === 'win32' ? LOCALAPPDATA : XDG_CACHE_HOME) ||
    join(homedir(), '.cache')
  );
}

export const defaultModelDir = () => join(userCacheDir(), 'rifq', 'models');
