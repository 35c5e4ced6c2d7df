import { onlineManager } from '@tanstack/react-query';

import { createFakeClock } from '@/dev/fakes/app/fakeClock';
import { flushPromises } from '@/tests/support/app/promises';

import { ServiceError } from '../serviceError';
import { createRetryQueue, MAX_RETRY_DELAY_MS } from './retryQueue';

let clock;
beforeEach(() => {
  clock = createFakeClock(0);
  onlineManager.setOnline(true);
});

async function startQueue(ids, handleItem) {
  const pendingIds = new Set(ids);
  const queue = createRetryQueue({
    clock,
    getPendingIds: () => [...pendingIds],
    async processItem(id) {
      await handleItem(id, clock.now());
      pendingIds.delete(id);
    },
  });
  queue.resume();
  await flushPromises();
  return queue;
}

async function advanceInSteps(stepCount, stepMs) {
  for (let index = 0; index < stepCount; index += 1) {
    clock.advance(stepMs);
    await flushPromises();
  }
}

function createFailingHandler(error = new Error('Connection reset')) {
  return jest.fn().mockRejectedValue(error);
}

test('the delay doubles after each failure', async () => {
  const handleItem = createFailingHandler();
  await startQueue(['first'], handleItem);

  await advanceInSteps(21, 1000);

  expect(handleItem.mock.calls.map(([, timeMs]) => timeMs)).toEqual([0, 3000, 9000, 21_000]);
});

test('an item is never dropped', async () => {
  const handleItem = createFailingHandler();
  await startQueue(['first'], handleItem);

  await advanceInSteps(1000, MAX_RETRY_DELAY_MS);

  expect(handleItem).toHaveBeenCalledTimes(1001);
});

test('a failing item does not block the next one', async () => {
  const handleItem = createFailingHandler();

  await startQueue(['first', 'second'], handleItem);

  expect(handleItem).toHaveBeenLastCalledWith('second', 0);
});

test('resuming does not process an item that is in flight again', async () => {
  const handleItem = jest.fn(() => new Promise(() => {}));
  const queue = await startQueue(['first'], handleItem);

  queue.resume();

  expect(handleItem).toHaveBeenCalledTimes(1);
});

test('a rate-limited item waits for retryAfterSec, also when the queue resumes', async () => {
  const handleItem = createFailingHandler(new ServiceError('rateLimited', 'At the limit', 60));
  const queue = await startQueue(['first'], handleItem);

  queue.resume();
  await advanceInSteps(60, 1000);

  expect(handleItem.mock.calls.map(([, timeMs]) => timeMs)).toEqual([0, 60_000]);
});

test('nothing is processed while offline', async () => {
  const handleItem = jest.fn();
  onlineManager.setOnline(false);

  await startQueue(['first'], handleItem);

  expect(handleItem).not.toHaveBeenCalled();
});

test('a stopped queue does not retry', async () => {
  const handleItem = createFailingHandler();
  const queue = await startQueue(['first'], handleItem);

  queue.stop();
  await advanceInSteps(1, MAX_RETRY_DELAY_MS);

  expect(handleItem).toHaveBeenCalledTimes(1);
});
