// Run in a fresh process by evaluateSearch.ts, so that the first search is truly the first.
import {readFileSync} from 'node:fs';
import {FoodCatalogue, LIMITS, type CatalogueData} from '@wellness/core';

const [packed = '', ...lines] = process.argv.slice(2);

/** CPU time, which a busy machine does not stretch. */
function timed<Value>(work: () => Value): [number, Value] {
  const start = process.cpuUsage();
  const value = work();
  const {user, system} = process.cpuUsage(start);
  return [(user + system) / 1000, value];
}

const [firstMs, finder] = timed(() => {
  const data = JSON.parse(readFileSync(packed, 'utf8')) as CatalogueData;
  const opened = new FoodCatalogue(data).finder({locale: 'ar'});
  opened.search('رغيفين عيش وطبق فول وشاي بلبن');
  return opened;
});

function keystrokes(texts: string[]): string {
  const times = texts
    .flatMap(text =>
      Array.from(
        text,
        (_, at) => timed(() => finder.search(text.slice(0, at + 1)))[0],
      ),
    )
    .sort((a, b) => a - b);
  const at = (share: number) =>
    times[Math.floor(share * (times.length - 1))]!.toFixed(1);
  return `median ${at(0.5)} ms, p95 ${at(0.95)} ms, most ${at(1)} ms`;
}

console.log(`First search, with loading: ${firstMs.toFixed(0)} ms`);
console.log(`A keystroke: ${keystrokes(lines)}`);
console.log(
  `In a line of ${LIMITS.queryLength} characters: ${keystrokes([lines.join(' ').slice(0, LIMITS.queryLength)])}`,
);
