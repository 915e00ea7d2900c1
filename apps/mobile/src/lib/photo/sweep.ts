import {Platform} from 'react-native';
import {Dirs, FileSystem} from 'react-native-file-access';

/** Where the gallery picker writes its copies, and how it names them. */
const pickerCopies = () =>
  Platform.OS === 'ios'
    ? {
        folder: Dirs.DocumentDir.replace(/Documents\/?$/, 'tmp'),
        named: /^[\dA-F-]{36}\.(jpg|png|gif)$/,
      }
    : {folder: Dirs.CacheDir, named: /^rn_image_picker_lib_temp_/};

/**
 * Deletes every copy that the picker made, including the full-size one whose
 * path Android never reports. Never rejects: the next sweep takes what is left.
 */
export async function sweepPhotoCopies(): Promise<void> {
  const {folder, named} = pickerCopies();
  const files = await FileSystem.ls(folder).catch(() => []);
  await Promise.allSettled(
    files
      .filter(file => named.test(file))
      .map(file => FileSystem.unlink(`${folder}/${file}`)),
  );
}
