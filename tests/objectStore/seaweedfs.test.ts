import { MEDIA_URL_LIFETIME_MS, MINUTE_MS } from '@/domain/limits';
import { createS3ObjectStore } from '@/functions/objectStore/s3ObjectStore';

import { declareObjectStoreContract, putText } from './contract';
import { startSeaweedfs } from './seaweedfsServer';

const STORED_KEY = 'users/alice/video.mp4';
const UPLOAD_KEY = 'users/alice/upload';

let server;

beforeAll(async () => {
  server = await startSeaweedfs();
  await putText(createStore(), STORED_KEY, 'private');
});

afterAll(() => server?.stop());

function createStore({ signatureAgeMs = 0, ...connectionChanges } = {}) {
  return createS3ObjectStore({
    connection: { ...server.connection, ...connectionChanges },
    clock: { now: () => Date.now() - signatureAgeMs },
  });
}

async function getStatus(url, init = {}) {
  return (await fetch(url, init)).status;
}

describe('the ObjectStore contract against SeaweedFS', () => {
  declareObjectStoreContract(createStore);
});

describe('a download URL', () => {
  test('is refused without its signature', async () => {
    const url = await createStore().createDownloadUrl(STORED_KEY);

    expect(await getStatus(url.split('?')[0])).toBe(403);
  });

  test('is refused for another key', async () => {
    const url = await createStore().createDownloadUrl('users/bob/video.mp4');

    expect(await getStatus(url.replace('bob', 'alice'))).toBe(403);
  });

  test('is refused for another method', async () => {
    const url = await createStore().createDownloadUrl(STORED_KEY);

    expect(await getStatus(url, { method: 'DELETE' })).toBe(403);
  });

  test.each([
    ['works a minute before it expires', -MINUTE_MS, 200],
    ['is refused a minute after it expires', MINUTE_MS, 403],
  ])('%s', async (_, timeSinceExpiryMs, expectedStatus) => {
    const store = createStore({ signatureAgeMs: MEDIA_URL_LIFETIME_MS + timeSinceExpiryMs });

    expect(await getStatus(await store.createDownloadUrl(STORED_KEY))).toBe(expectedStatus);
  });
});

describe('an upload URL for five bytes of video/mp4', () => {
  test.each([
    ['a longer body', { body: '123456' }],
    ['a shorter body', { body: '1234' }],
    ['another content type', { headers: { 'Content-Type': 'text/html' } }],
    ['an expired signature', { signatureAgeMs: MEDIA_URL_LIFETIME_MS + MINUTE_MS }],
  ])('is refused with %s', async (_, { signatureAgeMs, ...requestChanges }) => {
    const store = createStore({ signatureAgeMs });
    const { url, headers } = await store.createUploadTarget(UPLOAD_KEY, 'video/mp4', 5);

    const status = await getStatus(url, {
      method: 'PUT',
      headers,
      body: '12345',
      ...requestChanges,
    });

    expect(status).toBe(403);
    expect(await createStore().getObjectSize(UPLOAD_KEY)).toBeNull();
  });
});

test('a wrong secret key is reported with the S3 error code', async () => {
  const store = createStore({ secretAccessKey: 'wrong' });

  await expect(store.listKeys('users/')).rejects.toThrow('403 (SignatureDoesNotMatch)');
});
