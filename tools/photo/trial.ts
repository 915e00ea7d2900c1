import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {sum} from '@wellness/core';
import {createAnalysis} from '../../apps/server/src/analysis';
import {modelDir} from './modelFolder';

const PHOTOS_BETWEEN_CHECKS = 25;

/** Of this process and its children, of which the model's is one. */
function residentMegabytes(): number {
  const kilobytes = execFileSync('ps', ['-A', '-o', 'pid=,ppid=,rss='], {
    encoding: 'utf8',
  })
    .split('\n')
    .map(line => line.trim().split(/\s+/).map(Number))
    .filter(([pid, parent]) => pid === process.pid || parent === process.pid)
    .map(columns => columns[2]!);
  return Math.round(sum(kilobytes) / 1024);
}

/** Starts the server's own analyser, and keeps the time and memory that it takes. */
export async function startTrial() {
  const analysis = await new Promise<ReturnType<typeof createAnalysis>>(
    (resolve, reject) => {
      const starting = createAnalysis({
        modelDir,
        searchGoesToUsda: false,
        report(line) {
          console.error(line);
          if (line.endsWith('ready')) resolve(starting);
          if (line.includes('unavailable')) reject(new Error(line));
        },
      });
      starting.start();
    },
  );
  const seconds: number[] = [];
  let megabytes = 0;

  return {
    /** The analyser gets the file's bytes, never its name. */
    async analyse(path: string) {
      const image = readFileSync(path);
      const start = performance.now();
      const meal = await analysis.analyse(image, 'en');
      seconds.push((performance.now() - start) / 1000);
      if (seconds.length % PHOTOS_BETWEEN_CHECKS === 1) {
        console.error(`Photo ${seconds.length}`);
        megabytes = Math.max(megabytes, residentMegabytes());
      }
      return meal;
    },

    async finish() {
      await analysis.close();
      seconds.sort((a, b) => a - b);
      const percentile = (share: number) =>
        seconds[Math.ceil(share * seconds.length) - 1] ?? NaN;
      return {median: percentile(0.5), p95: percentile(0.95), megabytes};
    },
  };
}
