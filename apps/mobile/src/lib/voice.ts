import Speech from '@mhpdev/react-native-speech';
import type {Locale} from '@wellness/core';
import {Platform} from 'react-native';

export interface Voice {
  say: (words: string) => void;
  stop: () => void;
}

// The library does not say which voices need a network, but Android's are named for it.
// iOS lists its joke voices among the rest.
const UNSUITABLE = /network|\.speech\.synthesis\.|\.eloquence\./i;

// The library's default of 0.5 is the usual speed on iOS, but half of it on Android.
const USUAL_RATE = Platform.OS === 'android' ? 1 : 0.5;

// The tones and the screen say the same, so a voice that fails is only missed.
const ignore = () => {};

/** A voice on the device for the language, if it has one. */
export async function findVoice(locale: Locale): Promise<Voice | undefined> {
  const voices = (
    await Speech.getAvailableVoices(locale).catch(() => [])
  ).filter(({identifier}) => !UNSUITABLE.test(identifier));
  const voice = voices.find(({quality}) => quality === 'Enhanced') ?? voices[0];
  // No ducking: on iOS it ends by closing the audio session that the video is using.
  return (
    voice && {
      say: words =>
        void Speech.speak(words, {
          voice: voice.identifier,
          language: voice.language,
          rate: USUAL_RATE,
        }).catch(ignore),
      stop: () => void Speech.stop().catch(ignore),
    }
  );
}
