import { defineConfig } from '@playwright/test';

import { PHONE } from './e2e/browser/site';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e/browser',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: 2,
  retries: 0,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    ...PHONE,
    launchOptions: chromiumOptions(),
    actionTimeout: 10_000,
    // Each test downloads the app afresh, and compressing it every time is slow.
    extraHTTPHeaders: { 'Accept-Encoding': 'identity' },
    screenshot: 'only-on-failure',
    // A worker would hide requests from the tests that delay or drop them. Its own tests allow it.
    serviceWorkers: 'block',
  },
});
