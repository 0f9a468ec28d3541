import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,test,dev}/**/*.test.ts'],
    globalSetup: './test/globalSetup.ts',
    // Child processes run TypeScript source too.
    env: { NODE_OPTIONS: '--import tsx' },
    // Each file has its own database, so files can share a worker's loaded modules.
    isolate: false,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
