import { onlineManager } from '@tanstack/react-query';

import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { createMemoryKeyValueStore } from '@/dev/fakes/app/memoryKeyValueStore';
import { flushPromises } from '@/tests/support/app/promises';

import { openWriteQueue } from './writeQueue';

const clock = createFakeClock(0);

test('offline edits are sent as one write after a restart', async () => {
  const storage = createMemoryKeyValueStore();
  const writeFields = jest.fn();
  onlineManager.setOnline(false);
  const queue = await openWriteQueue(storage, clock, writeFields);
  await queue.enqueue('user', { displayName: 'Ada' });
  await queue.enqueue('user', { narrationOn: false });

  onlineManager.setOnline(true);
  (await openWriteQueue(storage, clock, writeFields)).resume();
  await flushPromises();

  expect(writeFields.mock.calls).toEqual([[{ displayName: 'Ada', narrationOn: false }]]);
});

test('an edit made during a write is sent afterwards', async () => {
  let finishWrite;
  const writeFields = jest
    .fn()
    .mockReturnValueOnce(new Promise(resolve => (finishWrite = resolve)));
  const queue = await openWriteQueue(createMemoryKeyValueStore(), clock, writeFields);
  await queue.enqueue('user', { speechRate: 0.8 });

  await queue.enqueue('user', { speechRate: 1.2 });
  finishWrite();
  await flushPromises();

  expect(writeFields).toHaveBeenLastCalledWith({ speechRate: 1.2 });
});
