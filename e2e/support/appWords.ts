import {createRequire} from 'node:module';

// The app is a CommonJS package, whose names Node cannot import directly.
const require = createRequire(import.meta.url);

export const {createFormats} = require('../../apps/mobile/src/i18n/formats.ts');
export const {
  createTranslator,
} = require('../../apps/mobile/src/i18n/translator.ts');
