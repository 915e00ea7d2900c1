// Runs before anything is installed, so it uses Node alone.
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {npmInstall} from './install/npm.mjs';

const root = join(import.meta.dirname, '..');
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function isMissing([folder, {version, optional, link}]) {
  const manifest = join(root, folder, 'package.json');
  if (!existsSync(manifest)) return !optional;
  return !link && readJson(manifest).version !== version;
}

const {packages} = readJson(join(root, 'package-lock.json'));
if (Object.entries(packages).some(isMissing)) {
  console.error('Installing packages. The first time takes a few minutes.');
  npmInstall(root, '--include=dev');
}
