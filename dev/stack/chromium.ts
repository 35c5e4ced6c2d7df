import type { LaunchOptions } from '@playwright/test';
import which from 'which';

import { LOOPBACK_HOST } from '../environment';

const CHROMIUM_COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const executablePath = (configuredPath ? [configuredPath] : CHROMIUM_COMMANDS)
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      configuredPath
        ? `CHROMIUM_PATH (${configuredPath}) is not an executable file.`
        : 'chromium was not found on PATH. Install Chromium or Chrome, or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

/** Options for the installed browser, with every host but loopback unresolvable. */
export function getChromiumLaunchOptions(extraArgs: string[] = []): LaunchOptions {
  return {
    executablePath: findChromium(),
    args: [
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK_HOST}`,
      '--disable-quic',
      ...extraArgs,
    ],
  };
}
