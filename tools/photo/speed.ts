import {execFileSync} from 'node:child_process';
import {availableParallelism, cpus} from 'node:os';
import {join} from 'node:path';
import {pathToFileURL} from 'node:url';
import {LIMITS, sum} from '@wellness/core';
import {createAnalysis} from '../../apps/server/src/analysis';
import {openPhoto, renderJpeg} from '../../apps/server/src/analysis/photo';
import {percentile, show} from './measures';
import {modelDir} from './modelFolder';
import {given, type Photo, type PhotoSets} from './photoSets';

const PHOTOS_TIMED = 60;
const CROWD = 30;

type Analysis = ReturnType<typeof createAnalysis>;

/** Starts the server's own analyser, with its model in a child process. */
export function startAnalysis(create = createAnalysis) {
  return new Promise<Analysis>((resolve, reject) => {
    const analysis = create({
      modelDir,
      searchGoesToUsda: false,
      report(line) {
        console.error(line);
        if (line.endsWith('ready')) resolve(analysis);
        if (line.includes('unavailable')) reject(new Error(line));
      },
    });
    analysis.start();
  });
}

async function startOther(checkout: string) {
  const source = join(given(checkout), 'apps/server/src/analysis/index.ts');
  const other = (await import(pathToFileURL(source).href)) as {
    createAnalysis: typeof createAnalysis;
  };
  return startAnalysis(other.createAnalysis);
}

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

async function timeMs(analysis: Analysis, upload: Buffer): Promise<number> {
  const start = performance.now();
  await analysis.analyse(upload, 'en');
  return performance.now() - start;
}

async function servedOfCrowd(analysis: Analysis, uploads: Buffer[]) {
  const times = await Promise.all(
    uploads
      .slice(-CROWD)
      .map(upload => timeMs(analysis, upload).catch(() => Infinity)),
  );
  return `${times.filter(ms => ms < LIMITS.analysisTimeoutMs).length} of ${times.length}`;
}

/** Evenly spread over the everyday photos, or else the dishes, and shrunk as the app does. */
function chooseUploads({everyday, dishes}: PhotoSets): Promise<Buffer[]> {
  const photos: Photo[] = everyday.length > 0 ? everyday : dishes;
  const stride = Math.ceil(photos.length / PHOTOS_TIMED);
  return Promise.all(
    photos
      .filter((_, at) => at % stride === 0)
      .map(async photo => renderJpeg(await openPhoto(photo.bytes()))),
  );
}

const describeTimes = (times: number[]) =>
  `median ${percentile(times, 0.5).toFixed(0)} ms, p95 ${percentile(times, 0.95).toFixed(0)} ms`;

/** With another checkout, the two take turns at each photo, so that both meet the same load. */
export async function showSpeed(
  sets: PhotoSets,
  analysis: Analysis,
  checkout?: string,
) {
  const uploads = await chooseUploads(sets);
  if (uploads.length === 0) return;
  const other = checkout && (await startOther(checkout));
  const times: number[] = [];
  const otherTimes: number[] = [];
  for (const upload of uploads) {
    times.push(await timeMs(analysis, upload));
    if (other) otherTimes.push(await timeMs(other, upload));
  }
  show(
    `Time for each of ${uploads.length} photos`,
    `${describeTimes(times)} (${availableParallelism()} cores, ${cpus()[0]?.model})`,
  );
  show(
    'Sent at once, and served within 20 s',
    await servedOfCrowd(analysis, uploads),
  );
  if (other) {
    show('The other checkout: time', describeTimes(otherTimes));
    show('  served within 20 s', await servedOfCrowd(other, uploads));
    show(
      '  this median over its median',
      (percentile(times, 0.5) / percentile(otherTimes, 0.5)).toFixed(2),
    );
    await other.close();
  }
  show('Memory, this process and the model’s', `${residentMegabytes()} MB`);
}
