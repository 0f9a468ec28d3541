import { defineConfig } from '@playwright/test';
import which from 'which';

const executablePath =
  process.env.CHROMIUM_PATH ??
  which.sync('chromium', { nothrow: true }) ??
  which.sync('chromium-browser');

export default defineConfig({
  timeout: 120_000,
  expect: { timeout: 20_000 },
  workers: 2,
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'fr-CA',
    // Not the test department's zone, so that any use of the device's zone shows.
    timezoneId: 'America/Vancouver',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    { name: 'faults', testDir: 'e2e/faults', testMatch: '*.faults.ts' },
  ],
});
