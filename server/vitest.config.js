import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    // Child processes run TypeScript source too.
    env: { NODE_OPTIONS: '--import tsx' },
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
