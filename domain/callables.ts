import { z } from 'zod';

import type { AttemptStatus } from './attempt';
import { emailSchema, passwordSchema, signInCodeSchema } from './credentials';
import { MAX_PORTFOLIO_ITEM_COUNT } from './limits';
import { idSchema } from './primitives';
import { REPORT_REASONS } from './report';
import type { Resume } from './resume';

const mediaRequestSchema = z.object({ key: z.string().max(512) });
const attemptRequestSchema = z.object({ attemptId: idSchema });
const resumeRequestSchema = z.object({ resumeId: idSchema });
const emptyRequestSchema = z.object({}).nullish();

/** The arguments of each callable function, by function name. */
export const callableRequestSchemas = {
  requestCode: z.object({ email: emailSchema }),
  verifyCode: z.object({
    email: emailSchema,
    code: signInCodeSchema,
    newPassword: passwordSchema.nullish(),
  }),
  createUploadTarget: mediaRequestSchema.extend({
    contentType: z.string().max(128),
    sizeBytes: z.int().positive(),
  }),
  getMediaUrl: mediaRequestSchema,
  deleteMedia: mediaRequestSchema,
  requestFeedback: attemptRequestSchema,
  deleteAttempt: attemptRequestSchema,
  reportAttempt: attemptRequestSchema.extend({ reason: z.enum(REPORT_REASONS) }),
  parseResume: resumeRequestSchema,
  generateQuestions: resumeRequestSchema,
  deleteResume: resumeRequestSchema,
  setPortfolioItems: z.object({ attemptIds: z.array(idSchema).max(MAX_PORTFOLIO_ITEM_COUNT) }),
  createShare: emptyRequestSchema,
  revokeShare: emptyRequestSchema,
  deleteAccount: emptyRequestSchema,
};

export type CallableName = keyof typeof callableRequestSchemas;
export type CallableRequest<Name extends CallableName> = z.infer<
  (typeof callableRequestSchemas)[Name]
>;

/** The result of each callable function, by function name. */
export interface CallableResponses {
  requestCode: void;
  verifyCode: { token: string };
  /** The client sends the file to `url` with HTTP PUT and `headers`. */
  createUploadTarget: { url: string; headers: Record<string, string> };
  getMediaUrl: { url: string };
  deleteMedia: void;
  requestFeedback: { status: AttemptStatus };
  deleteAttempt: void;
  reportAttempt: void;
  parseResume: { status: Resume['status'] };
  generateQuestions: { questionIds: string[] };
  deleteResume: void;
  setPortfolioItems: void;
  /** The active link, or a new one if there is none. */
  createShare: { url: string };
  revokeShare: void;
  deleteAccount: void;
}

/** The `details` of every error that a callable function throws on purpose. */
export const callableErrorDetailsSchema = z.object({
  reason: z.enum([
    'unauthenticated',
    'invalidArgument',
    'forbidden',
    'notFound',
    'rateLimited',
    'unavailable',
    'codeIncorrect',
    'codeExpired',
    'codeTriesExceeded',
    'dailyTriesExceeded',
    'fileTooLarge',
    'unsupportedFileType',
    'uploadMissing',
    'questionsExhausted',
    'portfolioEmpty',
  ]),
  /** Present with `rateLimited`. */
  retryAfterSec: z.number().optional(),
});

export type CallableErrorDetails = z.infer<typeof callableErrorDetailsSchema>;
export type CallableErrorReason = CallableErrorDetails['reason'];
