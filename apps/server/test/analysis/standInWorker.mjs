// Speaks the model process's protocol. A photo's first byte says what to do.
import {existsSync} from 'node:fs';
import {join} from 'node:path';

const [ANSWER, CRASH] = [0, 1];

if (existsSync(join(process.argv[2], 'offline'))) {
  process.send({type: 'failed', cause: 'no network'}, () => process.exit(1));
} else {
  process.on('message', ([order, echo]) => {
    if (order === CRASH) process.exit(7);
    if (order === ANSWER) process.send({type: 'reading', reading: {echo}});
  });
  process.send({type: 'progress', line: 'downloading, 50%'});
  process.send({type: 'ready'});
}
