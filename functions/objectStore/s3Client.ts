import { setTimeout as sleep } from 'node:timers/promises';

import { AwsV4Signer } from 'aws4fetch';

import { SECOND_MS } from '@/domain/limits';

const RETRY_DELAYS_MS = [100, 400];

export interface S3Connection {
  /** `https://BUCKET.HOST` or `https://HOST/BUCKET`, with no trailing slash. */
  bucketUrl: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  method: 'DELETE' | 'GET' | 'HEAD' | 'PUT';
  url: URL;
  headers?: Record<string, string>;
}

interface SendOptions {
  body?: Blob;
  /** Covers every retry and the reading of the response. */
  timeoutMs: number;
  signal?: AbortSignal;
  /** Passes a 404 response to `readResponse` instead of rejecting. */
  allowNotFound?: boolean;
}

interface S3Client {
  /** The signature covers the method, the URL and every header of `request`. */
  presignUrl(request: S3Request, lifetimeMs: number): Promise<string>;
  sendRequest<Result>(
    request: S3Request & SendOptions,
    readResponse: (response: Response) => Promise<Result>,
  ): Promise<Result>;
}

/** Retries network errors, throttling and server errors. Every S3 request here is idempotent. */
async function fetchWithRetries(
  url: URL,
  init: RequestInit & { signal: AbortSignal },
): Promise<Response> {
  for (const delayMs of RETRY_DELAYS_MS) {
    const response = await fetch(url, init).catch(() => init.signal.throwIfAborted());
    if (response && response.status < 500 && response.status !== 429) {
      return response;
    }
    await response?.body?.cancel();
    await sleep(delayMs);
  }
  return fetch(url, init);
}

export function createS3Client(connection: S3Connection, clock: { now(): number }): S3Client {
  const signingKeyCache = new Map<string, ArrayBuffer>();

  function signRequest(request: S3Request, signQuery: boolean): ReturnType<AwsV4Signer['sign']> {
    return new AwsV4Signer({
      ...connection,
      service: 's3',
      method: request.method,
      url: request.url.href,
      headers: request.headers,
      datetime: new Date(clock.now()).toISOString().replace(/[:-]|\.\d+/g, ''),
      cache: signingKeyCache,
      signQuery,
      // By default aws4fetch leaves Content-Type and Content-Length out of the signature.
      allHeaders: true,
    }).sign();
  }

  return {
    async presignUrl(request, lifetimeMs) {
      const url = new URL(request.url);
      url.searchParams.set('X-Amz-Expires', String(lifetimeMs / SECOND_MS));
      return (await signRequest({ ...request, url }, true)).url.href;
    },

    async sendRequest(request, readResponse) {
      const { method, body, timeoutMs, signal, allowNotFound } = request;
      const description = `S3 ${method} ${request.url.pathname}`;
      const { url, headers } = await signRequest(request, false);
      // A compressed response has no Content-Length, or that of the compressed bytes.
      headers.set('Accept-Encoding', 'identity');

      // AbortSignal.timeout() can be garbage-collected inside AbortSignal.any() before it fires.
      const timeoutController = new AbortController();
      const timer = setTimeout(
        () => timeoutController.abort(new Error(`${description} timed out after ${timeoutMs} ms.`)),
        timeoutMs,
      );
      try {
        const response = await fetchWithRetries(url, {
          method,
          headers,
          body,
          // To follow a redirect, fetch would keep a copy of the whole body in memory.
          redirect: 'error',
          signal: AbortSignal.any([timeoutController.signal, ...(signal ? [signal] : [])]),
        });
        if (!response.ok && !(allowNotFound && response.status === 404)) {
          const errorCode = /<Code>(\w+)</.exec(await response.text())?.[1] ?? response.statusText;
          throw new Error(`${description} failed with status ${response.status} (${errorCode}).`);
        }
        return await readResponse(response);
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
