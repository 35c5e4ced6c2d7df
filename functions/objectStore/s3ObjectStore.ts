import { openAsBlob } from 'node:fs';
import { writeFile } from 'node:fs/promises';

import { MEDIA_URL_LIFETIME_MS, MINUTE_MS, SECOND_MS } from '@/domain/limits';

import type { ObjectStore } from '../dependencies';
import { createS3Client, type S3Connection } from './s3Client';

const REQUEST_TIMEOUT_MS = 10 * SECOND_MS;
const TRANSFER_TIMEOUT_MS = 2 * MINUTE_MS;

export interface S3ObjectStoreOptions {
  connection: S3Connection;
  clock: { now(): number };
  requestTimeoutMs?: number;
  transferTimeoutMs?: number;
}

interface ListPage {
  keys: string[];
  nextContinuationToken: string | undefined;
}

async function readListPage(response: Response): Promise<ListPage> {
  // Only deletion lists keys, so the other functions start without the XML parser.
  const { DOMParser } = await import('@xmldom/xmldom');
  const document = new DOMParser().parseFromString(await response.text(), 'text/xml');
  const rootName = document.documentElement?.tagName;
  if (rootName !== 'ListBucketResult') {
    throw new Error(`S3 returned ${rootName}, not ListBucketResult. bucketUrl must name a bucket.`);
  }
  const getTexts = (tagName: string): string[] =>
    Array.from(document.getElementsByTagName(tagName), element => element.textContent ?? '');
  return { keys: getTexts('Key'), nextContinuationToken: getTexts('NextContinuationToken')[0] };
}

async function readObjectSize(response: Response): Promise<number | null> {
  return response.ok ? Number(response.headers.get('Content-Length')) : null;
}

async function discardBody(response: Response): Promise<void> {
  await response.arrayBuffer();
}

export function createS3ObjectStore({
  connection,
  clock,
  requestTimeoutMs = REQUEST_TIMEOUT_MS,
  transferTimeoutMs = TRANSFER_TIMEOUT_MS,
}: S3ObjectStoreOptions): ObjectStore {
  const { presignUrl, sendRequest } = createS3Client(connection, clock);

  function getObjectUrl(key: string): URL {
    const segments = key.split('/');
    // URL normalization would make such a key address another object, or the bucket itself.
    if (segments.some(segment => ['', '.', '..'].includes(segment))) {
      throw new Error(`key "${key}" has an empty or relative path segment.`);
    }
    return new URL(`${connection.bucketUrl}/${segments.map(encodeURIComponent).join('/')}`);
  }

  return {
    async createUploadTarget(key, contentType, sizeBytes) {
      const headers = { 'Content-Type': contentType };
      // HTTP clients set Content-Length themselves, so it is signed but not returned.
      const signedHeaders = { ...headers, 'Content-Length': String(sizeBytes) };
      const url = await presignUrl(
        { method: 'PUT', url: getObjectUrl(key), headers: signedHeaders },
        MEDIA_URL_LIFETIME_MS,
      );
      return { url, headers };
    },

    async createDownloadUrl(key) {
      return presignUrl({ method: 'GET', url: getObjectUrl(key) }, MEDIA_URL_LIFETIME_MS);
    },

    async getObjectSize(key) {
      const url = getObjectUrl(key);
      return sendRequest(
        { method: 'HEAD', url, timeoutMs: requestTimeoutMs, allowNotFound: true },
        readObjectSize,
      );
    },

    async downloadToFile(key, filePath, signal) {
      await sendRequest(
        { method: 'GET', url: getObjectUrl(key), timeoutMs: transferTimeoutMs, signal },
        response => writeFile(filePath, response.body ?? ''),
      );
    },

    async uploadFromFile(key, filePath, contentType, signal) {
      await sendRequest(
        {
          method: 'PUT',
          url: getObjectUrl(key),
          headers: { 'Content-Type': contentType },
          body: await openAsBlob(filePath),
          timeoutMs: transferTimeoutMs,
          signal,
        },
        discardBody,
      );
    },

    async listKeys(prefix) {
      const url = new URL(connection.bucketUrl);
      url.searchParams.set('list-type', '2');
      url.searchParams.set('prefix', prefix);
      const keys: string[] = [];
      while (true) {
        const page = await sendRequest(
          { method: 'GET', url, timeoutMs: requestTimeoutMs },
          readListPage,
        );
        keys.push(...page.keys);
        if (!page.nextContinuationToken) {
          return keys;
        }
        url.searchParams.set('continuation-token', page.nextContinuationToken);
      }
    },

    async deleteObject(key) {
      const url = getObjectUrl(key);
      await sendRequest(
        { method: 'DELETE', url, timeoutMs: requestTimeoutMs, allowNotFound: true },
        discardBody,
      );
    },
  };
}
