import { once } from 'node:events';
import { readFile } from 'node:fs/promises';

import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import type { CallableRequest, CallableResponses } from '@/domain/callables';
import { MAX_RESUME_BYTES, SECOND_MS } from '@/domain/limits';
import { getResumeKey } from '@/domain/mediaKeys';
import { type Resume, resumeSchema } from '@/domain/resume';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { requireOwnDocument } from '../callables/ownership';
import { getCollections } from '../database/collections';
import type { ObjectStore } from '../dependencies';
import { processTemporaryCopy } from '../mediaAccess/temporaryCopy';
import { runLimitedTransaction } from '../rateLimits/rateLimits';
import { recordParseOutcome } from './parseOutcomes';
import type { ResumeParseResult } from './parsing/parseResumeFile';

/** Below the function's default timeout of 60 seconds, so that the failure is recorded. */
export const PARSE_TIMEOUT_MS = 30 * SECOND_MS;

/** Moves an `uploaded` resume to `parsing`, and resolves to the resume as it was before. */
function claimResume(context: UserContext, resumeId: string): Promise<Resume> {
  const { firestore, clock, userId } = context;
  const reference = getCollections(firestore).resumes.doc(resumeId);
  return runLimitedTransaction(context, async (transaction, readQuota) => {
    const resume = await requireOwnDocument(userId, resumeSchema, reference, transaction);
    if (resume.status === 'uploaded') {
      const quota = await readQuota('resumeParses', userId);
      quota.consume();
      const parseDeadline = Timestamp.fromMillis(clock.now() + PARSE_TIMEOUT_MS);
      transaction.update(reference, { status: 'parsing', parseDeadline });
    }
    return resume;
  });
}

async function parseStoredFile(
  objectStore: ObjectStore,
  key: string,
  signal: AbortSignal,
): Promise<ResumeParseResult> {
  const sizeBytes = await objectStore.getObjectSize(key);
  if (sizeBytes === null || sizeBytes > MAX_RESUME_BYTES) {
    return { status: 'failed', failureReason: sizeBytes === null ? 'fileMissing' : 'tooLarge' };
  }
  const bytes = await processTemporaryCopy(objectStore, key, signal, path => readFile(path));
  const { parseResumeFile } = await import('./parsing/parseResumeFile');
  return parseResumeFile(bytes);
}

async function parseBeforeDeadline(
  objectStore: ObjectStore,
  key: string,
): Promise<ResumeParseResult> {
  const signal = AbortSignal.timeout(PARSE_TIMEOUT_MS);
  const timeout = once(signal, 'abort').then(() => Promise.reject(signal.reason));
  try {
    return await Promise.race([parseStoredFile(objectStore, key, signal), timeout]);
  } catch (error) {
    logger.error(`Parsing ${key} failed`, error);
    return { status: 'failed', failureReason: signal.aborted ? 'timeout' : 'internal' };
  }
}

/** Parses an `uploaded` resume. For any other it returns the status, so repeating it is safe. */
export async function parseResume(
  context: UserContext,
  { resumeId }: CallableRequest<'parseResume'>,
): Promise<CallableResponses['parseResume']> {
  const { objectStore, userId } = context;
  const resume = await claimResume(context, resumeId);
  if (resume.status !== 'uploaded') {
    return { status: resume.status };
  }
  const outcome = await parseBeforeDeadline(objectStore, getResumeKey(userId, resumeId));
  const status = await recordParseOutcome(context, { ...resume, status: 'parsing' }, outcome);
  if (!status) {
    throw createCallableError('notFound', `Resume ${resumeId} was deleted during parsing`);
  }
  return { status };
}
