import type { FileSystem, MediaFile, PickedDocument } from '@/dependencies/storage';
import { MAX_RESUME_BYTES } from '@/domain/limits';
import { RESUME_CONTENT_TYPES } from '@/domain/resume';

import { ServiceError } from './serviceError';

const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';

function findContentType({ name, contentType }: PickedDocument): string | undefined {
  const extension = name?.match(/\.([a-z]{2,5})$/i)?.[1]?.toLowerCase();
  if (extension === 'pdf' || extension === 'docx') {
    return RESUME_CONTENT_TYPES[extension];
  }
  if (!extension && (!contentType || contentType === UNKNOWN_CONTENT_TYPE)) {
    // Nothing describes the file. The server identifies the format from its leading bytes.
    return RESUME_CONTENT_TYPES.pdf;
  }
  return Object.values(RESUME_CONTENT_TYPES).find(supportedType => supportedType === contentType);
}

/** Measures the copy itself, because a picker can report no size. */
export async function validateResumeFile(
  fileSystem: FileSystem,
  document: PickedDocument,
): Promise<MediaFile> {
  const contentType = findContentType(document);
  if (!contentType) {
    throw new ServiceError(
      'unsupportedFileType',
      `contentType ${document.contentType} is not PDF or DOCX`,
    );
  }
  const sizeBytes = await fileSystem.getFileSize(document.path);
  if (!sizeBytes) {
    throw new ServiceError('fileEmpty', 'The picked file has 0 bytes');
  }
  if (sizeBytes > MAX_RESUME_BYTES) {
    throw new ServiceError('fileTooLarge', `sizeBytes ${sizeBytes} exceeds ${MAX_RESUME_BYTES}`);
  }
  return { path: document.path, contentType, sizeBytes };
}
