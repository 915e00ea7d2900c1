import {searchCatalogue} from '../../apps/server/src/foods/search';
import {packagePath} from '../../apps/server/src/paths';
import {scoreSearch} from './scoreSearch';

const TIMED_ROUNDS = 50;

const results = scoreSearch(
  process.argv[2] ?? packagePath('tools/foods/queries/held-out.csv'),
);
const missed = results.filter(({rank}) => rank === 0);
for (const {query, found} of missed) {
  console.log(`Missed "${query}": ${found.join(', ') || 'nothing'}`);
}

const start = performance.now();
for (let round = 0; round < TIMED_ROUNDS; round++) {
  for (const {query} of results) searchCatalogue(query, 20);
}
const ms = (performance.now() - start) / TIMED_ROUNDS / results.length;

const share = (count: number) =>
  `${count} of ${results.length} (${((100 * count) / results.length).toFixed(1)}%)`;
console.log(`First: ${share(results.filter(({rank}) => rank === 1).length)}`);
console.log(`In the first three: ${share(results.length - missed.length)}`);
console.log(`Mean time: ${ms.toFixed(3)} ms`);
