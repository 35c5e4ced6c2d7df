import {
  errorCodes,
  isErrorWithCode,
  keepLocalCopy,
  pick,
  types,
} from '@react-native-documents/picker';

import type { DocumentPicker } from '@/dependencies/storage';

import { convertUriToPath } from './fileUri';

/** A picked URI can be `content://` or short-lived. Each copy gets its own cache directory. */
async function copyToCache(uri: string): Promise<string> {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'resume' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`Copying the picked document failed: ${copy.copyError}`);
  }
  return convertUriToPath(copy.localUri);
}

export const documentPicker: DocumentPicker = {
  async pickResume() {
    try {
      const [{ uri, name, type }] = await pick({ type: [types.pdf, types.docx] });
      return { path: await copyToCache(uri), name, contentType: type };
    } catch (error) {
      if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) {
        return null;
      }
      throw error;
    }
  },
};
