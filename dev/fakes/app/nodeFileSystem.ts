import { readFileSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import type { FileSystem } from '@/dependencies/storage';

export function createNodeFileSystem(documentDirectory: string): FileSystem {
  return {
    getDocumentPath: fileName => join(documentDirectory, fileName),
    getFileUri: async path => pathToFileURL(path).href,
    getFileSize: async path => statSync(path, { throwIfNoEntry: false })?.size ?? null,
    getFreeBytes: async () => Infinity,
    deleteFile: async path => rmSync(path, { force: true }),
    async uploadFile({ path, url, headers, signal }) {
      const response = await fetch(url, {
        method: 'PUT',
        body: readFileSync(path),
        headers,
        signal,
      });
      return { statusCode: response.status };
    },
  };
}
