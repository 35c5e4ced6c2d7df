import { Unzip, UnzipInflate } from 'fflate';

import { MAX_RESUME_EXPANDED_BYTES } from '@/domain/limits';

import { ResumeParseError } from '../ResumeParseError';

/** Deflate expands at most 1,032 times, so one chunk overshoots the size limit by at most 8 MB. */
const CHUNK_BYTES = 8 * 1024;

/**
 * Returns the entries of a ZIP archive whose names match `namePattern`.
 * The size limit counts inflated bytes, because the sizes in an archive's headers can be false.
 */
export function unzipParts(bytes: Uint8Array, namePattern: RegExp): Map<string, Buffer> {
  const parts = new Map<string, Buffer>();
  let expandedBytes = 0;

  const unzip = new Unzip(entry => {
    const isRequested = namePattern.test(entry.name);
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) {
        throw error;
      }
      expandedBytes += chunk.length;
      if (isRequested) {
        chunks.push(chunk);
      }
      if (isRequested && isFinal) {
        parts.set(entry.name, Buffer.concat(chunks));
      }
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < bytes.length; offset += CHUNK_BYTES) {
    const end = offset + CHUNK_BYTES;
    try {
      unzip.push(bytes.subarray(offset, end), end >= bytes.length);
    } catch (cause) {
      throw new ResumeParseError('corrupt', { cause });
    }
    if (expandedBytes > MAX_RESUME_EXPANDED_BYTES) {
      throw new ResumeParseError('expandsTooLarge');
    }
  }
  return parts;
}
