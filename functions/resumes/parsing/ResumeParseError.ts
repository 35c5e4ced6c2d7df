import type { ResumeFailureReason } from '@/domain/resume';

/** A defect of the uploaded file, as opposed to a defect of the parser. */
export class ResumeParseError extends Error {
  readonly failureReason: ResumeFailureReason;

  constructor(failureReason: ResumeFailureReason, options?: ErrorOptions) {
    super(`Resume rejected with failureReason "${failureReason}".`, options);
    this.name = 'ResumeParseError';
    this.failureReason = failureReason;
  }
}
