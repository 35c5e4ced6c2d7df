import { once } from 'node:events';

import { runTaskGroup } from './taskGroup';

const { signal: idleSignal } = new AbortController();

async function rejectOnAbort(signal) {
  await once(signal, 'abort');
  throw new Error('aborted');
}

test('aborts and awaits a task that is still running when the body returns', async () => {
  const onSettled = jest.fn();
  const result = await runTaskGroup(idleSignal, async ({ signal, addTask }) => {
    addTask(rejectOnAbort(signal).finally(onSettled));
    return 'result';
  });
  expect(result).toBe('result');
  expect(onSettled).toHaveBeenCalled();
});

test('rejects with the error of a failed task, not with the aborts that it causes', async () => {
  const result = runTaskGroup(idleSignal, ({ signal, addTask }) => {
    addTask(Promise.reject(new Error('first error')));
    return rejectOnAbort(signal);
  });
  await expect(result).rejects.toThrow('first error');
});

test("rejects with the parent signal's reason", async () => {
  const controller = new AbortController();
  const result = runTaskGroup(controller.signal, ({ signal }) => rejectOnAbort(signal));
  controller.abort(new Error('deadline'));
  await expect(result).rejects.toThrow('deadline');
});
