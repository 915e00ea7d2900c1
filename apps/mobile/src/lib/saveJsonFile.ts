import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';

const copyFolder = () => `${Dirs.CacheDir}/export`;

/** The copy outlives the dialog if the app is closed meanwhile. Usually there is none to remove. */
export function sweepExportCopy(): Promise<void> {
  return FileSystem.unlink(copyFolder()).catch(() => {});
}

/** Opens the system's "save as" dialog. */
export async function saveJsonFile(
  fileName: string,
  json: string,
): Promise<void> {
  const path = `${copyFolder()}/${fileName}`;
  await FileSystem.mkdir(copyFolder());
  try {
    await FileSystem.writeFile(path, json);
    const [saved] = await saveDocuments({
      sourceUris: [`file://${path}`],
      fileName,
      mimeType: 'application/json',
      copy: true,
    });
    if (saved.error) throw new Error(saved.error);
  } catch (error) {
    if (!isErrorWithCode(error) || error.code !== errorCodes.OPERATION_CANCELED)
      throw error;
  } finally {
    await sweepExportCopy();
  }
}
