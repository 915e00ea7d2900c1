// Builds dist/server and dist/web, or only the one that is named as an argument.
import {execSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import fs from 'node:fs';
import {join} from 'node:path';
import {build} from 'esbuild';

process.chdir(join(import.meta.dirname, '..'));

const SHARED_INPUTS = [
  'package-lock.json',
  'packages/core/src',
  'tools/build.mjs',
];
const NOT_INPUTS = new Set([
  'node_modules',
  'android',
  'ios',
  'test',
  '__tests__',
]);

function describeFiles(path) {
  const stats = fs.statSync(path);
  if (!stats.isDirectory()) return `${path} ${stats.size} ${stats.mtimeMs}`;
  return fs
    .readdirSync(path)
    .filter(name => !NOT_INPUTS.has(name))
    .flatMap(name => describeFiles(join(path, name)));
}

async function buildIfStale(name, sources, make) {
  if ((process.argv[2] ?? name) !== name) return;
  const output = join('dist', name);
  const stamp = join(output, '.inputs');
  const inputs = createHash('sha256')
    .update([sources, ...SHARED_INPUTS].flatMap(describeFiles).join())
    .digest('hex');
  if (fs.existsSync(stamp) && fs.readFileSync(stamp, 'utf8') === inputs) return;
  // On stderr, because `npm pack` prints the tarball's name on stdout.
  console.error(`Building ${output}`);
  fs.rmSync(output, {recursive: true, force: true});
  await make(output);
  fs.writeFileSync(stamp, inputs);
}

const {dependencies} = JSON.parse(fs.readFileSync('package.json', 'utf8'));

await buildIfStale('server', 'apps/server/src', outdir =>
  build({
    entryPoints: {
      main: 'apps/server/src/main.ts',
      worker: 'apps/server/src/analysis/worker.ts',
    },
    outdir,
    bundle: true,
    // Keeps what is imported lazily, and its libraries, out of start-up.
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    charset: 'utf8',
    external: [...Object.keys(dependencies), 'onnxruntime-node'],
  }),
);

await buildIfStale('web', 'apps/mobile', () =>
  execSync('npm run build:web --global=false --prefix=apps/mobile', {
    stdio: ['ignore', process.stderr, process.stderr],
    env: {...process.env, NODE_ENV: 'production'},
  }),
);
