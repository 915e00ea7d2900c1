import {createRequire} from 'node:module';
// Loaded as a module first: `require` alone cannot resolve core's sources.
import '@wellness/core';

// The app is a CommonJS package, whose names Node cannot import directly.
const require = createRequire(import.meta.url);

export const {createFormats} = require('../../apps/mobile/src/i18n/formats.ts');
export const {
  createTranslator,
} = require('../../apps/mobile/src/i18n/translator.ts');
