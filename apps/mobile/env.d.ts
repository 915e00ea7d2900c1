declare module '*.css';

declare const process: {
  env: {RIFQ_SERVER_URL?: string; RIFQ_SENTRY_DSN?: string};
};
