import {
  errorCodes,
  isErrorWithCode,
  saveDocuments,
} from '@react-native-documents/picker';
import {Dirs, FileSystem} from 'react-native-file-access';

/** Opens the system's "save as" dialog. */
export async function saveJsonFile(
  fileName: string,
  json: string,
): Promise<void> {
  const path = `${Dirs.CacheDir}/${fileName}`;
  await FileSystem.writeFile(path, json);
  try {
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
    await FileSystem.unlink(path);
  }
}
