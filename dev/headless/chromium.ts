import type { LaunchOptions } from '@playwright/test';
import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Finds the system's Chromium through `CHROMIUM_PATH`, or else on `PATH`. */
export function getChromiumLaunchOptions(): LaunchOptions {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error(`CHROMIUM_PATH is unset and PATH has none of ${EXECUTABLE_NAMES.join(', ')}`);
  }
  return { executablePath, args: ['--disable-gpu'] };
}
