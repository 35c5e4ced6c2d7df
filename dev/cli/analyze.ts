import { stat } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { FailureReason } from '@/domain/attempt';
import type { FeedbackContent } from '@/domain/feedback';
import type { Question } from '@/domain/question';

import { getLibraryQuestion, type LocalPipeline, startLocalPipeline } from '../localPipeline';
import { getSpeechModelDirectory } from '../speechModel';

const USAGE = 'Usage: npm run -s analyze -- [--question ID] FILE...';

interface Outcome {
  status: 'scored' | 'failed';
  failureReason: FailureReason | null;
  feedback: FeedbackContent | null;
}

function reportFailure(file: string, failureReason: FailureReason, message?: string): Outcome {
  console.error(`${file}: ${message ?? failureReason}`);
  return { status: 'failed', failureReason, feedback: null };
}

/** A rejected recording is a result. A missing file or an internal error also sets the exit code. */
async function analyzeFile(
  pipeline: LocalPipeline,
  file: string,
  question: Question,
): Promise<Outcome> {
  // npm runs scripts in the package root, and stores the caller's directory in INIT_CWD.
  const inputPath = path.resolve(process.env.INIT_CWD ?? '', file);
  const fileStats = await stat(inputPath).catch(() => null);
  if (!fileStats?.isFile()) {
    process.exitCode = 1;
    return reportFailure(file, 'invalidMedia', 'No such file.');
  }
  try {
    const result = await pipeline.analyzeFile(inputPath, { question });
    return result.status === 'scored'
      ? { status: 'scored', failureReason: null, feedback: result.feedback }
      : reportFailure(file, result.failureReason, result.message);
  } catch (error) {
    process.exitCode = 1;
    const isTimeout = error instanceof DOMException && error.name === 'TimeoutError';
    return reportFailure(file, isTimeout ? 'timeout' : 'internal', String(error));
  }
}

async function main(): Promise<void> {
  const { values, positionals: files } = parseArgs({
    options: { question: { type: 'string' } },
    allowPositionals: true,
  });
  if (files.length === 0) {
    throw new Error(USAGE);
  }
  const question = getLibraryQuestion(values.question);
  const pipeline = await startLocalPipeline(getSpeechModelDirectory());
  for (const file of files) {
    const startMs = performance.now();
    const { status, failureReason, feedback } = await analyzeFile(pipeline, file, question);
    const elapsedMs = Math.round(performance.now() - startMs);
    console.log(JSON.stringify({ file, status, failureReason, elapsedMs, feedback }));
  }
  await pipeline.close();
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
