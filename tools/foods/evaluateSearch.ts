import {execFileSync} from 'node:child_process';
import {readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {buildSync} from 'esbuild';
import {packagePath} from '../../apps/server/src/paths';
import {scoreSearch} from './scoreSearch';

const QUERIES = packagePath('tools/foods/queries');

const named = process.argv.slice(2);
const heldOut = readdirSync(QUERIES)
  .filter(file => file.includes('held-out'))
  .map(file => join(QUERIES, file));

const queries: string[] = [];
for (const path of named.length > 0 ? named : heldOut) {
  const results = scoreSearch(path);
  queries.push(...results.map(({query}) => query));
  const share = (most: number) => {
    const count = results.filter(({rank}) => rank > 0 && rank <= most).length;
    return `${count} of ${results.length} (${((100 * count) / results.length).toFixed(1)}%)`;
  };
  console.log(
    `${basename(path)}: first ${share(1)}, in the first three ${share(3)}`,
  );
  for (const {query, found} of results.filter(({rank}) => rank !== 1)) {
    console.log(`  "${query}" gave ${found || 'nothing'}`);
  }
}

if (named.length === 0) {
  console.log('Without a JIT, as on a phone:');
  const {outputFiles} = buildSync({
    entryPoints: [packagePath('tools/foods/timeSearch.ts')],
    bundle: true,
    platform: 'node',
    write: false,
  });
  const packed = packagePath('packages/core/src/foods/packed/catalogue.json');
  execFileSync(
    process.execPath,
    ['--jitless', '--no-expose-wasm', '-', packed, ...queries],
    {
      input: outputFiles[0]!.text,
      stdio: ['pipe', 'inherit', 'inherit'],
    },
  );
}
