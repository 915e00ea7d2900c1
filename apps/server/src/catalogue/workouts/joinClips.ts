import {readFile} from 'node:fs/promises';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import {
  BufferSource,
  BufferTarget,
  EncodedAudioPacketSource,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {FRAME_RATE} from './clips';
import {LEAD_IN_PACKETS, SOUND_PACKET_SEC, soundPath, type Tone} from './tones';

const FRAMES_PER_TURN = 120;

/** A clip, repeated until it fills `seconds`. */
interface Cut {
  clip: string;
  seconds: number;
}

export interface Script {
  cuts: Cut[];
  tones: Tone[];
}

async function readTrack(path: string) {
  const source = new BufferSource(await readFile(path));
  const [track] = await new Input({source, formats: [MP4]}).getTracks();
  if (!track?.isVideoTrack() && !track?.isAudioTrack())
    throw new Error(`${path} holds no video or sound.`);
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
  }
  return {packets, decoderConfig: await track.getDecoderConfig()};
}

/** Reads each file once. They make one track, so they must share one decoder. */
async function readAlike<Config>(paths: string[]) {
  const packets = new Map<string, EncodedPacket[]>();
  let decoderConfig;
  for (const path of new Set(paths)) {
    const track = await readTrack(path);
    decoderConfig ??= track.decoderConfig;
    if (!isDeepStrictEqual(track.decoderConfig, decoderConfig)) {
      throw new Error(
        `${path} is encoded unlike the other clips. Render them all again.`,
      );
    }
    packets.set(path, track.packets);
  }
  return {packets, decoderConfig: decoderConfig as Config};
}

async function layPicture(cuts: Cut[]) {
  const {packets, decoderConfig} = await readAlike<VideoDecoderConfig>(
    cuts.map(cut => cut.clip),
  );
  const laid = cuts.flatMap(({clip, seconds}) => {
    const loop = packets.get(clip)!;
    return Array.from(
      {length: seconds * FRAME_RATE},
      (_, frame) => loop[frame % loop.length]!,
    );
  });
  return {laid, decoderConfig};
}

/** Each tone is placed by its own time from the start, so rounding never adds up. */
async function laySound(tones: Tone[], seconds: number) {
  const silence = soundPath('silence');
  const {packets, decoderConfig} = await readAlike<AudioDecoderConfig>([
    silence,
    ...tones.map(tone => soundPath(tone.sound)),
  ]);
  const laid = Array<EncodedPacket>(
    Math.floor(seconds / SOUND_PACKET_SEC),
  ).fill(packets.get(silence)!.at(-1)!);
  for (const {sound, atSec} of tones) {
    const tone = packets.get(soundPath(sound))!;
    laid.splice(
      Math.round(atSec / SOUND_PACKET_SEC) - LEAD_IN_PACKETS,
      tone.length,
      ...tone,
    );
  }
  return {laid, decoderConfig};
}

const timed = (laid: EncodedPacket[], index: number, duration: number) =>
  laid[index]!.clone({timestamp: index * duration, duration});

/** Copies the compressed frames and tones into one fast-start MP4, without decoding them. */
export async function joinClips({cuts, tones}: Script): Promise<Buffer> {
  const picture = await layPicture(cuts);
  const sound = await laySound(tones, picture.laid.length / FRAME_RATE);
  const video = new EncodedVideoPacketSource('avc');
  const audio = new EncodedAudioPacketSource('aac');
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'reserve'}),
    target: new BufferTarget(),
  });
  output.addVideoTrack(video, {
    frameRate: FRAME_RATE,
    maximumPacketCount: picture.laid.length,
  });
  output.addAudioTrack(audio, {maximumPacketCount: sound.laid.length});
  // Undated, so that ranges from different servers belong to the same file.
  output.setMetadataTags({creationTime: null});
  await output.start();

  let heard = 0;
  for (let frame = 0; frame < picture.laid.length; frame++) {
    await video.add(timed(picture.laid, frame, 1 / FRAME_RATE), picture);
    const due = Math.floor((frame + 1) / FRAME_RATE / SOUND_PACKET_SEC);
    while (heard < due)
      await audio.add(timed(sound.laid, heard++, SOUND_PACKET_SEC), sound);
    // The muxer's promises are already settled, so they alone let no request in.
    if (frame % FRAMES_PER_TURN === 0) await nextTurn();
  }
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
