import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildArtifacts.ts',
  fullyParallel: true,
  // Each worker runs a browser and a server with 16 PostgreSQL connections at most.
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 180_000,
  expect: {timeout: 30_000},
  use: {actionTimeout: 30_000, launchOptions: getLaunchOptions()},
});
