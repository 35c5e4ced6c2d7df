import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { DocumentSnapshot } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { attemptSchema, type FailureReason } from '@/domain/attempt';
import { getAttemptKeyPrefix, getPosterKey, getUploadKey, getVideoKey } from '@/domain/mediaKeys';
import { parseDocument } from '@/domain/primitives';

import type { PipelineRequest, PipelineResult } from '../analysis/types';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import type { BackendDependencies } from '../dependencies';
import { deleteObjects } from '../mediaAccess/deleteObjects';
import { processTemporaryCopy } from '../mediaAccess/temporaryCopy';
import { findAttemptQuestion } from '../questions/questions';
import {
  type AnalysisRun,
  analysisRunSchema,
  claimRun,
  commitRun,
  failRun,
  reportStage,
} from './analysisRuns';

/** Runs the pipeline, and writes its stages to the attempt in order without delaying it. */
async function runPipeline(
  dependencies: BackendDependencies,
  run: AnalysisRun,
  request: Pick<PipelineRequest, 'inputPath' | 'question' | 'signal'>,
): Promise<PipelineResult> {
  const outputDirectory = path.join(path.dirname(request.inputPath), 'output');
  await mkdir(outputDirectory);
  const pipeline = await dependencies.loadRecordingPipeline();

  let stageWrites: Promise<unknown> = Promise.resolve();
  try {
    return await pipeline.processRecording({
      ...request,
      outputDirectory,
      onStage(stage) {
        stageWrites = stageWrites
          .then(() => reportStage(dependencies, run, stage))
          .catch(error => logger.warn(`Stage ${stage} of attempt ${run.id} was not saved`, error));
      },
    });
  } finally {
    await stageWrites;
  }
}

/** Resolves to the reason why the recording has no score, or to null if it has one. */
async function scoreRecording(
  dependencies: BackendDependencies,
  run: AnalysisRun,
  signal: AbortSignal,
): Promise<FailureReason | null> {
  const { firestore, objectStore, clock } = dependencies;
  const { id, userId } = run;
  const question = await findAttemptQuestion(firestore, run);
  if (!question) {
    return 'questionRemoved';
  }

  return processTemporaryCopy(objectStore, getUploadKey(userId, id), signal, async inputPath => {
    const result = await runPipeline(dependencies, run, { inputPath, question, signal });
    if (result.status === 'failed') {
      logger.info(`Attempt ${id} has no score: ${result.message ?? result.failureReason}`);
      return result.failureReason;
    }
    // Past the deadline a newer run may have stored its video, which this one must not overwrite.
    if (clock.now() >= run.analysisDeadline) {
      return 'timeout';
    }
    const { videoPath, posterPath } = result;
    await objectStore.uploadFromFile(getVideoKey(userId, id), videoPath, 'video/mp4', signal);
    await objectStore.uploadFromFile(getPosterKey(userId, id), posterPath, 'image/jpeg', signal);
    await commitRun(dependencies, run, question.category, result);
    return null;
  });
}

async function scoreBeforeDeadline(
  dependencies: BackendDependencies,
  run: AnalysisRun,
): Promise<FailureReason | null> {
  const remainingMs = Math.floor(run.analysisDeadline - dependencies.clock.now());
  if (remainingMs <= 0) {
    return 'timeout';
  }
  const signal = AbortSignal.timeout(remainingMs);
  try {
    return await scoreRecording(dependencies, run, signal);
  } catch (error) {
    logger.error(`Analysis of attempt ${run.id} failed`, error);
    return signal.aborted ? 'timeout' : 'internal';
  }
}

/** Deletes the upload of a scored attempt, or every file of one that was deleted during `run`. */
async function deleteUnusedFiles(
  { firestore, objectStore }: BackendDependencies,
  { id, userId }: AnalysisRun,
): Promise<void> {
  const attempt = await readDocument(attemptSchema, getCollections(firestore).attempts.doc(id));
  if (attempt?.userId !== userId) {
    await deleteObjects(objectStore, getAttemptKeyPrefix(userId, id));
  } else if (attempt.status === 'scored') {
    await objectStore.deleteObject(getUploadKey(userId, id));
  }
}

/** Receives the attempt after each update, and acts when it has moved to `uploading`. */
export async function analyzeAttempt(
  dependencies: BackendDependencies,
  snapshot: DocumentSnapshot,
): Promise<void> {
  if (snapshot.get('status') !== 'uploading') {
    return;
  }
  const run = parseDocument(analysisRunSchema, snapshot);
  if (!(await claimRun(dependencies, run))) {
    return;
  }
  const failureReason = await scoreBeforeDeadline(dependencies, run);
  if (failureReason) {
    await failRun(dependencies, run, failureReason);
  }
  await deleteUnusedFiles(dependencies, run);
}
