import { z } from 'zod';

import { callableErrorDetailsSchema, type CallableErrorReason } from '@/domain/callables';

export type ErrorReason =
  CallableErrorReason | 'offline' | 'timeout' | 'invalidCredentials' | 'fileEmpty' | 'unknown';

/** The error that every service throws. The UI maps `reason` to its text. */
export class ServiceError extends Error {
  readonly reason: ErrorReason;
  readonly retryAfterSec: number | undefined;

  constructor(reason: ErrorReason, message: string, retryAfterSec?: number) {
    super(message);
    this.name = 'ServiceError';
    this.reason = reason;
    this.retryAfterSec = retryAfterSec;
  }
}

const firebaseErrorSchema = z.object({
  code: z.string(),
  details: callableErrorDetailsSchema.optional(),
});

const REASONS_BY_FIREBASE_CODE: Record<string, ErrorReason> = {
  'auth/invalid-credential': 'invalidCredentials',
  'auth/user-not-found': 'invalidCredentials',
  'auth/wrong-password': 'invalidCredentials',
  'auth/network-request-failed': 'unavailable',
  'auth/too-many-requests': 'rateLimited',
  'functions/deadline-exceeded': 'timeout',
  'functions/unavailable': 'unavailable',
  'permission-denied': 'forbidden',
  unauthenticated: 'unauthenticated',
  unavailable: 'unavailable',
  // The Functions and Firestore clients report a failed connection with these two codes.
  'functions/internal': 'unavailable',
  unknown: 'unavailable',
};

export function toServiceError(error: unknown): ServiceError {
  if (error instanceof ServiceError) {
    return error;
  }
  const { code = '', details } = firebaseErrorSchema.safeParse(error).data ?? {};
  const reason = details?.reason ?? REASONS_BY_FIREBASE_CODE[code] ?? 'unknown';
  return new ServiceError(reason, String(error), details?.retryAfterSec);
}
