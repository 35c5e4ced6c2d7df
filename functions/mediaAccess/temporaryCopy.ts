import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { ObjectStore } from '../dependencies';

/**
 * Downloads `key` into a new temporary directory and calls `action`. The directory counts as the
 * function's memory, so it is always removed, with whatever `action` wrote beside the copy.
 */
export async function processTemporaryCopy<Result>(
  objectStore: ObjectStore,
  key: string,
  signal: AbortSignal,
  action: (filePath: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'rehearsa-'));
  try {
    const filePath = path.join(directory, 'input');
    await objectStore.downloadToFile(key, filePath, signal);
    return await action(filePath);
  } finally {
    // An aborted child process can still be writing, which fails the first try with ENOTEMPTY.
    await rm(directory, { recursive: true, force: true, maxRetries: 3 });
  }
}
