const path = require('node:path');

const lucide = path.dirname(require.resolve('lucide-react-native'));
const untranspiled = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@formatjs',
  '@notifee',
  '@reduxjs',
  '@sentry/react-native',
  'immer',
  'nativewind',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/__tests__/**/*.test.{ts,tsx}'],
  testTimeout: 120_000,
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/jest.setup.js'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/__tests__/support/noStyles.js',
    '^lucide-react-native/icons/(.*)$': path.join(lucide, 'icons/$1.js'),
  },
  transformIgnorePatterns: [`node_modules/(?!(${untranspiled.join('|')})/)`],
};
