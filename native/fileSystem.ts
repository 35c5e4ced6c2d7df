import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import type { FileSystem, FileUpload } from '@/dependencies/storage';

import { convertPathToUri } from './fileUri';

async function uploadFile(upload: FileUpload): Promise<{ statusCode: number }> {
  const { path, url, headers, onProgress, signal } = upload;
  // Both platforms would send an empty body for a missing file.
  if (!(await BlobUtil.fs.exists(path))) {
    throw new Error(`No file exists at path ${path}`);
  }
  if (signal.aborted) {
    throw new Error('The upload was aborted before it started');
  }

  // iOS parses the wrapped value as a URL. Android opens it as a literal path.
  const body = BlobUtil.wrap(Platform.OS === 'ios' ? convertPathToUri(path) : path);
  const request = BlobUtil.fetch('PUT', url, headers, body);
  request.uploadProgress((sentBytes, totalBytes) => {
    if (totalBytes > 0) {
      onProgress(sentBytes / totalBytes);
    }
  });

  const cancelRequest = (): void => void request.cancel();
  signal.addEventListener('abort', cancelRequest);
  try {
    const response = await request;
    return { statusCode: response.info().status };
  } finally {
    signal.removeEventListener('abort', cancelRequest);
  }
}

export const fileSystem: FileSystem = {
  getDocumentPath: fileName => `${BlobUtil.fs.dirs.DocumentDir}/${fileName}`,

  getFileUri: async path => convertPathToUri(path),

  async getFileSize(path) {
    return (await BlobUtil.fs.exists(path)) ? (await BlobUtil.fs.stat(path)).size : null;
  },

  async getFreeBytes() {
    const usage = await BlobUtil.fs.df();
    return Number(Platform.OS === 'ios' ? usage.free : usage.internal_free);
  },

  async deleteFile(path) {
    try {
      await BlobUtil.fs.unlink(path);
    } catch (error) {
      // Android also rejects for a missing file.
      if (await BlobUtil.fs.exists(path)) {
        throw error;
      }
    }
  },

  uploadFile,
};
