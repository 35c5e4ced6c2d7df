import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { MINUTE_MS } from '@/domain/limits';
import { getResumeKey } from '@/domain/mediaKeys';
import { parseDocument } from '@/domain/primitives';
import { type Resume, resumeSchema } from '@/domain/resume';

import { getCollections } from '../database/collections';
import { processDocuments } from '../database/queries';
import { purgeResume } from '../deletion/purgeResume';
import { writeTombstone } from '../deletion/tombstones';
import type { BackendDependencies } from '../dependencies';
import { getUploadExpiry } from '../mediaAccess/uploadExpiry';
import type { ResumeParseResult } from './parsing/parseResumeFile';

/** The time that the app has to upload the file and call `parseResume`. */
export const RESUME_UPLOAD_TIMEOUT_MS = 30 * MINUTE_MS;

/** A parsed resume replaces every earlier one. A failed resume replaces only earlier failures. */
function isReplacedBy(candidate: Resume, resume: Resume, outcome: ResumeParseResult): boolean {
  const isEarlier = candidate.id !== resume.id && candidate.uploadedAt <= resume.uploadedAt;
  return isEarlier && (outcome.status === 'parsed' || candidate.status === 'failed');
}

/**
 * Stores `outcome` if the document still has `resume.status`, and purges the resumes that it
 * replaces. Resolves to the resulting status, or to null if the resume was deleted.
 */
export async function recordParseOutcome(
  dependencies: BackendDependencies,
  resume: Resume,
  outcome: ResumeParseResult,
): Promise<Resume['status'] | null> {
  const { firestore, objectStore, clock } = dependencies;
  const { id, userId } = resume;
  const context = { ...dependencies, userId };
  const { resumes } = getCollections(firestore);

  const { status, replacedResumes } = await firestore.runTransaction(async transaction => {
    const { docs } = await transaction.get(resumes.where('userId', '==', userId));
    const ownResumes = docs.map(snapshot => parseDocument(resumeSchema, snapshot));
    const currentStatus = ownResumes.find(candidate => candidate.id === id)?.status ?? null;
    if (currentStatus !== resume.status) {
      return { status: currentStatus, replacedResumes: [] };
    }

    const uploadExpiry = outcome.status === 'failed' ? getUploadExpiry(clock.now()) : {};
    transaction.update(resumes.doc(id), { ...outcome, ...uploadExpiry, parseDeadline: null });
    const earlierResumes = ownResumes.filter(candidate => isReplacedBy(candidate, resume, outcome));
    for (const earlierResume of earlierResumes) {
      await writeTombstone(context, 'resume', earlierResume.id, transaction);
      transaction.delete(resumes.doc(earlierResume.id));
    }
    return { status: outcome.status, replacedResumes: earlierResumes };
  });

  try {
    await Promise.all(replacedResumes.map(replaced => purgeResume(context, replaced.id)));
    if (status === 'failed') {
      await objectStore.deleteObject(getResumeKey(userId, id));
    }
  } catch (error) {
    logger.warn(`Cleanup after resume ${id} failed; the scheduled functions repeat it`, error);
  }
  return status;
}

/** Fails resumes whose upload never finished, or whose parsing was killed. */
export async function failStalledResumes(dependencies: BackendDependencies): Promise<void> {
  const { resumes } = getCollections(dependencies.firestore);
  const nowMs = dependencies.clock.now();
  const uploadCutoff = Timestamp.fromMillis(nowMs - RESUME_UPLOAD_TIMEOUT_MS);
  const queries = [
    resumes.where('parseDeadline', '<=', Timestamp.fromMillis(nowMs)),
    resumes.where('status', '==', 'uploaded').where('uploadedAt', '<=', uploadCutoff),
  ];
  for (const query of queries) {
    await processDocuments(query, snapshot => {
      const resume = parseDocument(resumeSchema, snapshot);
      const failureReason = resume.status === 'uploaded' ? 'fileMissing' : 'timeout';
      return recordParseOutcome(dependencies, resume, { status: 'failed', failureReason });
    });
  }
}
