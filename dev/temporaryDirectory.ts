import { createTemporaryDirectory } from './stack/lifecycle';

/** Calls `callback` with a new empty directory, and removes the directory afterward. */
export async function withTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await createTemporaryDirectory();
  try {
    return await callback(directory.path);
  } finally {
    await directory.stop();
  }
}
