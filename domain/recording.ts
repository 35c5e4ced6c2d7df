/**
 * - `capturing`: the camera is writing the file.
 * - `recorded`: the file is complete and the user has not sent it.
 * - `queued`: the user has asked for feedback.
 * - `uploading`: the attempt document exists.
 * - `uploaded`: the server has the file.
 * - `submitted`: the server has accepted the feedback request.
 */
export type RecordingState =
  'capturing' | 'recorded' | 'queued' | 'uploading' | 'uploaded' | 'submitted';

/** The phone's record of a video file. It exists until the attempt is scored or deleted. */
export interface Recording {
  attemptId: string;
  questionId: string;
  mockInterviewId: string | null;
  /** Relative to the documents directory, whose path changes when iOS updates the app. */
  fileName: string;
  durationSec: number;
  recordedAt: number;
  practiceDate: string;
  state: RecordingState;
  /** The failed analysis run that the user asked to repeat, or null for the first request. */
  failedRunId: string | null;
}

export function isAwaitingSubmission({ state }: Recording): boolean {
  return state === 'queued' || state === 'uploading' || state === 'uploaded';
}

export function isPendingUpload(recording: Recording): boolean {
  return recording.state === 'recorded' || isAwaitingSubmission(recording);
}

export function hasAttemptDocument({ state }: Recording): boolean {
  return state === 'uploading' || state === 'uploaded' || state === 'submitted';
}
