import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: ['*.spec.ts', 'scenes/*.ts'],
  outputDir: 'e2e/.output',
  globalSetup: './e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: '100%',
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'tests', grepInvert: /@screenshot/ },
    { name: 'screenshots', grep: /@screenshot/, use: { deviceScaleFactor: 2 } },
  ],
});
