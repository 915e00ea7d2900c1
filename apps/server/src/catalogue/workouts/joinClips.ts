import {readFile} from 'node:fs/promises';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {isDeepStrictEqual} from 'node:util';
import {sum} from '@wellness/core';
import {
  BufferSource,
  BufferTarget,
  type EncodedPacket,
  EncodedPacketSink,
  EncodedVideoPacketSource,
  Input,
  MP4,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import {FRAME_RATE} from './clips';

const FRAMES_PER_TURN = 240;

/** A clip, repeated until it fills `seconds`. */
export interface Cut {
  clip: string;
  seconds: number;
}

async function readClip(path: string) {
  const source = new BufferSource(await readFile(path));
  const track = await new Input({
    source,
    formats: [MP4],
  }).getPrimaryVideoTrack();
  const decoderConfig = await track?.getDecoderConfig();
  if (!track || !decoderConfig) throw new Error(`${path} holds no video.`);
  const packets: EncodedPacket[] = [];
  for await (const packet of new EncodedPacketSink(track).packets()) {
    packets.push(packet);
  }
  return {packets, decoderConfig};
}

async function copyFrames(cuts: Cut[], track: EncodedVideoPacketSource) {
  let first;
  let written = 0;
  for (const {clip, seconds} of cuts) {
    const {packets, decoderConfig} = await readClip(clip);
    first ??= {decoderConfig};
    if (!isDeepStrictEqual(decoderConfig, first.decoderConfig)) {
      throw new Error(
        `${clip} is encoded unlike the other clips. Render them all again.`,
      );
    }
    for (let frame = 0; frame < seconds * FRAME_RATE; frame++) {
      const packet = packets[frame % packets.length]!.clone({
        timestamp: written / FRAME_RATE,
        duration: 1 / FRAME_RATE,
      });
      await track.add(packet, written === 0 ? first : undefined);
      // The muxer's promises are already settled, so they alone let no request in.
      if (++written % FRAMES_PER_TURN === 0) await nextTurn();
    }
  }
}

/** Copies the clips' compressed frames into one fast-start MP4, without decoding them. */
export async function joinClips(cuts: Cut[]): Promise<Buffer> {
  const track = new EncodedVideoPacketSource('avc');
  const output = new Output({
    format: new Mp4OutputFormat({fastStart: 'reserve'}),
    target: new BufferTarget(),
  });
  output.addVideoTrack(track, {
    frameRate: FRAME_RATE,
    maximumPacketCount: sum(cuts.map(cut => cut.seconds)) * FRAME_RATE,
  });
  // Undated, so that ranges from different servers belong to the same file.
  output.setMetadataTags({creationTime: null});
  await output.start();
  await copyFrames(cuts, track);
  await output.finalize();
  return Buffer.from(output.target.buffer!);
}
