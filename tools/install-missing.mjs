// Runs before anything is installed, so it uses Node alone.
import {execSync} from 'node:child_process';
import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

const root = join(import.meta.dirname, '..');
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));

function isMissing([folder, {version, optional, link}]) {
  const manifest = join(root, folder, 'package.json');
  if (!existsSync(manifest)) return !optional;
  return !link && readJson(manifest).version !== version;
}

// The flags undo what an outer `npm install --global` passes down.
const npm = command =>
  execSync(`npm ${command} --global=false --location=project --prefix=.`, {
    cwd: root,
    stdio: 'inherit',
  });

const {packages} = readJson(join(root, 'package-lock.json'));
if (Object.entries(packages).some(isMissing)) {
  console.log('Installing packages. The first time takes a few minutes.');
  // The dependencies' own scripts would only download CUDA and Sentry's CLI.
  npm('install --ignore-scripts --include=dev --no-save --no-audit --no-fund');
  npm('run postinstall --workspaces --if-present');
}
