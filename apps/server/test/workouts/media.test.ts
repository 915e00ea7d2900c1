import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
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
import {segmentsOf} from '../../src/catalogue/workouts/timeline';
import {
  LEAD_IN_PACKETS,
  soundPath,
  tonesOf,
} from '../../src/catalogue/workouts/tones';
import {outcome} from '../client';
import {openVideo, secondsOf, serveWorkouts} from './support';

const packetsOf = async bytes =>
  new EncodedPacketSink(await openVideo(bytes).getPrimaryVideoTrack());

async function soundOf(bytes) {
  const track = await openVideo(bytes).getPrimaryAudioTrack();
  const packets = [];
  for await (const packet of new EncodedPacketSink(track).packets())
    packets.push(packet);
  return packets;
}

/** The tones in a video, known by the first packet of their notes. */
async function tonesIn(bytes) {
  const text = packet => Buffer.from(packet.data).toString('latin1');
  const sounds = new Map();
  for (const sound of ['start', 'tick', 'side', 'rest', 'finish']) {
    const packets = await soundOf(readFileSync(soundPath(sound)));
    sounds.set(text(packets[LEAD_IN_PACKETS]), sound);
  }
  return (await soundOf(bytes))
    .filter(packet => packet.byteLength > 20 && sounds.has(text(packet)))
    .map(packet => ({
      sound: sounds.get(text(packet)),
      atSec: Math.round(packet.timestamp * 20) / 20,
    }));
}

test('a move is counted in and out, and a rest and a change of side have their own tones', () => {
  const segments = segmentsOf({
    easeIn: [],
    circuit: ['side-plank-right', 'side-plank-left'],
    coolDown: [],
    rounds: 1,
    workSec: 20,
    restSec: 10,
  });
  expect(
    tonesOf(segments)
      .map(({sound, atSec}) => (sound === 'tick' ? atSec : `${sound} ${atSec}`))
      .join(', '),
  ).toBe(
    '7, 8, 9, start 10, 27, 28, 29, rest 30, side 40, 47, 48, 49, start 50, 67, 68, finish 69',
  );
});

test('every workout has a poster, and a square H.264 video as long as it says, with its tones on time', async () => {
  const {workouts, get} = await serveWorkouts();
  for (const {id, videoUrl, posterUrl, durationSec, segments} of workouts) {
    const reply = await get(videoUrl);
    expect(reply.headers.get('content-type')).toBe('video/mp4');
    expect(await secondsOf(reply), id).toBe(durationSec);
    expect(await tonesIn(reply.body), id).toEqual(tonesOf(segments));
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

test('a silent video that the first release cached is not sent again', async () => {
  const {cacheDir, workouts, getFirstVideo} = await serveWorkouts();
  const silentVersion = 'ad99ecc86bb5dbb4';
  writeFileSync(
    join(cacheDir, `${silentVersion}.mp4`),
    readFileSync(clipPath('work', 'march')),
  );
  expect(workouts[0].videoUrl).not.toContain(silentVersion);
  expect(await tonesIn((await getFirstVideo()).body)).not.toEqual([]);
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
