import {
  beginWatching,
  firstUnplayedSecond,
  playedBetween,
  withPlayed,
  type PlayheadReading,
  type Watching,
  type Workout,
} from '@wellness/core';
import {useEffect, useRef, useState} from 'react';
import {AppState} from 'react-native';
import type {ReactVideoProps, VideoRef} from 'react-native-video';
import {v4 as uuid} from 'uuid';
import {save} from './diary';
import {currentDay} from './today';
import {useProgramme} from './workouts';

const SAVE_EVERY_SEC = 5;

/** Saves progress, and with it the one dated record that a completed round earns. */
function createProgressSaver(
  {id: workoutId, durationSec}: Workout,
  start: Watching,
) {
  let saved = start;
  return {
    isDue: (watching: Watching) =>
      watching.roundCompleted !== saved.roundCompleted ||
      watching.watchedSec - saved.watchedSec >= SAVE_EVERY_SEC,
    async save(watching: Watching) {
      if (watching === saved) return;
      const completes = watching.roundCompleted && !saved.roundCompleted;
      const completion = {
        kind: 'workoutCompletion',
        record: {id: uuid(), workoutId, durationSec, date: currentDay()},
      } as const;
      saved = watching;
      const stored = await save(
        {kind: 'workoutProgress', record: watching},
        ...(completes ? [completion] : []),
      );
      if (completes && !stored) saved = {...watching, roundCompleted: false};
    },
  };
}

export function usePlayback(workout: Workout) {
  const {progressOf} = useProgramme();
  const [watching, setWatching] = useState(() =>
    beginWatching(workout.id, progressOf(workout.id)),
  );
  const [saver] = useState(() => createProgressSaver(workout, watching));
  const [status, setStatus] = useState<
    'playing' | 'paused' | 'ended' | 'failed'
  >('playing');
  const [buffering, setBuffering] = useState(true);
  const [positionSec, setPositionSec] = useState(watching.positionSec);
  const video = useRef<VideoRef>(null);
  const latest = useRef(watching);
  const reading = useRef<PlayheadReading>({positionSec, atMs: 0});

  function seekTo(second: number) {
    const target = Math.min(Math.max(0, second), workout.durationSec);
    reading.current = {positionSec: target, atMs: performance.now()};
    setPositionSec(target);
    video.current?.seek(target);
  }

  function notePlayhead(second: number) {
    const now = {positionSec: second, atMs: performance.now()};
    const span = playedBetween(reading.current, now);
    // Android reports progress while paused too. The next reading after a pause covers any sliver.
    if (status !== 'playing') return;
    reading.current = now;
    setPositionSec(second);
    if (!span) return;
    setBuffering(false);
    latest.current = withPlayed(
      latest.current,
      span,
      workout.durationSec,
      new Date(),
    );
    setWatching(latest.current);
    if (saver.isDue(latest.current)) void saver.save(latest.current);
  }

  useEffect(() => () => void saver.save(latest.current), [saver, status]);
  useEffect(() => {
    const listening = AppState.addEventListener('change', state => {
      if (state !== 'active')
        setStatus(current => (current === 'playing' ? 'paused' : current));
    });
    return () => listening.remove();
  }, []);

  const videoProps = {
    paused: status !== 'playing',
    onLoad: () => seekTo(reading.current.positionSec),
    onProgress: ({currentTime}) => notePlayhead(currentTime),
    onBuffer: ({isBuffering}) => setBuffering(isBuffering),
    onEnd: () => setStatus('ended'),
    onError: () => setStatus('failed'),
  } satisfies ReactVideoProps;

  return {
    video,
    videoProps,
    status,
    buffering,
    positionSec,
    watching,
    seekBy: (seconds: number) => {
      seekTo(positionSec + seconds);
      if (status === 'ended' && seconds < 0) setStatus('paused');
    },
    pause: () => setStatus('paused'),
    play: () => {
      if (status === 'ended')
        seekTo(
          watching.roundCompleted ? 0 : firstUnplayedSecond(watching.spans),
        );
      setStatus('playing');
    },
  };
}

export type Playback = ReturnType<typeof usePlayback>;
