import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';

import type { FeedbackContent } from '@/domain/feedback';
import { ANALYSIS_TIMEOUT_MS } from '@/domain/limits';
import type { Question } from '@/domain/question';
import { findLibraryQuestion } from '@/domain/questions';
import { createAnalyzer } from '@/functions/analysis/analyzer';
import { createRecordingPipeline } from '@/functions/analysis/recordingPipeline';
import type { PipelineRequest, PipelineResult } from '@/functions/analysis/types';
import { bundleWorkers } from '@/scripts/bundleWorkers';

import { systemMediaTools } from './mediaTools';
import { withTemporaryDirectory } from './temporaryDirectory';

const DEFAULT_QUESTION_ID = 'tell-me-about-yourself';

/** Inside the checkout, so that the worker bundles resolve packages from its node_modules. */
const BUILD_DIRECTORY = path.resolve(__dirname, '../build');

export interface LocalPipeline {
  /** The converted video and the poster are deleted before this resolves. */
  analyzeFile(
    inputPath: string,
    options?: Partial<Pick<PipelineRequest, 'question' | 'signal' | 'onStage'>>,
  ): Promise<PipelineResult>;
  /** Like `analyzeFile`, but rejects unless the file is scored. */
  scoreFile(inputPath: string, question?: Question): Promise<FeedbackContent>;
  close(): Promise<void>;
}

export function getLibraryQuestion(questionId = DEFAULT_QUESTION_ID): Question {
  const question = findLibraryQuestion(questionId);
  if (!question) {
    throw new Error(`Unknown question id "${questionId}". The ids are in domain/questions/.`);
  }
  return question;
}

/** Starts the pipeline of `analyzeAttempt`, with the real `Analyzer`, for files on this machine. */
export async function startLocalPipeline(speechModelDirectory: string): Promise<LocalPipeline> {
  await mkdir(BUILD_DIRECTORY, { recursive: true });
  const workerDirectory = await mkdtemp(path.join(BUILD_DIRECTORY, 'workers-'));
  const mediaTools = systemMediaTools;
  await bundleWorkers(workerDirectory);
  const analyzer = createAnalyzer({ speechModelDirectory, workerDirectory, mediaTools });
  // Running threads no longer need their script files.
  await analyzer.waitUntilLoaded().finally(() => rm(workerDirectory, { recursive: true }));
  const pipeline = createRecordingPipeline({ analyzer, mediaTools });

  const analyzeFile: LocalPipeline['analyzeFile'] = (inputPath, options) =>
    withTemporaryDirectory(outputDirectory =>
      pipeline.processRecording({
        inputPath,
        outputDirectory,
        question: getLibraryQuestion(),
        signal: AbortSignal.timeout(ANALYSIS_TIMEOUT_MS),
        onStage: () => {},
        ...options,
      }),
    );

  return {
    analyzeFile,
    async scoreFile(inputPath, question = getLibraryQuestion()) {
      const result = await analyzeFile(inputPath, { question });
      if (result.status === 'failed') {
        throw new Error(`${inputPath} was not scored: ${result.message}`);
      }
      return result.feedback;
    },
    close: analyzer.close,
  };
}
