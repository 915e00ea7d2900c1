import {LIMITS, uprightSteps} from '@wellness/core';
import {toByteArray} from 'base64-js';
import {Platform} from 'react-native';
import {launchImageLibrary} from 'react-native-image-picker';
import {Images} from 'react-native-nitro-image';
import {UnreadablePhoto, type MealPhoto} from './contract';
import {shrinkImage} from './shrink';
import {sweepPhotoCopies} from './sweep';

/** Null when the picker is closed without a choice. */
export async function pickPhoto(): Promise<MealPhoto | null> {
  try {
    const {didCancel, assets, errorCode} = await launchImageLibrary({
      mediaType: 'photo',
      maxWidth: LIMITS.uploadSidePx,
      maxHeight: LIMITS.uploadSidePx,
      quality: 0.9,
      includeBase64: true,
    });
    if (didCancel) return null;
    const {uri, base64 = ''} = assets?.[0] ?? {};
    if (!uri) throw new Error(`The picker gave no photo: ${errorCode}`);

    const file = toByteArray(base64);
    const image = await Images.loadFromFileAsync(uri).catch(() => {
      throw new UnreadablePhoto(file);
    });
    // iOS applies the orientation tag as it loads a file, and Android does not.
    return await shrinkImage(
      image,
      Platform.OS === 'android' ? uprightSteps(file) : undefined,
    );
  } finally {
    await sweepPhotoCopies();
  }
}
