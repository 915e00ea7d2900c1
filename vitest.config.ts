import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {alias: {'#': `${import.meta.dirname}/apps/mobile/src`}},
  test: {
    include: ['{packages,apps}/*/test/**/*.test.ts', 'tools/**/*.test.ts'],
    setupFiles: ['packages/core/test/seed.ts'],
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
