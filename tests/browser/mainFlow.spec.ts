import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from '@playwright/test';

import { getPorts } from '@/dev/environment';
import { getChromiumLaunchOptions } from '@/dev/stack/chromium';
import { takeSignInCode } from '@/dev/stack/inboxClient';

import { LONG_ANSWER_KEYWORDS, LONG_ANSWER_PATH } from '../fixtures/media';

const ports = getPorts(Number(process.env.PORT_OFFSET));
const captureDirectory = path.resolve('build/capture');
const cameraPath = path.join(captureDirectory, 'camera.y4m');
const microphonePath = path.join(captureDirectory, 'microphone.wav');

test.use({
  viewport: { width: 390, height: 844 },
  launchOptions: getChromiumLaunchOptions([
    '--use-fake-ui-for-media-stream',
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${cameraPath}`,
    `--use-file-for-fake-audio-capture=${microphonePath}%noloop`,
  ]),
});

test.beforeAll(() => {
  mkdirSync(captureDirectory, { recursive: true });
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-i',
    LONG_ANSWER_PATH,
    cameraPath,
    '-ar',
    '48000',
    microphonePath,
  ]);
});

test.afterAll(() => rmSync(captureDirectory, { recursive: true }));

test('a new user goes from the emailed code to feedback on a 45-second spoken answer', async ({
  page,
}) => {
  const email = `${randomUUID()}@rehearsa.test`;
  const clickButton = name => page.getByRole('button', { name, exact: true }).click();

  await page.goto('/');
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await clickButton('Email me a code');
  await page.getByRole('textbox', { name: 'Code' }).fill(await takeSignInCode(ports, email));
  await page.getByRole('textbox', { name: 'Display name' }).fill('Noor Haddad');
  await clickButton('Start practising');

  await clickButton(/Tell me about yourself/);
  await clickButton('Start');
  await clickButton('Skip and record now');
  await expect(page.getByText('Recording', { exact: true })).toBeVisible();
  await page.waitForTimeout(45_000);
  await clickButton('Stop');
  await clickButton('Get feedback');

  const transcript = page.getByTestId('transcript');
  await expect(transcript).toBeVisible({ timeout: 180_000 });
  for (const keyword of LONG_ANSWER_KEYWORDS) {
    await expect(transcript).toContainText(keyword, { ignoreCase: true });
  }
});
