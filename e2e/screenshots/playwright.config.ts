import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config.mjs';

export default defineConfig({
  ...baseConfig,
  timeout: 900_000,
  fullyParallel: true,
  outputDir: '../../test-results',
  // Playwright cannot intercept the requests of a page that a service worker controls.
  use: { ...baseConfig.use, serviceWorkers: 'block' },
  projects: [{ name: 'screenshots', testMatch: 'capture.ts' }],
});
