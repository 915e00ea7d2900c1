import {dirname, extname} from 'node:path';
import {LEVELS, type Workout, type WorkoutCatalogue} from '@wellness/core';
import {readCatalogueFile} from '../readCatalogueFile';
import {
  catalogueSchema,
  type Film,
  type MediaSource,
  placeOf,
  type Routine,
} from './catalogueSchema';
import {clipPath, posterPath} from './clips';
import {segmentsOf} from './timeline';
import {tonesOf} from './tones';
import type {JoinedVideos} from './joinedVideos';

export const MEDIA_PATH = '/media/workouts';

const inProgrammeOrder = (a: Workout, b: Workout) =>
  a.season - b.season ||
  LEVELS.indexOf(a.level) - LEVELS.indexOf(b.level) ||
  a.order - b.order;

/** The catalogue as the app gets it, and the file behind each media name in it. */
export function loadLibrary(catalogueFile: string, videos: JoinedVideos) {
  const entries = readCatalogueFile(
    catalogueFile,
    catalogueSchema(dirname(catalogueFile)),
  );
  const positions = new Map(
    entries.moves.map(move => [move.id, move.position]),
  );
  const media = new Map<string, () => string | Promise<string>>();

  function publish(name: string, source: MediaSource): string {
    if ('url' in source) return source.url;
    const fileName = name + extname(source.file);
    media.set(fileName, () => source.file);
    return `${MEDIA_PATH}/${fileName}`;
  }

  const filmed = (id: string, {video, poster, durationSec}: Film) => ({
    videoUrl: publish(id, video),
    posterUrl: poster ? publish(`${id}-poster`, poster) : null,
    durationSec,
    segments: [],
  });

  function animated(id: string, routine: Routine) {
    const segments = segmentsOf(routine);
    const cuts = segments.map(({phase, moveId, startSec, endSec}) => ({
      clip: clipPath(phase, phase === 'rest' ? positions.get(moveId)! : moveId),
      seconds: endSec - startSec,
    }));
    const script = {cuts, tones: tonesOf(segments)};
    media.set(`${id}.mp4`, () => videos.fileOf(script));
    return {
      // The version stops a player mixing cached ranges of an old video with a new one.
      videoUrl: `${MEDIA_PATH}/${id}.mp4?v=${videos.versionOf(script)}`,
      posterUrl: publish(`${id}-poster`, {file: posterPath(routine.poster)}),
      durationSec: segments.at(-1)!.endSec,
      segments,
    };
  }

  const catalogue: WorkoutCatalogue = {
    workouts: entries.workouts
      .map(({routine, film, ...entry}) => ({
        ...entry,
        ...placeOf(entry.id),
        ...(film ? filmed(entry.id, film) : animated(entry.id, routine!)),
      }))
      .sort(inProgrammeOrder),
    moves: entries.moves,
  };
  return {catalogue, media};
}
