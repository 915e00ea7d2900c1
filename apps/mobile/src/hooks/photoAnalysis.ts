import {LIMITS, type AnalysisReply} from '@wellness/core';
import {useEffect, useRef, useState} from 'react';
import {failureCode} from '#/api/failure';
import {pauseAskedMs, uploadForAnalysis} from '#/api/meals';
import type {MealPhoto} from '#/lib/photo/contract';
import {confirmConsent, hasConsent, refreshAccount} from '#/session/consent';
import {store} from '#/state/store';

/** It has neither a reply nor a failure while the answer is awaited. */
interface Outcome {
  reply?: NonNullable<AnalysisReply>;
  /** `no_food`, `timeout`, `offline` or the server's error code. */
  failure?: string;
  pauseMs?: number | null;
}

const NO_CONSENT = {failure: 'consent_required'};
/** A photo is not sent again with less than this left for reading it. */
const LEAST_READING_MS = 2000;

async function upload(photo: MealPhoto, signal: AbortSignal): Promise<Outcome> {
  try {
    if (!(await confirmConsent(signal))) return NO_CONSENT;
    const {locale} = store.getState().language;
    const reply = await uploadForAnalysis(photo.jpeg, locale, signal);
    return reply ? {reply} : {failure: 'no_food'};
  } catch (error) {
    const failure = failureCode(error);
    // The account tells why: withdrawn on another phone, or a new disclosure.
    if (failure === NO_CONSENT.failure) await refreshAccount();
    return {failure, pauseMs: pauseAskedMs(error)};
  }
}

/** Reports whichever comes first: the reply, the time limit or the end of consent. Returns the way to cancel. */
function startAnalysis(photo: MealPhoto, report: (outcome: Outcome) => void) {
  const request = new AbortController();
  const lastTryAt = Date.now() + LIMITS.analysisTimeoutMs - LEAST_READING_MS;
  // Android reports a request's own timeout as a lost connection.
  const timers = [
    setTimeout(() => settle({failure: 'timeout'}), LIMITS.analysisTimeoutMs),
  ];
  const stopWatching = store.subscribe(() => {
    if (!hasConsent()) settle(NO_CONSENT);
  });
  function cancel() {
    timers.forEach(clearTimeout);
    stopWatching();
    request.abort();
  }
  function settle(outcome: Outcome) {
    if (request.signal.aborted) return;
    const {pauseMs} = outcome;
    if (pauseMs && Date.now() + pauseMs <= lastTryAt) {
      timers.push(setTimeout(send, pauseMs));
      return;
    }
    cancel();
    report(outcome);
  }
  function send() {
    void upload(photo, request.signal).then(settle);
  }
  send();
  return cancel;
}

/** The only holder of a photo, which is gone when the screen that calls this closes. */
export function usePhotoAnalysis() {
  const [analysis, setAnalysis] = useState<Outcome & {photo: MealPhoto}>();
  const cancel = useRef(() => {});
  useEffect(() => () => cancel.current(), []);
  return {
    analysis,
    analyse: (photo: MealPhoto) => {
      cancel.current();
      setAnalysis({photo});
      cancel.current = startAnalysis(photo, outcome =>
        setAnalysis({photo, ...outcome}),
      );
    },
    discard: () => {
      cancel.current();
      setAnalysis(undefined);
    },
  };
}
