import {join} from 'node:path';

const root = join(import.meta.dirname, '../..');

export const appDir = join(root, 'apps/mobile');
export const modulesDir = join(root, 'node_modules');
