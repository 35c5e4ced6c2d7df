import { onlineManager } from '@tanstack/react-query';
import { getDoc, getDocs, type DocumentReference, type Query } from 'firebase/firestore/lite';
import { httpsCallable, type Functions } from 'firebase/functions';
import type { z } from 'zod';

import type { Dependencies } from '@/dependencies';
import type { CallableName, CallableRequest, CallableResponses } from '@/domain/callables';
import { SECOND_MS } from '@/domain/limits';
import { parseDocument } from '@/domain/primitives';

import { ServiceError, toServiceError } from './serviceError';

export const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;
/** Allows for a cold start. */
const FUNCTION_TIMEOUT_MS = 45 * SECOND_MS;

/** What a service needs to act for the signed-in user. */
export interface UserContext extends Pick<
  Dependencies,
  'clock' | 'fileSystem' | 'firebase' | 'mediaStore'
> {
  userId: string;
}

/** Runs a network request with a timeout. Rejects only with a `ServiceError`. */
export async function sendRequest<Result>(
  request: () => Promise<Result>,
  timeoutMs = REQUEST_TIMEOUT_MS,
): Promise<Result> {
  if (!onlineManager.isOnline()) {
    throw new ServiceError('offline', 'The network is unavailable');
  }
  return new Promise((resolve, reject) => {
    const response = request();
    const timerId = setTimeout(
      () => reject(new ServiceError('timeout', `No response within ${timeoutMs} ms`)),
      timeoutMs,
    );
    response
      .then(resolve, error => reject(toServiceError(error)))
      .finally(() => clearTimeout(timerId));
  });
}

export async function callFunction<Name extends CallableName>(
  functions: Functions,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponses[Name]> {
  const callable = httpsCallable<CallableRequest<Name>, CallableResponses[Name]>(functions, name);
  const response = await sendRequest(() => callable(request), FUNCTION_TIMEOUT_MS);
  return response.data;
}

export async function fetchDocument<Output>(
  schema: z.ZodType<Output>,
  reference: DocumentReference,
): Promise<Output | null> {
  const snapshot = await sendRequest(() => getDoc(reference));
  return snapshot.exists() ? parseDocument(schema, snapshot) : null;
}

export async function fetchDocuments<Output>(
  schema: z.ZodType<Output>,
  query: Query,
): Promise<Output[]> {
  const snapshot = await sendRequest(() => getDocs(query));
  return snapshot.docs.map(document => parseDocument(schema, document));
}
