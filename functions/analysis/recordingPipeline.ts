import path from 'node:path';

import { MIN_ANSWER_SECONDS } from '@/domain/limits';

import { convertRecording } from '../media/convertRecording';
import { InvalidMediaError, type MediaTools } from '../media/mediaTools';
import { probeRecording } from '../media/probeRecording';
import type { Analyzer } from './analyzer';
import { createFeedback } from './createFeedback';
import { runTaskGroup, type TaskGroup } from './taskGroup';
import type { PipelineFailure, PipelineRequest, PipelineResult, RecordingPipeline } from './types';

export interface RecordingPipelineOptions {
  analyzer: Analyzer;
  mediaTools: MediaTools;
}

function createFailure(
  failureReason: PipelineFailure['failureReason'],
  message: string,
): PipelineFailure {
  return { status: 'failed', failureReason, message };
}

async function runStages(
  { analyzer, mediaTools }: RecordingPipelineOptions,
  { inputPath, outputDirectory, question, onStage }: PipelineRequest,
  { signal, addTask }: TaskGroup,
): Promise<PipelineResult> {
  const context = { ...mediaTools, signal };
  onStage('preparing');
  const { audio, video, durationSec } = await probeRecording(inputPath, context);
  if (durationSec < MIN_ANSWER_SECONDS) {
    return createFailure('tooShort', `The video lasts under ${MIN_ANSWER_SECONDS} seconds.`);
  }
  if (!audio) {
    return createFailure('noSpeech', 'The video has no audio stream.');
  }

  onStage('transcribing');
  const recording = { path: inputPath, audio, video, durationSec };
  const outputPaths = {
    videoPath: path.join(outputDirectory, 'video.mp4'),
    posterPath: path.join(outputDirectory, 'poster.jpg'),
  };
  const conversion = addTask(convertRecording(recording, outputPaths, context));
  const onTranscribed = (): void => onStage('scoring');
  const analysis = await analyzer.analyzeRecording({ recording, question, signal, onTranscribed });
  if (!analysis) {
    return createFailure('noSpeech', 'The audio has no detectable speech.');
  }
  if (analysis.speech.speakingSec < MIN_ANSWER_SECONDS) {
    return createFailure('tooShort', `The speech lasts under ${MIN_ANSWER_SECONDS} seconds.`);
  }

  await conversion;
  const feedback = createFeedback(analysis, question, durationSec);
  return { status: 'scored', feedback, durationSec, ...outputPaths };
}

export function createRecordingPipeline(options: RecordingPipelineOptions): RecordingPipeline {
  return {
    async processRecording(request) {
      try {
        return await runTaskGroup(request.signal, group => runStages(options, request, group));
      } catch (error) {
        if (error instanceof InvalidMediaError) {
          return createFailure('invalidMedia', error.message);
        }
        throw error;
      }
    },
  };
}
