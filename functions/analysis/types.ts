import type { AnalysisStage, FailureReason } from '@/domain/attempt';
import type { FeedbackContent } from '@/domain/feedback';
import type { Question } from '@/domain/question';

export interface PipelineRequest {
  /** The uploaded file, which is untrusted. */
  inputPath: string;
  /** An empty directory for the outputs and temporary files. The caller removes it. */
  outputDirectory: string;
  question: Question;
  /** Aborting stops child processes and workers' jobs, and rejects the result. */
  signal: AbortSignal;
  onStage(stage: AnalysisStage): void;
}

export interface PipelineFailure {
  status: 'failed';
  failureReason: Extract<FailureReason, 'tooShort' | 'noSpeech' | 'invalidMedia'>;
  /** The cause in technical terms, for logs. */
  message?: string;
}

export type PipelineResult =
  | {
      status: 'scored';
      feedback: FeedbackContent;
      durationSec: number;
      videoPath: string;
      posterPath: string;
    }
  | PipelineFailure;

/** Probes and converts a recording, runs an `Analyzer` on it and applies the score formulas. */
export interface RecordingPipeline {
  processRecording(request: PipelineRequest): Promise<PipelineResult>;
}
