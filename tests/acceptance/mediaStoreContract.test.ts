import { randomUUID } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

import { createDirectoryMediaStore } from '@/dev/fakes/app/directoryMediaStore';
import { createNodeFileSystem } from '@/dev/fakes/app/nodeFileSystem';
import { getUploadKey } from '@/domain/mediaKeys';
import { createAttempt } from '@/services/attemptService';
import { createMediaStore } from '@/services/mediaStore';
import { createAccount, objectStoreDirectory } from '@/tests/support/app/backend';
import { closeFirebaseClients, openFirebaseClients } from '@/tests/support/app/firebase';
import { createDocumentDirectory } from '@/tests/support/app/temporaryFiles';

const fileSystem = createNodeFileSystem(createDocumentDirectory());
let account, firebase;

beforeAll(async () => {
  account = await createAccount();
  firebase = await openFirebaseClients(account);
});

afterAll(() => closeFirebaseClients(firebase));

async function readUrl(url) {
  return url.startsWith('file:')
    ? readFileSync(fileURLToPath(url), 'utf8')
    : (await fetch(url)).text();
}

describe.each([
  ['the real MediaStore', () => createMediaStore({ functions: firebase.functions, fileSystem })],
  ['the directory MediaStore', () => createDirectoryMediaStore(objectStoreDirectory)],
])('%s', (_, createStore) => {
  let key, store;

  beforeEach(async () => {
    const attemptId = randomUUID();
    await createAttempt(
      { ...account, firebase },
      {
        attemptId,
        questionId: 'why-hire-you',
        mockInterviewId: null,
        durationSec: 10,
        practiceDate: '2027-01-08',
      },
    );
    key = getUploadKey(account.userId, attemptId);
    store = createStore();
  });

  function putText(text, onProgress = () => {}) {
    const path = fileSystem.getDocumentPath('answer é 100%.mp4');
    writeFileSync(path, text);
    return store.put(key, { path, contentType: 'video/mp4', sizeBytes: text.length }, onProgress);
  }

  test('serves the bytes that were put last', async () => {
    await putText('first');
    await putText('second');

    expect(await readUrl(await store.getUrl(key))).toBe('second');
  });

  test('reports complete progress', async () => {
    const onProgress = jest.fn();

    await putText('video', onProgress);

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('reports a missing key as not found', async () => {
    await expect(store.getUrl(key)).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('reports a deleted key as not found', async () => {
    await putText('video');

    await store.delete(key);

    await expect(store.getUrl(key)).rejects.toMatchObject({ reason: 'notFound' });
  });

  test('deletes a missing key without an error', async () => {
    await expect(store.delete(key)).resolves.toBeUndefined();
  });
});
