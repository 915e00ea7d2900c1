import {shrinkBitmap} from './canvas.web';
import {UnreadablePhoto} from './contract';
import type * as Native from './gallery';

function chooseFile(): Promise<File | undefined> {
  return new Promise(resolve => {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*';
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export const pickPhoto: typeof Native.pickPhoto = async () => {
  const file = await chooseFile();
  if (!file) return null;
  // The browser applies the orientation tag as it decodes.
  const bitmap = await createImageBitmap(file).catch(async () => {
    throw new UnreadablePhoto(
      new Uint8Array(await file.slice(0, 1024).arrayBuffer()),
    );
  });
  return shrinkBitmap(bitmap);
};
