import * as logger from 'firebase-functions/logger';
import {
  type CallableFunction,
  type CallableOptions,
  type CallableRequest as HttpsCallableRequest,
  HttpsError,
  onCall,
} from 'firebase-functions/v2/https';
import { z } from 'zod';

import {
  type CallableName,
  type CallableRequest,
  callableRequestSchemas,
  type CallableResponses,
} from '@/domain/callables';

import { requestFeedback } from '../attempts/requestFeedback';
import { deleteAccount, deleteAttempt, deleteResume } from '../deletion/handlers';
import type { BackendDependencies } from '../dependencies';
import { getMediaUrl } from '../mediaAccess/getMediaUrl';
import { createUploadTarget, deleteMedia } from '../mediaAccess/uploads';
import { setPortfolioItems } from '../portfolios/items';
import { createShare, revokeShare } from '../portfolios/shares';
import { reportAttempt } from '../reports/reportAttempt';
import { generateQuestions } from '../resumes/generateQuestions';
import { parseResume } from '../resumes/parseResume';
import { requestCode } from '../signIn/requestCode';
import { verifyCode } from '../signIn/verifyCode';
import { createCallableError } from './errors';
import { identifyActiveUser, identifyAnonymousCaller, identifyVerifiedUser } from './identity';

type Callable<Name extends CallableName> = CallableFunction<
  unknown,
  Promise<CallableResponses[Name]>
>;
export type Callables = { [Name in CallableName]: Callable<Name> };

function parseArguments<Name extends CallableName>(
  name: Name,
  data: unknown,
): CallableRequest<Name> {
  const result = callableRequestSchemas[name].safeParse(data);
  if (!result.success) {
    throw createCallableError('invalidArgument', z.prettifyError(result.error));
  }
  return result.data as CallableRequest<Name>;
}

export function createCallables(
  getDependencies: () => BackendDependencies,
  sharedOptions: CallableOptions<unknown>,
): Callables {
  /** Validates the caller's identity, then the arguments, and then calls `handler`. */
  function defineCallable<Name extends CallableName, Context>(
    name: Name,
    identifyCaller: (
      dependencies: BackendDependencies,
      request: HttpsCallableRequest<unknown>,
    ) => Context | Promise<Context>,
    handler: (context: Context, request: CallableRequest<Name>) => Promise<CallableResponses[Name]>,
    options?: CallableOptions<unknown>,
  ): Callable<Name> {
    return onCall({ ...sharedOptions, ...options }, async request => {
      try {
        const context = await identifyCaller(getDependencies(), request);
        return await handler(context, parseArguments(name, request.data));
      } catch (error) {
        if (error instanceof HttpsError) {
          throw error;
        }
        logger.error(`${name} failed`, error);
        throw createCallableError('unavailable', `${name} failed; the server log has the cause`);
      }
    });
  }

  return {
    requestCode: defineCallable('requestCode', identifyAnonymousCaller, requestCode),
    verifyCode: defineCallable('verifyCode', identifyAnonymousCaller, verifyCode),
    createUploadTarget: defineCallable(
      'createUploadTarget',
      identifyActiveUser,
      createUploadTarget,
    ),
    getMediaUrl: defineCallable('getMediaUrl', identifyActiveUser, getMediaUrl),
    deleteMedia: defineCallable('deleteMedia', identifyActiveUser, deleteMedia),
    requestFeedback: defineCallable('requestFeedback', identifyActiveUser, requestFeedback),
    deleteAttempt: defineCallable('deleteAttempt', identifyActiveUser, deleteAttempt),
    reportAttempt: defineCallable('reportAttempt', identifyActiveUser, reportAttempt),
    // Parsing occupies the event loop, so one file must not delay another.
    parseResume: defineCallable('parseResume', identifyActiveUser, parseResume, {
      memory: '1GiB',
      concurrency: 1,
    }),
    generateQuestions: defineCallable('generateQuestions', identifyActiveUser, generateQuestions),
    deleteResume: defineCallable('deleteResume', identifyActiveUser, deleteResume),
    setPortfolioItems: defineCallable('setPortfolioItems', identifyActiveUser, setPortfolioItems),
    createShare: defineCallable('createShare', identifyActiveUser, createShare),
    revokeShare: defineCallable('revokeShare', identifyActiveUser, revokeShare),
    deleteAccount: defineCallable('deleteAccount', identifyVerifiedUser, deleteAccount, {
      timeoutSeconds: 540,
    }),
  };
}
