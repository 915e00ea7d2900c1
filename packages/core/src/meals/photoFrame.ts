import type {PhotoPlace} from './estimateReply';
import type {PixelSize} from './photoFile';

export interface FramedPhoto extends PixelSize {
  /** Of the photo's corner from the frame's. */
  left: number;
  top: number;
  /** The centre of each place's mark, from the frame's corner. */
  marks: PhotoPlace[];
}

const within = (value: number, a: number, b: number) =>
  Math.min(Math.max(value, Math.min(a, b)), Math.max(a, b));

/** In marks' widths, where one may go when its own place is taken, nearest first. */
const ASIDE = [0, 1, 2].flatMap(far =>
  [0, 4, 2, 6, 1, 3, 5, 7].map(eighth => ({
    x: far * Math.cos((eighth * Math.PI) / 4),
    y: far * Math.sin((eighth * Math.PI) / 4),
  })),
);

/** Fills the frame with as much of the photo as leaves every mark in view, and none under another. */
export function framePhoto(
  photo: PixelSize,
  frame: PixelSize,
  places: readonly PhotoPlace[],
  markSize: number,
): FramedPhoto {
  const spread = (axis: keyof PhotoPlace) => {
    const all = places.length > 0 ? places.map(place => place[axis]) : [0.5];
    const [from, to] = [Math.min(...all), Math.max(...all)];
    return {length: to - from, middle: (from + to) / 2};
  };
  const [across, down] = [spread('x'), spread('y')];
  const filling = [frame.width / photo.width, frame.height / photo.height];
  const scale = within(
    Math.min(
      (frame.width - 2 * markSize) / (across.length * photo.width),
      (frame.height - 2 * markSize) / (down.length * photo.height),
    ),
    filling[0]!,
    filling[1]!,
  );
  const [width, height] = [photo.width * scale, photo.height * scale];
  const offset = (room: number, size: number, middle: number) =>
    size <= room
      ? (room - size) / 2
      : within(room / 2 - middle * size, room - size, 0);
  const left = offset(frame.width, width, across.middle);
  const top = offset(frame.height, height, down.middle);

  const inside = (at: number, room: number) =>
    within(at, markSize / 2, room - markSize / 2);
  const marks: PhotoPlace[] = [];
  const isFree = ({x, y}: PhotoPlace) =>
    marks.every(mark => Math.hypot(mark.x - x, mark.y - y) > 0.9 * markSize);
  for (const {x, y} of places) {
    const options = ASIDE.map(aside => ({
      x: inside(left + x * width + aside.x * markSize, frame.width),
      y: inside(top + y * height + aside.y * markSize, frame.height),
    }));
    marks.push(options.find(isFree) ?? options[0]!);
  }
  return {left, top, width, height, marks};
}
