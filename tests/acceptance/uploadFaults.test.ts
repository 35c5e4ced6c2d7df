import { copyFileSync, existsSync } from 'node:fs';

import { onlineManager } from '@tanstack/react-query';
import fc from 'fast-check';

import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { createNodeFileSystem } from '@/dev/fakes/app/nodeFileSystem';
import { waitUntil } from '@/dev/stack/waitUntil';
import { createRecording } from '@/hooks/queries/recordings';
import { openRecordingStore } from '@/services/local/recordingStore';
import { createMediaStore } from '@/services/mediaStore';
import { createAnalysisWatcher } from '@/services/sync/analysisWatcher';
import { createUploadQueue } from '@/services/sync/uploadQueue';
import { SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import { countFeedbackRequests, createAccount, findDocuments } from '@/tests/support/app/backend';
import { closeFirebaseClients, openFirebaseClients } from '@/tests/support/app/firebase';
import { createDocumentDirectory } from '@/tests/support/app/temporaryFiles';

const nodeFetch = global.fetch;

/** A step is one storage write or one request. A run without faults has about this many. */
const STEP_COUNT = 12;

const faultsByStepIndex = fc.array(
  fc.option(
    fc.record({
      type: fc.constantFrom('networkCut', 'restart'),
      timing: fc.constantFrom('before', 'after'),
    }),
    { freq: 2 },
  ),
  { minLength: STEP_COUNT, maxLength: 4 * STEP_COUNT, size: 'max' },
);

/** Takes one recording from Stop to `scored`, reconnecting and relaunching after each fault. */
async function sendRecordingWithFaults(account, firebase, faults) {
  const remainingFaults = [...faults];
  const storage = createMemoryKeyValueStore();
  const fileSystem = createNodeFileSystem(createDocumentDirectory());
  const mediaStore = createMediaStore({ functions: firebase.functions, fileSystem });
  const context = {
    ...account,
    clock: createFakeClock(Date.now()),
    fileSystem,
    firebase,
    mediaStore,
  };
  let app = { isKilled: true };

  // A killed process has no further effects: each of its steps throws.
  async function runStep(owner, operation, isRequest) {
    const fault = owner.isKilled ? null : remainingFaults.shift();
    function applyFault(timing) {
      if (fault?.timing === timing && fault.type === 'restart') {
        owner.isKilled = true;
      } else if (fault?.timing === timing) {
        onlineManager.setOnline(false);
      }
      if (owner.isKilled || (isRequest && !onlineManager.isOnline())) {
        throw new Error('Injected fault');
      }
    }
    applyFault('before');
    const result = await operation();
    applyFault('after');
    return result;
  }

  async function launchApp() {
    app.workers?.forEach(worker => worker.stop());
    const owner = { isKilled: false };
    app = owner;
    // The listener's stream passes a Request object, and is not a step.
    global.fetch = (url, options) =>
      typeof url === 'string'
        ? runStep(owner, () => nodeFetch(url, options), true)
        : nodeFetch(url, options);
    owner.recordings = await openRecordingStore(
      {
        ...storage,
        setItem: (key, value) => runStep(owner, () => storage.setItem(key, value)),
        removeItem: key => runStep(owner, () => storage.removeItem(key)),
      },
      fileSystem,
    );
    owner.uploadQueue = createUploadQueue(context, {
      recordings: owner.recordings,
      wakeLock: { acquire: () => () => {} },
      onRequested: async () => {},
    });
    owner.workers = [owner.uploadQueue, createAnalysisWatcher(context, owner.recordings, () => {})];
  }

  // The state at Stop: the record is still `capturing`, and the camera has written the file.
  const recording = createRecording(context, 'tell-me-about-yourself', null);
  const filePath = fileSystem.getDocumentPath(recording.fileName);
  await storage.setItem(recording.attemptId, JSON.stringify(recording));
  copyFileSync(SHORT_ANSWER_PATH, filePath);

  async function recoverFromFault() {
    onlineManager.setOnline(true);
    if (app.isKilled) {
      await launchApp();
    }
    if (app.recordings.get(recording.attemptId)?.state === 'recorded') {
      await app.uploadQueue.enqueue(recording.attemptId);
    }
    app.workers.forEach(worker => worker.resume());
  }

  await waitUntil(
    async () => {
      await recoverFromFault().catch(error => expect(error.message).toBe('Injected fault'));
      return (await storage.getAllKeys()).length === 0;
    },
    { description: 'the removal of the recording', timeoutMs: 120_000 },
  );
  app.workers.forEach(worker => worker.stop());
  global.fetch = nodeFetch;
  return filePath;
}

test('network cuts and restarts neither lose a recording nor request its analysis twice', async () => {
  // The watcher logs a removal that a restart interrupts.
  jest.spyOn(console, 'warn').mockImplementation(() => {});

  await fc.assert(
    fc.asyncProperty(faultsByStepIndex, async faults => {
      const account = await createAccount();
      const firebase = await openFirebaseClients(account);

      const filePath = await sendRecordingWithFaults(account, firebase, faults).finally(() =>
        closeFirebaseClients(firebase),
      );

      expect(await findDocuments('attempts', 'userId', account.userId)).toMatchObject([
        { status: 'scored' },
      ]);
      expect(await countFeedbackRequests(account)).toBe(1);
      expect(existsSync(filePath)).toBe(false);
    }),
    { seed: 20270108, numRuns: 20, endOnFailure: true },
  );
}, 900_000);
