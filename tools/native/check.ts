import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import {availableParallelism, tmpdir} from 'node:os';
import {join} from 'node:path';
import app from '../../apps/mobile/package.json';
import {appDir, modulesDir} from './paths';

const PLATFORMS = ['android', 'ios'] as const;
type Platform = (typeof PLATFORMS)[number];

// react-native.config.js leaves Sentry's native half out.
const NOT_AUTOLINKED = ['react-native', '@sentry/react-native'];

interface Autolinking {
  project: Record<Platform, object | null>;
  dependencies: Record<
    string,
    {root: string; platforms: Record<Platform, object | null>}
  >;
}

const outDir = mkdtempSync(join(tmpdir(), 'rifq-native-'));
const bundleOf = (platform: Platform) => join(outDir, `${platform}.js`);
const megabytes = (file: string) =>
  `${(statSync(file).size / 1e6).toFixed(1)} MB`;

const reactNative = (script: string, ...args: string[]) =>
  execFileSync(
    process.execPath,
    [join(modulesDir, 'react-native', script), ...args],
    {
      cwd: appDir,
      encoding: 'utf8',
      env: {...process.env, RIFQ_SERVER_URL: 'https://rifq.example'},
    },
  );

function hasNativeCode(name: string, platform: Platform): boolean {
  const [folder, buildFile] =
    platform === 'android'
      ? [join(modulesDir, name, 'android'), /^build\.gradle/]
      : [join(modulesDir, name), /\.podspec$/];
  return (
    existsSync(folder) && readdirSync(folder).some(file => buildFile.test(file))
  );
}

function autolink(): string {
  const {project, dependencies} = JSON.parse(
    reactNative('cli.js', 'config'),
  ) as Autolinking;
  for (const [name, {root}] of Object.entries(dependencies)) {
    assert(
      root === join(modulesDir, name),
      `${name} must be in the root node_modules, not at ${root}`,
    );
  }
  return PLATFORMS.map(platform => {
    assert(project[platform], `The ${platform} project was not found`);
    const native = Object.keys(app.dependencies).filter(
      name => hasNativeCode(name, platform) && !NOT_AUTOLINKED.includes(name),
    );
    const missed = native.filter(
      name => !dependencies[name]?.platforms[platform],
    );
    assert(!missed.length, `Not linked on ${platform}: ${missed.join(', ')}`);
    return `${native.length} libraries on ${platform}`;
  }).join(', ');
}

function generateCode(platform: Platform): string {
  const folder = join(outDir, `${platform}-codegen`);
  const log = reactNative(
    'scripts/generate-codegen-artifacts.js',
    `--path=${appDir}`,
    `--targetPlatform=${platform}`,
    `--outputPath=${folder}`,
  );
  const headers = readdirSync(folder, {
    recursive: true,
    encoding: 'utf8',
  }).filter(file => file.endsWith('.h'));
  assert(headers.length, `Codegen wrote nothing:\n${log}`);
  return `${headers.length} headers`;
}

function bundle(platform: Platform): string {
  const file = bundleOf(platform);
  reactNative(
    'cli.js',
    'bundle',
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--platform=${platform}`,
    `--bundle-output=${file}`,
    `--assets-dest=${join(outDir, `${platform}-assets`)}`,
    `--max-workers=${Math.min(availableParallelism(), 4)}`,
  );
  assert(
    /"bg-card":\s*\{/.test(readFileSync(file, 'utf8')),
    `NativeWind's styles are missing from the ${platform} bundle. Is another Metro running?`,
  );
  return `${megabytes(file)}, with styles`;
}

function compile(platform: Platform): string {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    return `skipped: hermesc is not published for Linux on ${process.arch}`;
  }
  const host = process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin';
  const bytecode = join(outDir, `${platform}.hbc`);
  // The optimiser takes most of the time and rejects no further source.
  execFileSync(join(modulesDir, 'hermes-compiler/hermesc', host, 'hermesc'), [
    '-O0',
    '-w',
    '-emit-binary',
    `-out=${bytecode}`,
    bundleOf(platform),
  ]);
  return megabytes(bytecode);
}

function start(platform: Platform): string {
  const runner = join(appDir, 'test/native/startBundle.mjs');
  return execFileSync(process.execPath, [runner, bundleOf(platform)], {
    encoding: 'utf8',
  }).trim();
}

function step(title: string, work: () => string): void {
  const start = performance.now();
  const outcome = work();
  console.log(
    `${title}: ${outcome} (${Math.round((performance.now() - start) / 1000)} s)`,
  );
}

try {
  step('autolinking', autolink);
  // One at a time: starting Metro empties the style cache that NativeWind shares.
  for (const platform of PLATFORMS) {
    step(`${platform} codegen`, () => generateCode(platform));
    step(`${platform} bundle`, () => bundle(platform));
    step(`${platform} bytecode`, () => compile(platform));
    step(`${platform} start`, () => start(platform));
  }
} finally {
  rmSync(outDir, {recursive: true});
}
