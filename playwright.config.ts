import { defineConfig } from '@playwright/test';

import { getPorts } from './dev/environment';
import { getChromiumLaunchOptions } from './dev/stack/chromium';
import { DEFAULT_PORT_OFFSETS, readDevSettings } from './dev/stack/settings';
import { MINUTE_MS, SECOND_MS } from './domain/limits';

const { host, portOffset } = readDevSettings(DEFAULT_PORT_OFFSETS.test);

/** `npm test -- browser` starts the backend and the preview that these tests use. */
export default defineConfig({
  testDir: 'tests/browser',
  testMatch: '*.spec.ts',
  forbidOnly: Boolean(process.env.CI),
  // The Functions emulator runs one analysis at a time.
  workers: 1,
  timeout: 5 * MINUTE_MS,
  expect: { timeout: 30 * SECOND_MS },
  use: {
    baseURL: `http://${host}:${getPorts(portOffset).preview}`,
    launchOptions: getChromiumLaunchOptions(),
    screenshot: 'only-on-failure',
  },
});
