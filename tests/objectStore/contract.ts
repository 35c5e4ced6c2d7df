import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTemporaryDirectory } from '@/dev/stack/lifecycle';
import { MEGABYTE } from '@/domain/limits';
import type { ObjectStore } from '@/functions/dependencies';

const S3_PAGE_SIZE = 1000;

/** Uploads `text` as a client does. */
export async function putText(store: ObjectStore, key: string, text: string) {
  const { url, headers } = await store.createUploadTarget(key, 'video/mp4', text.length);
  const response = await fetch(url, { method: 'PUT', headers, body: text });
  expect(response.status).toBe(200);
}

/** Declares the tests that `ObjectStore` must pass against any S3 server. */
export function declareObjectStoreContract(getStore: () => ObjectStore) {
  const { signal } = new AbortController();
  let store;
  let directory;
  let prefix;
  let key;

  beforeEach(async () => {
    store = getStore();
    directory = await createTemporaryDirectory();
    prefix = `users/${randomUUID()}/`;
    key = `${prefix}video.mp4`;
  });

  afterEach(() => directory.stop());

  async function fetchObject(headers = {}) {
    return fetch(await store.createDownloadUrl(key), { headers });
  }

  test('serves the bytes and the type that a client uploaded', async () => {
    await putText(store, key, 'recording');

    const response = await fetchObject();

    expect(await response.text()).toBe('recording');
    expect(response.headers.get('Content-Type')).toBe('video/mp4');
  });

  test('replaces an object that is uploaded again', async () => {
    await putText(store, key, 'first recording');
    await putText(store, key, 'second');

    expect(await (await fetchObject()).text()).toBe('second');
  });

  test.each([
    ['bytes=0-1', '01'],
    ['bytes=7-', '789'],
    ['bytes=-2', '89'],
  ])('serves the range %s', async (range, expectedText) => {
    await putText(store, key, '0123456789');

    const response = await fetchObject({ Range: range });

    expect([response.status, await response.text()]).toEqual([206, expectedText]);
  });

  test('refuses a range past the end', async () => {
    await putText(store, key, '0123456789');

    expect((await fetchObject({ Range: 'bytes=50-' })).status).toBe(416);
  });

  test('responds with 404 to the URL of a missing key', async () => {
    expect((await fetchObject()).status).toBe(404);
  });

  test('reports the size of an object', async () => {
    await putText(store, key, 'a'.repeat(5000));

    expect(await store.getObjectSize(key)).toBe(5000);
  });

  test('reports no size for a missing key', async () => {
    expect(await store.getObjectSize(key)).toBeNull();
  });

  test('transfers a file in both directions unchanged', async () => {
    const content = randomBytes(9 * MEGABYTE);
    const sourcePath = path.join(directory.path, 'source');
    const copyPath = path.join(directory.path, 'copy');
    await writeFile(sourcePath, content);

    await store.uploadFromFile(key, sourcePath, 'video/mp4', signal);
    await store.downloadToFile(key, copyPath, signal);

    expect(content.equals(await readFile(copyPath))).toBe(true);
  });

  test('rejects the download of a missing key', async () => {
    const download = store.downloadToFile(key, path.join(directory.path, 'copy'), signal);

    await expect(download).rejects.toThrow('status 404');
  });

  test('keeps the special characters of a key', async () => {
    const specialKey = `${prefix}My Résumé <1> & 100%+?.pdf`;

    await putText(store, specialKey, 'resume');

    expect(await store.listKeys(prefix)).toEqual([specialKey]);
  });

  test('lists the keys under a prefix and no others', async () => {
    for (const name of ['a/upload', 'a/nested/poster.jpg', 'ab/upload']) {
      await putText(store, prefix + name, 'x');
    }

    expect((await store.listKeys(`${prefix}a/`)).sort()).toEqual([
      `${prefix}a/nested/poster.jpg`,
      `${prefix}a/upload`,
    ]);
  });

  test('lists no key under an unused prefix', async () => {
    expect(await store.listKeys(prefix)).toEqual([]);
  });

  test('lists more keys than one page holds', async () => {
    const keys = Array.from({ length: S3_PAGE_SIZE + 1 }, (_, index) => `${prefix}${index}`);
    for (const listedKey of keys) {
      await putText(store, listedKey, 'x');
    }

    expect(await store.listKeys(prefix)).toEqual(keys.sort());
  });

  test('deletes an object', async () => {
    await putText(store, key, 'recording');

    await store.deleteObject(key);

    expect(await store.getObjectSize(key)).toBeNull();
  });

  test('succeeds in deleting a missing key', async () => {
    await expect(store.deleteObject(key)).resolves.toBeUndefined();
  });
}
