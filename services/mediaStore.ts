import type { Functions } from 'firebase/functions';

import type { FileSystem, MediaFile, MediaStore, ProgressListener } from '@/dependencies/storage';
import type { CallableResponses } from '@/domain/callables';
import { MINUTE_MS, SECOND_MS } from '@/domain/limits';

import { callFunction } from './requests';
import { ServiceError } from './serviceError';

export const UPLOAD_STALL_TIMEOUT_MS = MINUTE_MS;
const MIN_UPLOAD_BYTES_PER_SECOND = 32 * 1024;

/**
 * Aborts an upload that reports no progress for `UPLOAD_STALL_TIMEOUT_MS`. iOS can omit progress
 * events altogether, so until the first one the timeout covers a slow transfer of the whole file.
 */
export async function uploadToTarget(
  fileSystem: FileSystem,
  target: CallableResponses['createUploadTarget'],
  file: MediaFile,
  onProgress: ProgressListener,
  signal?: AbortSignal,
): Promise<void> {
  if (signal?.aborted) {
    throw new ServiceError('unknown', 'signal was aborted before the upload started');
  }
  const controller = new AbortController();
  signal?.addEventListener('abort', () => controller.abort());
  const slowestTransferMs = (file.sizeBytes / MIN_UPLOAD_BYTES_PER_SECOND) * SECOND_MS;
  let timerId = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS + slowestTransferMs);

  function handleProgress(progress: number): void {
    clearTimeout(timerId);
    timerId = setTimeout(() => controller.abort(), UPLOAD_STALL_TIMEOUT_MS);
    onProgress(progress);
  }

  const { statusCode } = await fileSystem
    .uploadFile({
      ...target,
      path: file.path,
      onProgress: handleProgress,
      signal: controller.signal,
    })
    .catch(error => {
      throw new ServiceError(controller.signal.aborted ? 'timeout' : 'unavailable', String(error));
    })
    .finally(() => clearTimeout(timerId));

  if (statusCode < 200 || statusCode >= 300) {
    throw new ServiceError('unavailable', `The upload returned HTTP status ${statusCode}`);
  }
  onProgress(1);
}

interface MediaStoreOptions {
  functions: Functions;
  fileSystem: FileSystem;
}

export function createMediaStore({ functions, fileSystem }: MediaStoreOptions): MediaStore {
  return {
    async put(key, file, onProgress, signal) {
      const { contentType, sizeBytes } = file;
      const target = await callFunction(functions, 'createUploadTarget', {
        key,
        contentType,
        sizeBytes,
      });
      await uploadToTarget(fileSystem, target, file, onProgress, signal);
    },
    async getUrl(key) {
      const { url } = await callFunction(functions, 'getMediaUrl', { key });
      return url;
    },
    async delete(key) {
      await callFunction(functions, 'deleteMedia', { key });
    },
  };
}
