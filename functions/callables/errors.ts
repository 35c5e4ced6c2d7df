import { type FunctionsErrorCode, HttpsError } from 'firebase-functions/v2/https';

import type { CallableErrorDetails, CallableErrorReason } from '@/domain/callables';

const ERROR_CODES: Record<CallableErrorReason, FunctionsErrorCode> = {
  unauthenticated: 'unauthenticated',
  invalidArgument: 'invalid-argument',
  forbidden: 'permission-denied',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  unavailable: 'unavailable',
  codeIncorrect: 'invalid-argument',
  codeExpired: 'failed-precondition',
  codeTriesExceeded: 'resource-exhausted',
  dailyTriesExceeded: 'resource-exhausted',
  fileTooLarge: 'invalid-argument',
  unsupportedFileType: 'invalid-argument',
  uploadMissing: 'failed-precondition',
  questionsExhausted: 'failed-precondition',
  portfolioEmpty: 'failed-precondition',
};

/** `message` is for developers. The app chooses the user's text from `reason`. */
export function createCallableError(
  reason: CallableErrorReason,
  message: string,
  extraDetails?: Omit<CallableErrorDetails, 'reason'>,
): HttpsError {
  return new HttpsError(ERROR_CODES[reason], message, { reason, ...extraDetails });
}
