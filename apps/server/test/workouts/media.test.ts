import {readFileSync} from 'node:fs';
import {EncodedPacketSink} from 'mediabunny';
import {expect, test} from 'vitest';
import shipped from '../../content/workouts/catalogue.json';
import {
  clipPath,
  FRAME_RATE,
  POSITIONS,
  PREVIEW_SEC,
  REST_STEP_SEC,
  WORK_STEP_SEC,
} from '../../src/catalogue/workouts/clips';
import {outcome} from '../client';
import {openVideo, secondsOf, serveWorkouts} from './support';

const packetsOf = async bytes =>
  new EncodedPacketSink(await openVideo(bytes).getPrimaryVideoTrack());

test('every workout has a poster, and a square H.264 video as long as it says', async () => {
  const {workouts, get} = await serveWorkouts();
  for (const {id, videoUrl, posterUrl, durationSec} of workouts) {
    const reply = await get(videoUrl);
    expect(reply.headers.get('content-type')).toBe('video/mp4');
    expect(await secondsOf(reply), id).toBeCloseTo(durationSec, 1);
    const track = await openVideo(reply.body).getPrimaryVideoTrack();
    expect(await track.getDecoderConfig()).toMatchObject({
      codec: expect.stringMatching(/^avc1/),
      codedWidth: 720,
      codedHeight: 720,
    });
    expect((await get(posterUrl)).headers.get('content-type')).toBe(
      'image/jpeg',
    );
  }
}, 180_000);

test('every clip fits its turn a whole number of times', async () => {
  const steps = [
    ...shipped.moves.flatMap(({id}) => [
      [clipPath('preview', id), PREVIEW_SEC],
      [clipPath('work', id), WORK_STEP_SEC],
    ]),
    ...POSITIONS.map(position => [clipPath('rest', position), REST_STEP_SEC]),
  ];
  for (const [clip, stepSec] of steps) {
    const seconds = await openVideo(readFileSync(clip)).computeDuration();
    expect(
      (stepSec * FRAME_RATE) % Math.round(seconds * FRAME_RATE),
      clip,
    ).toBe(0);
  }
});

test('each segment starts on the first frame of the clip that it names', async () => {
  const {workouts, get} = await serveWorkouts();
  const {videoUrl, segments} = workouts.find(({id}) => id === 's1-advanced-2');
  const joined = await packetsOf((await get(videoUrl)).body);
  for (const {phase, moveId, startSec} of segments) {
    const {position} = shipped.moves.find(({id}) => id === moveId);
    const clip = await packetsOf(
      readFileSync(clipPath(phase, phase === 'rest' ? position : moveId)),
    );
    const frame = await joined.getKeyPacket(startSec);
    expect(frame.timestamp).toBe(startSec);
    expect(Buffer.compare(frame.data, (await clip.getFirstPacket()).data)).toBe(
      0,
    );
  }
});

test('answers range requests, with the index at the front', async () => {
  const {getFirstVideo} = await serveWorkouts();
  const opening = await getFirstVideo({range: 'bytes=0-99'});
  expect(opening.body.includes('moov')).toBe(true);

  const whole = (await getFirstVideo()).body;
  const size = whole.length;
  for (const [range, from, to] of [
    ['0-1', 0, 1],
    ['500000-', 500_000, size - 1],
    ['-100', size - 100, size - 1],
  ]) {
    const {status, headers, body} = await getFirstVideo({
      range: `bytes=${range}`,
    });
    expect(status).toBe(206);
    expect(headers.get('content-range')).toBe(`bytes ${from}-${to}/${size}`);
    expect(body.equals(whole.subarray(from, to + 1))).toBe(true);
  }
  expect(outcome(await getFirstVideo({range: `bytes=${size}-`}))).toBe(
    '416 invalid_request',
  );
});

test.each(['s4-warmup-1.mp4', 'catalogue.json', '..%2Fcatalogue.json'])(
  'sends only what the catalogue names, so not %s',
  async name => {
    const {get} = await serveWorkouts();
    expect(outcome(await get(`/media/workouts/${name}`))).toBe('404 not_found');
  },
);
