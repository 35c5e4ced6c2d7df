import { readdir, readFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';

import { LOOPBACK_HOST } from '../environment';
import { createTemporaryDirectory, stopServices } from './lifecycle';
import { startObjectStoreServer } from './objectStoreServer';
import { getDevS3Connection } from './settings';
import { waitUntil } from './waitUntil';

let directory;
let objectDirectory;
let server;
let bucketUrl;

beforeEach(async () => {
  directory = await createTemporaryDirectory();
  objectDirectory = path.join(directory.path, '.dev-data');
  server = await startObjectStoreServer(objectDirectory, LOOPBACK_HOST, 0);
  ({ bucketUrl } = getDevS3Connection(LOOPBACK_HOST, server.port));
});

afterEach(() => stopServices([directory, server]));

function putObject(key, body) {
  return fetch(`${bucketUrl}/${key}`, { method: 'PUT', body, duplex: 'half' });
}

function waitForFileCount(fileCount) {
  return waitUntil(async () => (await readdir(objectDirectory)).length === fileCount, {
    description: `${fileCount} files`,
    timeoutMs: 30_000,
  });
}

test('stores an object at its key as a relative path', async () => {
  await putObject('users/alice/upload', 'recording');

  expect(await readFile(path.join(objectDirectory, 'users/alice/upload'), 'utf8')).toBe(
    'recording',
  );
});

test('allows an upload from another origin', async () => {
  const { headers } = await fetch(`${bucketUrl}/upload`, { method: 'OPTIONS' });

  expect(headers.get('Access-Control-Allow-Origin')).toBe('*');
  expect(headers.get('Access-Control-Allow-Methods')).toContain('PUT');
});

test('refuses a key outside its directory', async () => {
  expect((await putObject('..%2Foutside', 'x')).status).toBe(400);
});

test('refuses a chunked upload', async () => {
  expect((await putObject('upload', new Blob(['x']).stream())).status).toBe(411);
});

test('keeps the previous object when an upload is interrupted', async () => {
  await putObject('upload', 'complete');
  const request = http.request(`${bucketUrl}/upload`, {
    method: 'PUT',
    headers: { 'Content-Length': 100 },
  });
  request.on('error', () => {}).write('part');
  await waitForFileCount(2);

  request.destroy();
  await waitForFileCount(1);

  expect(await (await fetch(`${bucketUrl}/upload`)).text()).toBe('complete');
});
