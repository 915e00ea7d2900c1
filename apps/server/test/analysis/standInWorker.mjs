// Speaks the model process's protocol. A photo's first byte says what to do.
import {existsSync} from 'node:fs';
import {join} from 'node:path';

const [ANSWER, CRASH, , ZOOM] = [0, 1, 2, 3];

if (existsSync(join(process.argv[2], 'offline'))) {
  process.send({type: 'failed', cause: 'no network'}, () => process.exit(1));
} else {
  process.on('message', ({pixels: [order, echo] = [ANSWER, 'no close-up']}) => {
    if (order === CRASH) process.exit(7);
    if (order === ANSWER) process.send({type: 'seen', seen: {echo}});
    if (order === ZOOM) process.send({type: 'zoom', box: {left: echo}});
  });
  process.send({type: 'progress', line: 'downloading, 50%'});
  process.send({type: 'ready'});
}
