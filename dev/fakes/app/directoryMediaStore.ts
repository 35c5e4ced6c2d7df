import { cpSync, existsSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { MediaStore } from '@/dependencies/storage';
import { ServiceError } from '@/services/serviceError';

/** Stores each key as a file below `directory`, as the development object store does. */
export function createDirectoryMediaStore(directory: string): MediaStore {
  return {
    async put(key, file, onProgress) {
      cpSync(file.path, join(directory, key));
      onProgress(1);
    },
    async getUrl(key) {
      const path = join(directory, key);
      if (!existsSync(path)) {
        throw new ServiceError('notFound', `No object has key ${key}`);
      }
      return pathToFileURL(path).href;
    },
    delete: async key => rmSync(join(directory, key), { force: true }),
  };
}
