const path = require('node:path');
const {getDefaultConfig, mergeConfig} = require('@react-native/metro-config');
const {withNativeWind} = require('nativewind/metro');
const buildSettings = require('./buildSettings');

const config = mergeConfig(getDefaultConfig(__dirname), {
  watchFolders: ['../../node_modules', '../../packages'].map(folder =>
    path.resolve(__dirname, folder),
  ),
  // Otherwise a cached file would keep the last build's server address.
  cacheVersion: buildSettings.map(name => process.env[name]).join(),
});

module.exports = withNativeWind(config, {
  input: './global.css',
  inlineRem: 16,
  disableTypeScriptGeneration: true,
});
