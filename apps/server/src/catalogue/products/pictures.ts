import sharp from 'sharp';

const SIDE_PX = 800;

export interface Picture {
  format: 'png' | 'jpeg';
  bytes(): Promise<Buffer>;
}

/** Checks the file now, and on first use makes it upright, small and a format that phones show. */
export async function openPicture(path: string): Promise<Picture> {
  const {hasAlpha} = await sharp(path).metadata();
  const format = hasAlpha ? 'png' : 'jpeg';
  let converted: Promise<Buffer> | undefined;
  return {
    format,
    bytes: () =>
      (converted ??= sharp(path)
        .autoOrient()
        .resize(SIDE_PX, SIDE_PX, {fit: 'inside', withoutEnlargement: true})
        .toFormat(format)
        .toBuffer()),
  };
}
