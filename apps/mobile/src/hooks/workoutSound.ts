import {useEffect, useState} from 'react';
import {storedValue} from '#/lib/storage';
import {findVoice, type Voice} from '#/lib/voice';
import {reportFailedSave} from '#/session/failedSave';
import {useLocale} from './language';

const storedMute = storedValue<boolean>('workoutsMuted');

/** Remembered on this phone. Until that has been read, nothing sounds. */
export function useMute() {
  const [muted, setMuted] = useState(true);
  useEffect(() => {
    storedMute.read().then(
      stored => setMuted(stored === true),
      () => setMuted(false),
    );
  }, []);

  function toggle() {
    setMuted(!muted);
    storedMute.write(!muted).catch(reportFailedSave);
  }
  return {muted, toggle};
}

/** Says `words` when they appear or change, and falls silent when they go. */
export function useSpoken(words: string | undefined): void {
  const locale = useLocale();
  const [voice, setVoice] = useState<Voice>();
  useEffect(() => void findVoice(locale).then(setVoice), [locale]);
  useEffect(() => {
    if (!words || !voice) return;
    voice.say(words);
    return voice.stop;
  }, [words, voice]);
}
