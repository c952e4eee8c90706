import { defineConfig } from '@playwright/test';
import { CHROMIUM } from './dev/testing/browser.js';

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/builds.js',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: CHROMIUM,
    viewport: { width: 390, height: 844 },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
