import type * as Native from './voice';

export type {Voice} from './voice';

/** A browser's list is empty until it has loaded, and stays so where there is no voice. */
async function loadedVoices() {
  if (speechSynthesis.getVoices().length === 0) {
    await new Promise(resolve =>
      speechSynthesis.addEventListener('voiceschanged', resolve, {once: true}),
    );
  }
  return speechSynthesis.getVoices();
}

export const findVoice: typeof Native.findVoice = async locale => {
  const voice = (await loadedVoices().catch(() => [])).find(
    ({lang, localService}) => localService && lang.startsWith(locale),
  );
  return (
    voice && {
      say: words =>
        speechSynthesis.speak(
          Object.assign(new SpeechSynthesisUtterance(words), {
            voice,
            lang: voice.lang,
          }),
        ),
      stop: () => speechSynthesis.cancel(),
    }
  );
};
