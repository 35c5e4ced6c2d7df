import { getPosterKey, getResumeKey, getUploadKey, getVideoKey } from '@/domain/mediaKeys';
import { idSchema } from '@/domain/primitives';

import { createCallableError } from '../callables/errors';

const KEY_FORMATS = [
  { kind: 'upload', getKey: getUploadKey },
  { kind: 'video', getKey: getVideoKey },
  { kind: 'poster', getKey: getPosterKey },
  { kind: 'resume', getKey: getResumeKey },
] as const;

export interface MediaKey {
  kind: (typeof KEY_FORMATS)[number]['kind'];
  ownerId: string;
  /** The attempt id or the resume id. */
  documentId: string;
}

/** Accepts only a key that can be derived again from two valid ids. */
export function parseMediaKey(key: string): MediaKey {
  const [, ownerId = '', , documentId = ''] = key.split('/');
  const format = KEY_FORMATS.find(({ getKey }) => getKey(ownerId, documentId) === key);
  if (!format || ![ownerId, documentId].every(id => idSchema.safeParse(id).success)) {
    throw createCallableError('invalidArgument', `key ${JSON.stringify(key)} is not a media key`);
  }
  return { kind: format.kind, ownerId, documentId };
}
