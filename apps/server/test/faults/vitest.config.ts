import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['apps/server/test/faults/*.fault.ts'],
    maxWorkers: 2,
    testTimeout: 600_000,
    hookTimeout: 120_000,
  },
});
