module.exports = {
  dependencies: {
    // Crash reports use Sentry's JavaScript alone: see src/lib/crashReports.ts.
    '@sentry/react-native': {platforms: {android: null, ios: null}},
  },
};
