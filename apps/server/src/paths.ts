import {join} from 'node:path';
import {fileURLToPath} from 'node:url';

// This module runs from apps/server/src, or bundled from dist/server.
const ROOT = fileURLToPath(
  new URL(
    import.meta.url.endsWith('.ts') ? '../../..' : '../..',
    import.meta.url,
  ),
);

export const packagePath = (...parts: string[]) => join(ROOT, ...parts);

export const contentPath = (...parts: string[]) =>
  packagePath('apps/server/content', ...parts);
