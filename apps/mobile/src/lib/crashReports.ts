import {captureException, init, type ErrorEvent} from '@sentry/react-native';
import {Platform} from 'react-native';
import {version} from '../../package.json';

let started = false;

/** Keeps the kind of error and where it happened. Even its message is left out, since it can quote an entry. */
function withoutPersonalData(event: ErrorEvent): ErrorEvent {
  const {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
  } = event;
  const values = event.exception?.values?.map(({type, stacktrace}) => ({
    type,
    stacktrace: {
      frames: stacktrace?.frames?.map(frame => ({
        filename: frame.filename,
        function: frame.function,
        lineno: frame.lineno,
        colno: frame.colno,
      })),
    },
  }));
  return {
    type,
    event_id,
    timestamp,
    platform,
    level,
    release,
    environment,
    sdk,
    exception: {values},
    contexts: {os: {name: Platform.OS, version: String(Platform.Version)}},
  };
}

export function startCrashReports(dsn: string | undefined): void {
  if (!dsn) return;
  init({
    dsn,
    release: `rifq@${version}`,
    // The native half would store unsent reports, and would not pass its own through `beforeSend`.
    enableNative: false,
    enableAutoSessionTracking: false,
    sendClientReports: false,
    maxBreadcrumbs: 0,
    beforeSend: withoutPersonalData,
  });
  started = true;
}

export function reportCrash(error: unknown): void {
  if (started) captureException(error);
}
