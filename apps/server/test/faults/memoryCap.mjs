// Loaded into a server before its own code. From the first request on, it ends the
// process if its memory grows by more than MOST_GROWTH_MB, buffers included.
import {subscribe} from 'node:diagnostics_channel';

let least = Infinity;
let mostGrowth = 0;
let watch;

function check() {
  const megabytes = process.memoryUsage.rss() / 2 ** 20;
  least = Math.min(least, megabytes);
  const growth = Math.round(megabytes - least);
  if (growth <= mostGrowth) return;
  mostGrowth = growth;
  console.log(`Memory grew by ${growth} MB`);
  if (growth > Number(process.env.MOST_GROWTH_MB)) process.exit(1);
}

subscribe('http.server.request.start', () => {
  watch ??= setInterval(check, 20).unref();
});
