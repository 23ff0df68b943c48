import { defineConfig } from '@playwright/test';

import { PREVIEW_ORIGIN } from './dev/addresses';
import { getChromiumLaunchOptions } from './dev/headless/chromium';

const STEP_TIMEOUT_MS = process.env.CI ? 40_000 : 15_000;

const SCREEN_SIZES = {
  phone: { width: 390, height: 844 },
  small: { width: 360, height: 640 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
};

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/buildPreviewBundle.ts',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: STEP_TIMEOUT_MS },
  use: {
    baseURL: PREVIEW_ORIGIN,
    actionTimeout: STEP_TIMEOUT_MS,
    launchOptions: getChromiumLaunchOptions(),
    viewport: SCREEN_SIZES.phone,
    hasTouch: true,
    isMobile: true,
  },
  projects: [
    { name: 'app', testIgnore: ['interop/**', 'screenshots/**'] },
    { name: 'interop', testDir: 'e2e/interop', timeout: 600_000 },
    ...Object.entries(SCREEN_SIZES).map(([name, viewport]) => ({
      name: `screenshots-${name}`,
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: { viewport },
    })),
  ],
  webServer: {
    command: 'npm run dev',
    url: PREVIEW_ORIGIN,
    reuseExistingServer: !process.env.CI,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    timeout: 300_000,
  },
});
