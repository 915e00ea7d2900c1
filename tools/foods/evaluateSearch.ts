import {LIMITS} from '@wellness/core';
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

function cpuMs(queries: string[]): string {
  const start = process.cpuUsage();
  for (let round = 0; round < TIMED_ROUNDS; round++) {
    for (const query of queries) searchCatalogue(query, 20);
  }
  const ms = process.cpuUsage(start).user / 1000;
  return (ms / TIMED_ROUNDS / queries.length).toFixed(2);
}

const queries = results.map(({query}) => query);
const longest = queries.map((_, at) =>
  [...queries.slice(at), ...queries].join(' ').slice(0, LIMITS.queryLength),
);
const share = (count: number) =>
  `${count} of ${results.length} (${((100 * count) / results.length).toFixed(1)}%)`;
console.log(`First: ${share(results.filter(({rank}) => rank === 1).length)}`);
console.log(`In the first three: ${share(results.length - missed.length)}`);
console.log(`CPU time: ${cpuMs(queries)} ms a query`);
console.log(`At ${LIMITS.queryLength} characters: ${cpuMs(longest)} ms`);
