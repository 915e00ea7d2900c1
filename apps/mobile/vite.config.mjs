import path from 'node:path';
import babel from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';

const here = import.meta.dirname;
const extensions = [
  '.web.tsx',
  '.web.ts',
  '.web.mjs',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];

// Reanimated finds an animated style's inputs through the closure that this Babel plugin records.
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: /(apps\/mobile\/src|react-native-(gesture-handler|reanimated|worklets))\/.*\.[jt]sx?$/,
      code: /worklet|useAnimated|useDerivedValue|Gesture/,
    },
    async handler(source, filename) {
      const {code} = await babel.transformAsync(source, {
        filename,
        babelrc: false,
        configFile: false,
        parserOpts: {plugins: ['jsx', 'typescript']},
        plugins: [
          [
            'react-native-worklets/plugin',
            {omitNativeOnlyData: true, disableSourceMaps: true},
          ],
        ],
      });
      return {code, map: null};
    },
  },
};

export default defineConfig({
  root: path.join(here, 'web'),
  plugins: [worklets],
  define: {
    __DEV__: 'false',
    global: 'globalThis',
  },
  resolve: {
    extensions,
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: '#', replacement: path.join(here, 'src')},
    ],
  },
  oxc: {jsx: {runtime: 'automatic', importSource: 'nativewind'}},
  css: {
    postcss: {plugins: [tailwindcss(path.join(here, 'tailwind.config.js'))]},
  },
  build: {
    outDir: process.env.WEB_DIR ?? path.join(here, '../../dist/web'),
    emptyOutDir: true,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {bundlerTimings: false},
      onLog: (level, log, next) =>
        log.code === 'MODULE_LEVEL_DIRECTIVE' || next(level, log),
    },
  },
});
