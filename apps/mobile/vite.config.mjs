import path from 'node:path';
import babel from '@babel/core';
import tailwindcss from 'tailwindcss';
import {defineConfig} from 'vite';
import {VitePWA} from 'vite-plugin-pwa';
import palettes from './src/themes/palettes.json' with {type: 'json'};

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

// Only the built files are cached: never a photo or a reply of the API.
const installable = VitePWA({
  injectRegister: false,
  workbox: {
    globPatterns: ['**/*.{html,js,css,json,ttf}'],
    maximumFileSizeToCacheInBytes: 8_000_000,
    navigateFallbackAllowlist: [/^\/($|\?|app(\/|$))/],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
  },
  manifest: {
    name: 'Rifq · رِفق',
    short_name: 'Rifq رِفق',
    description: 'A calm tracker for meals, water, steps, mood and workouts',
    theme_color: palettes.light.colors.page,
    background_color: palettes.light.colors.page,
    icons: [
      {src: 'icon.png', sizes: '192x192', type: 'image/png'},
      {src: 'icon-large.png', sizes: '512x512', type: 'image/png'},
      {
        src: 'icon-maskable.png',
        sizes: '512x512',
        type: 'image/png',
        purpose: 'maskable',
      },
    ],
  },
});

export default defineConfig({
  root: path.join(here, 'web'),
  plugins: [worklets, installable],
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
