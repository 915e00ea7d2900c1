const START_OF_SCAN = 0xda;
const APP1 = 0xe1;
const APP15 = 0xef;
const COMMENT = 0xfe;

const EXIF_SIGNATURE = 'Exif\0\0';
const TIFF_START = 4 + EXIF_SIGNATURE.length;
const LITTLE_ENDIAN = 0x4949;
const ENTRY_BYTES = 12;
const ORIENTATION_TAG = 0x0112;

/** The file in pieces that each begin with a marker. The last holds the pixels. Null if it is no JPEG. */
function segmentsOf(jpeg: Uint8Array): Uint8Array[] | null {
  if (jpeg[0] !== 0xff || jpeg[1] !== 0xd8) return null;
  const segments = [jpeg.subarray(0, 2)];
  let at = 2;
  while (jpeg[at] === 0xff && at + 4 <= jpeg.length) {
    if (jpeg[at + 1] === START_OF_SCAN) return [...segments, jpeg.subarray(at)];
    // Any number of 0xff bytes may pad the space before a marker.
    if (jpeg[at + 1] === 0xff) {
      at++;
      continue;
    }
    const end = at + 2 + jpeg[at + 2]! * 256 + jpeg[at + 3]!;
    segments.push(jpeg.subarray(at, end));
    at = end;
  }
  return null;
}

const isMetadata = ([, marker = 0]: Uint8Array) =>
  (marker >= APP1 && marker <= APP15) || marker === COMMENT;

/** An encoder's output without EXIF, XMP, colour profile or comments, in a buffer of exactly its size. */
export function withoutJpegMetadata(jpeg: Uint8Array): Uint8Array<ArrayBuffer> {
  const kept = segmentsOf(jpeg)?.filter(segment => !isMetadata(segment));
  if (!kept) throw new Error('Not a JPEG');
  const bare = new Uint8Array(jpeg.length);
  let length = 0;
  for (const segment of kept) {
    bare.set(segment, length);
    length += segment.length;
  }
  return bare.slice(0, length);
}

const isExif = (segment: Uint8Array) =>
  segment[1] === APP1 &&
  String.fromCharCode(...segment.subarray(4, TIFF_START)) === EXIF_SIGNATURE;

function orientationTag(file: Uint8Array): number | undefined {
  const exif = segmentsOf(file)?.find(isExif)?.subarray(TIFF_START);
  if (!exif || exif.length < 8) return undefined;
  const tiff = new DataView(exif.buffer, exif.byteOffset, exif.length);
  const little = tiff.getUint16(0) === LITTLE_ENDIAN;
  const short = (at: number) =>
    at + 2 <= exif.length ? tiff.getUint16(at, little) : undefined;
  const directory = tiff.getUint32(4, little);
  for (let index = 0; index < (short(directory) ?? 0); index++) {
    const entry = directory + 2 + index * ENTRY_BYTES;
    if (short(entry) === ORIENTATION_TAG) return short(entry + 8);
  }
  return undefined;
}

const CLOCKWISE_BY_TAG = [0, 0, 0, 180, 180, 90, 90, 270, 270];
const MIRRORED_TAGS = [2, 4, 5, 7];

/** What makes a photo's stored pixels upright: turn clockwise, then mirror left to right. */
export function uprightSteps(file: Uint8Array) {
  const tag = orientationTag(file) ?? 1;
  return {
    degrees: CLOCKWISE_BY_TAG[tag] ?? 0,
    mirror: MIRRORED_TAGS.includes(tag),
  };
}
