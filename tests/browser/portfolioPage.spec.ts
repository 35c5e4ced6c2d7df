import { randomUUID } from 'node:crypto';

import AxeBuilder from '@axe-core/playwright';
import { expect, test } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

import { DEV_PROJECT_ID, getFunctionUrl, getPorts } from '@/dev/environment';
import { DEFAULT_PORT_OFFSETS, getDevS3Connection, readDevSettings } from '@/dev/stack/settings';
import { MAX_DISPLAY_NAME_LENGTH, MAX_PORTFOLIO_INTRO_LENGTH } from '@/domain/limits';
import { getPosterKey, getVideoKey } from '@/domain/mediaKeys';
import { createS3ObjectStore } from '@/functions/objectStore/s3ObjectStore';
import { setPortfolioItems } from '@/functions/portfolios/items';
import { createShare, revokeShare } from '@/functions/portfolios/shares';

import { getStillPath, SHORT_ANSWER_PATH } from '../fixtures/media';
import { buildAttempt, buildUser, SCORED } from '../support/backend/documents';

const { host, portOffset } = readDevSettings(DEFAULT_PORT_OFFSETS.test);
const ports = getPorts(portOffset);
const connection = getDevS3Connection(host, ports.objectStore);
const objectStore = createS3ObjectStore({ connection, clock: Date });
const settings = { portfolioBaseUrl: getFunctionUrl(host, ports, 'portfolio') };

let app;
let owner;
let shareUrl;

async function seedScoredAttempt(questionId) {
  const { firestore, userId } = owner;
  const id = randomUUID();
  const { signal } = new AbortController();
  await firestore.doc(`attempts/${id}`).set(buildAttempt(userId, id, { ...SCORED, questionId }));
  await objectStore.uploadFromFile(getVideoKey(userId, id), SHORT_ANSWER_PATH, 'video/mp4', signal);
  await objectStore.uploadFromFile(
    getPosterKey(userId, id),
    getStillPath('lens'),
    'image/jpeg',
    signal,
  );
  return id;
}

test.beforeAll(() => {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('This test needs the emulators. Run it with `npm test -- browser`.');
  }
  app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
});
test.afterAll(() => deleteApp(app));

test.beforeEach(async () => {
  const userId = randomUUID();
  const firestore = getFirestore(app);
  owner = { firestore, settings, clock: Date, userId };
  await firestore.doc(`users/${userId}`).set(buildUser(userId, { targetRole: 'Data analyst' }));
  await firestore.doc(`portfolios/${userId}`).set({ userId, title: 'My answers', intro: 'Hello.' });
  const attemptIds = await Promise.all(
    ['tell-me-about-yourself', 'team-challenge'].map(seedScoredAttempt),
  );
  await setPortfolioItems(owner, { attemptIds });
  shareUrl = (await createShare(owner)).url;
});

test('acceptance check 10: both videos play, and a revoked link is no longer available', async ({
  page,
}) => {
  await page.goto(shareUrl);
  await expect(page.locator('video')).toHaveCount(2);
  for (const video of await page.locator('video').all()) {
    await video.evaluate(element => element.play());
    await expect.poll(() => video.evaluate(element => element.currentTime)).toBeGreaterThan(0.5);
    expect(await video.evaluate(element => element.videoWidth)).toBeGreaterThan(0);
    expect(
      await video.evaluate(element => element.getVideoPlaybackQuality().totalVideoFrames),
    ).toBeGreaterThan(1);
  }

  await revokeShare(owner);
  await page.reload();

  await expect(page.getByRole('heading')).toHaveText('This portfolio is no longer available.');
  await expect(page.locator('video')).toHaveCount(0);
});

test('a page left open starts no video after the link is revoked', async ({ page }) => {
  await page.goto(shareUrl);
  await revokeShare(owner);
  const video = page.locator('video').first();
  await expect(video.evaluate(element => element.play())).rejects.toThrow('NotSupportedError');
});

test('the page loads its posters but no video', async ({ page }) => {
  const loadedFileNames = [];
  page.on('response', response => {
    if (response.ok() && response.url().startsWith(connection.bucketUrl)) {
      loadedFileNames.push(new URL(response.url()).pathname.split('/').at(-1));
    }
  });
  await page.goto(shareUrl, { waitUntil: 'networkidle' });
  expect(loadedFileNames).toEqual(['poster.jpg', 'poster.jpg']);
});

test('the page is sent with headers that keep it private', async ({ request }) => {
  const headers = (await request.get(shareUrl)).headers();
  expect(headers).toMatchObject({
    'cache-control': 'no-store',
    'referrer-policy': 'no-referrer',
    'x-robots-tag': expect.stringContaining('noindex'),
    'content-security-policy': expect.stringContaining("default-src 'none'"),
  });
  expect(headers['content-security-policy']).not.toMatch(/script-src|unsafe|\*/);
});

test('the Content-Security-Policy admits the style sheet', async ({ page }) => {
  await page.goto(shareUrl);
  await expect(page.getByRole('main')).toHaveCSS('display', 'grid');
});

test('a link preview has a title and an image', async ({ page, request }) => {
  await page.goto(shareUrl);
  const readTag = name => page.locator(`meta[property="og:${name}"]`).getAttribute('content');
  expect(await readTag('title')).toBe('Alice Adams – My answers');
  const image = await request.get(await readTag('image'));
  expect(image.headers()['content-type']).toBe('image/jpeg');
});

test('long text and markup stay text, within a 320-pixel screen', async ({ page }) => {
  const { firestore, userId } = owner;
  const displayName = '</h1><img src=x>'.padEnd(MAX_DISPLAY_NAME_LENGTH, 'W');
  const intro = '"><script>alert(1)</script>'.padEnd(MAX_PORTFOLIO_INTRO_LENGTH, 'W');
  await firestore.doc(`users/${userId}`).update({ displayName });
  await firestore.doc(`portfolios/${userId}`).update({ intro });

  await page.setViewportSize({ width: 320, height: 640 });
  await page.goto(shareUrl);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText(displayName);
  await expect(page.getByText(intro)).toBeVisible();
  await expect(page.locator('html')).toHaveJSProperty('scrollWidth', 320);
});

for (const colorScheme of ['light', 'dark']) {
  for (const [pageName, getUrl] of Object.entries({
    portfolio: () => shareUrl,
    unavailable: () => `${settings.portfolioBaseUrl}/revoked`,
    privacy: () => getFunctionUrl(host, ports, 'privacy'),
  })) {
    test(`the ${pageName} page has no axe violations in ${colorScheme} mode`, async ({ page }) => {
      await page.emulateMedia({ colorScheme });
      await page.goto(getUrl());
      const { violations } = await new AxeBuilder({ page }).analyze();
      expect(violations).toEqual([]);
    });
  }
}
