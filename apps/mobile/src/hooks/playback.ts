import {
  beginWatching,
  isReplaying,
  isUnfinished,
  nextRound,
  nextUnplayed,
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
const LONGEST_BUFFERING_MS = 15_000;
const LONGEST_STANDSTILL_MS = 5000;

/** Saves progress, and with it the one dated record that a completed round earns. */
function createProgressSaver(
  {id: workoutId, durationSec}: Workout,
  start: Watching,
) {
  let saved = start;
  const isNewlyComplete = ({round, roundCompleted}: Watching) =>
    roundCompleted && (round !== saved.round || !saved.roundCompleted);
  return {
    isDue: (watching: Watching) =>
      isNewlyComplete(watching) ||
      watching.round !== saved.round ||
      watching.watchedSec - saved.watchedSec >= SAVE_EVERY_SEC,
    async save(watching: Watching) {
      const counts = watching.roundCompleted || isUnfinished(watching);
      if (watching === saved || !counts) return;
      const completes = isNewlyComplete(watching);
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
    beginWatching(workout, progressOf(workout.id), new Date()),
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

  // Until the user goes back on purpose, what this round has played is passed over.
  const skipsPlayed = useRef(true);

  function update(changed: Watching) {
    latest.current = changed;
    setWatching(changed);
  }

  function seekTo(second: number) {
    const target = Math.min(Math.max(0, second), workout.durationSec);
    reading.current = {positionSec: target, atMs: performance.now()};
    setPositionSec(target);
    video.current?.seek(target);
  }

  function playUnplayed(from: number) {
    const next = nextUnplayed(latest.current.spans, from, workout.durationSec);
    skipsPlayed.current = true;
    seekTo(next ?? workout.durationSec);
    setStatus(next === undefined ? 'ended' : 'playing');
  }

  function startAgain() {
    void saver.save(latest.current);
    update(nextRound(workout.id, latest.current));
    playUnplayed(0);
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
    update(withPlayed(latest.current, span, workout.durationSec, new Date()));
    if (saver.isDue(latest.current)) void saver.save(latest.current);
    if (skipsPlayed.current && isReplaying(latest.current.spans, second))
      playUnplayed(second);
  }

  // A request can hang without an error, and the system can pause the video without saying so.
  useEffect(() => {
    if (status !== 'playing') return;
    const timer = setTimeout(
      () => setStatus(buffering ? 'failed' : 'paused'),
      buffering ? LONGEST_BUFFERING_MS : LONGEST_STANDSTILL_MS,
    );
    return () => clearTimeout(timer);
  }, [status, buffering, positionSec]);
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
      if (seconds > 0) return;
      skipsPlayed.current = false;
      if (status === 'ended') setStatus('paused');
    },
    pause: () => setStatus('paused'),
    play: () => {
      if (status === 'failed') setBuffering(true);
      if (status !== 'ended') setStatus('playing');
      else if (watching.roundCompleted) startAgain();
      else playUnplayed(0);
    },
    startAgain,
  };
}

export type Playback = ReturnType<typeof usePlayback>;
