import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {include: ['apps/server/test/model/*.model.ts'], testTimeout: 120_000},
});
