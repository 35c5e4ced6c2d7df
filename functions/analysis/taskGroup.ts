export interface TaskGroup {
  /** Aborts when the parent aborts, a task fails or the group's body ends. */
  signal: AbortSignal;
  /** Registers a running task, which the body may then leave unawaited. */
  addTask<Result>(task: Promise<Result>): Promise<Result>;
}

/** Runs `body` with concurrent tasks, none of which outlives it. Rejects with the first error. */
export async function runTaskGroup<Result>(
  parentSignal: AbortSignal,
  body: (group: TaskGroup) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const signal = AbortSignal.any([parentSignal, controller.signal]);
  const settledTasks: Promise<unknown>[] = [];
  try {
    const result = await body({
      signal,
      addTask(task) {
        settledTasks.push(task.catch((error: unknown) => controller.abort(error)));
        return task;
      },
    });
    signal.throwIfAborted();
    return result;
  } catch (error) {
    throw signal.aborted ? signal.reason : error;
  } finally {
    controller.abort();
    await Promise.all(settledTasks);
  }
}
