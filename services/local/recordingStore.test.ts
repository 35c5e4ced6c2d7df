import { renameSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { createNodeFileSystem } from '@/dev/fakes/app/nodeFileSystem';
import { createDocumentDirectory } from '@/tests/support/app/temporaryFiles';

import { openRecordingStore } from './recordingStore';

let directory, storage;

beforeEach(async () => {
  directory = createDocumentDirectory();
  storage = createMemoryKeyValueStore();
  const recordings = await openRecordingStore(storage, createNodeFileSystem(directory));
  await recordings.put('attempt', {
    attemptId: 'attempt',
    fileName: 'attempt.mp4',
    state: 'capturing',
  });
});

test('a capture that the end of the process interrupted is recovered at the next launch', async () => {
  writeFileSync(join(directory, 'attempt.mp4'), 'video');

  const recordings = await openRecordingStore(storage, createNodeFileSystem(directory));

  expect(recordings.get('attempt').state).toBe('recorded');
});

test('an interrupted capture without a file is removed', async () => {
  const recordings = await openRecordingStore(storage, createNodeFileSystem(directory));

  expect(recordings.getAll()).toEqual([]);
});

test('a recording is found after the documents directory has moved', async () => {
  writeFileSync(join(directory, 'attempt.mp4'), 'video');
  renameSync(directory, `${directory}-moved`);

  const recordings = await openRecordingStore(storage, createNodeFileSystem(`${directory}-moved`));

  expect(recordings.getFilePath(recordings.get('attempt'))).toBe(
    join(`${directory}-moved`, 'attempt.mp4'),
  );
});
