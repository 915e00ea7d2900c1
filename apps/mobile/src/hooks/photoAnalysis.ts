import {LIMITS, type ReceivedEstimate} from '@wellness/core';
import {useEffect, useRef, useState} from 'react';
import {failureCode} from '#/api/failure';
import {uploadForAnalysis} from '#/api/meals';
import type {MealPhoto} from '#/lib/photo/contract';
import {syncNow} from '#/session/syncing';
import {consentState} from '#/state/account';
import {store} from '#/state/store';

/** It has neither field while the answer is awaited. */
interface Outcome {
  estimate?: ReceivedEstimate;
  /** `no_food`, `timeout`, `offline` or the server's error code. */
  failure?: string;
}

const NO_CONSENT = {failure: 'consent_required'};
const hasConsent = () => consentState(store.getState()) === 'granted';

async function upload(photo: MealPhoto, signal: AbortSignal): Promise<Outcome> {
  if (!hasConsent()) return NO_CONSENT;
  try {
    const {locale} = store.getState().language;
    const estimate = await uploadForAnalysis(photo.jpeg, locale, signal);
    return estimate ? {estimate} : {failure: 'no_food'};
  } catch (error) {
    const failure = failureCode(error);
    // The account tells why: withdrawn on another phone, or a new disclosure.
    if (failure === NO_CONSENT.failure) await syncNow();
    return {failure};
  }
}

/** Reports whichever comes first: the reply, the time limit or the end of consent. Returns the way to cancel. */
function startAnalysis(photo: MealPhoto, report: (outcome: Outcome) => void) {
  const request = new AbortController();
  // Android reports a request's own timeout as a lost connection.
  const timer = setTimeout(
    () => settle({failure: 'timeout'}),
    LIMITS.analysisTimeoutMs,
  );
  const stopWatching = store.subscribe(() => {
    if (!hasConsent()) settle(NO_CONSENT);
  });
  function cancel() {
    clearTimeout(timer);
    stopWatching();
    request.abort();
  }
  function settle(outcome: Outcome) {
    if (request.signal.aborted) return;
    cancel();
    report(outcome);
  }
  void upload(photo, request.signal).then(settle);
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
