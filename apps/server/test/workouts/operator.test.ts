import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';
import shipped from '../../content/workouts/catalogue.json';
import {clipPath, posterPath} from '../../src/catalogue/workouts/clips';
import {editedCatalogue, filmFirst, serveWorkouts} from './support';

test('a film beside the catalogue is sent as it is, in ranges too', async () => {
  const video = readFileSync(clipPath('preview', 'march'));
  const poster = readFileSync(posterPath('march'));
  const {workouts, get, getFirstVideo} = await serveWorkouts({
    catalogueFile: editedCatalogue(
      filmFirst({video: 'تمرين 1.MP4', poster: 'one.jpg', durationSec: 10}),
      {'تمرين 1.MP4': video, 'one.jpg': poster},
    ),
  });
  expect(workouts[0]).toMatchObject({
    id: 's1-warmup-1',
    durationSec: 10,
    segments: [],
  });
  const {status, headers, body} = await getFirstVideo({range: 'bytes=10-'});
  expect([status, headers.get('content-type')]).toEqual([206, 'video/mp4']);
  expect(body.equals(video.subarray(10))).toBe(true);
  expect((await get(workouts[0].posterUrl)).body.equals(poster)).toBe(true);
});

test('a film elsewhere keeps its address', async () => {
  const video = 'https://videos.example.com/one.mp4';
  const {workouts} = await serveWorkouts({
    catalogueFile: editedCatalogue(filmFirst({video, durationSec: 600})),
  });
  expect(workouts[0]).toMatchObject({videoUrl: video, posterUrl: null});
});

test('a file saved on Windows, in any order, gives the same programme', async () => {
  const reversed = {...shipped, workouts: shipped.workouts.toReversed()};
  const saved = `\uFEFF${JSON.stringify(reversed, null, 2).replaceAll('\n', '\r\n')}`;
  const catalogueFile = editedCatalogue(() => {}, {'workouts.json': saved});
  expect((await serveWorkouts({catalogueFile})).workouts).toEqual(
    (await serveWorkouts()).workouts,
  );
});

const first = fields => catalogue =>
  Object.assign(catalogue.workouts[0], fields);
const routine = fields => catalogue =>
  Object.assign(catalogue.workouts[0].routine, fields);
const film = (video, durationSec = 60) => filmFirst({video, durationSec});

test.each([
  [
    'an unknown move',
    routine({circuit: ['burpee']}),
    /"burpee" is not in "moves"/,
  ],
  [
    'a move without a clip',
    ({moves}) => moves.push({...moves[0], id: 'burpee'}),
    /No clip .* "burpee"/,
  ],
  [
    'a turn that would cut a repetition',
    routine({workSec: 25}),
    /multiple of 10\s+→ at workouts\[0\].routine.workSec/,
  ],
  ['a misspelt field', routine({round: 2}), /Unrecognized key: "round"/],
  ['a blank title', first({titleAr: ' '}), /workouts\[0\].titleAr/],
  [
    'an id outside the programme',
    first({id: 's4-warmup-1'}),
    /as in "s2-strength-3"/,
  ],
  [
    'an id used twice',
    first({id: 's1-warmup-2'}),
    /"s1-warmup-2" is used twice/,
  ],
  [
    'an empty level',
    ({workouts}) => workouts.splice(3, 3),
    /add "s1-strength-1"/,
  ],
  [
    'a workout with no video',
    first({routine: undefined}),
    /either "routine" or "film"/,
  ],
  [
    'a missing film',
    film('lost.mp4'),
    /"lost.mp4" is neither an https:\/\/ address nor a file/,
  ],
  [
    'a film over plain HTTP',
    film('http://videos.example.com/one.mp4'),
    /neither an https/,
  ],
  ['a film that is no video', film('workouts.json'), /must end in .mp4/],
  [
    'a length in minutes',
    film('https://videos.example.com/one.mp4', '3:00'),
    /film.durationSec/,
  ],
])('refuses %s, naming the file and the cause', async (_name, edit, cause) => {
  const catalogueFile = editedCatalogue(edit);
  const starting = serveWorkouts({catalogueFile});
  await expect(starting).rejects.toThrow(catalogueFile);
  await expect(starting).rejects.toThrow(cause);
});

test('refuses broken JSON, naming the line', async () => {
  const catalogueFile = editedCatalogue(() => {}, {
    'workouts.json': '{\n"workouts": []\n"moves": []}',
  });
  await expect(serveWorkouts({catalogueFile})).rejects.toThrow('line 3');
});
