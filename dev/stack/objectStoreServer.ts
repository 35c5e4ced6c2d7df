import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import cors from 'cors';
import express, { type Express, type Request } from 'express';
import Mustache from 'mustache';

import { DEV_BUCKET_NAME } from '../environment';
import { registerService, type Service } from './lifecycle';
import { listenOnPort } from './ports';

const LIST_PAGE_SIZE = 1000;
const LIST_TEMPLATE = `<?xml version="1.0" encoding="UTF-8"?>
<ListBucketResult xmlns="http://s3.amazonaws.com/doc/2006-03-01/">
  <IsTruncated>{{isTruncated}}</IsTruncated>
  {{#isTruncated}}<NextContinuationToken>{{lastKey}}</NextContinuationToken>{{/isTruncated}}
  {{#keys}}<Contents><Key>{{.}}</Key></Contents>{{/keys}}
</ListBucketResult>`;

type ObjectRequest = Request<{ key: string[] }>;

/** A segment that starts with a dot is a path traversal or an unfinished upload. */
function isValidKey(key: string): boolean {
  return !/(^|[/\\])\./.test(key);
}

function getKey(request: ObjectRequest): string {
  return request.params.key.join('/');
}

async function listKeys(directory: string, prefix: string): Promise<string[]> {
  const prefixDirectory = path.join(directory, prefix.slice(0, prefix.lastIndexOf('/') + 1));
  const entries = await readdir(prefixDirectory, { recursive: true, withFileTypes: true }).catch(
    (error: NodeJS.ErrnoException) => (error.code === 'ENOENT' ? [] : Promise.reject(error)),
  );
  return entries
    .filter(entry => entry.isFile())
    .map(entry => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .filter(key => key.startsWith(prefix) && isValidKey(key))
    .sort();
}

function createApp(directory: string): Express {
  const app = express().use(cors());

  app.get(`/${DEV_BUCKET_NAME}`, async (request, response) => {
    const prefix = String(request.query.prefix ?? '');
    const previousKey = String(request.query['continuation-token'] ?? '');
    const allKeys = isValidKey(prefix) ? await listKeys(directory, prefix) : [];
    const remainingKeys = allKeys.filter(key => key > previousKey);
    const keys = remainingKeys.slice(0, LIST_PAGE_SIZE);
    const page = { keys, lastKey: keys.at(-1), isTruncated: remainingKeys.length > keys.length };
    response.type('xml').send(Mustache.render(LIST_TEMPLATE, page));
  });

  app
    .route(`/${DEV_BUCKET_NAME}/*key`)
    .all((request: ObjectRequest, response, next) =>
      isValidKey(getKey(request)) ? next() : response.sendStatus(400),
    )
    .get((request: ObjectRequest, response) => {
      response.sendFile(
        getKey(request),
        { root: directory },
        (error?: { status?: number } & Error) => {
          if (error && !response.headersSent) {
            response.sendStatus(error.status ?? 404);
          }
        },
      );
    })
    .put(async (request: ObjectRequest, response) => {
      // Like S3, refuse a chunked upload, and never expose an unfinished one.
      if (request.get('Content-Length') === undefined) {
        response.sendStatus(411);
        return;
      }
      const temporaryPath = path.join(directory, `.${randomUUID()}`);
      const filePath = path.join(directory, getKey(request));
      try {
        await writeFile(temporaryPath, request);
        await mkdir(path.dirname(filePath), { recursive: true });
        await rename(temporaryPath, filePath);
        response.end();
      } catch (error) {
        await rm(temporaryPath, { force: true });
        response.status(500).type('text').send(String(error));
      }
    })
    .delete(async (request: ObjectRequest, response) => {
      await rm(path.join(directory, getKey(request)), { force: true });
      response.sendStatus(204);
    });

  return app;
}

/**
 * Serves the part of the S3 protocol that `ObjectStore` uses, with each key as a file path under
 * `directory`. It does not verify signatures, and derives Content-Type from the file extension.
 */
export async function startObjectStoreServer(
  directory: string,
  host: string,
  port: number,
): Promise<Service & { port: number }> {
  await mkdir(directory, { recursive: true });
  const server = http.createServer(createApp(directory));
  const boundPort = await listenOnPort(server, host, port);
  const service = registerService(async () => {
    server.close().closeAllConnections();
    await once(server, 'close');
  });
  return { ...service, port: boundPort };
}
