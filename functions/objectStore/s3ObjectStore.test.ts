import { writeFile } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';

import { LOOPBACK_HOST } from '@/dev/environment';
import { createTemporaryDirectory, stopServices } from '@/dev/stack/lifecycle';
import { startObjectStoreServer } from '@/dev/stack/objectStoreServer';
import { listenOnPort, probePort } from '@/dev/stack/ports';
import { getDevS3Connection } from '@/dev/stack/settings';
import { declareObjectStoreContract } from '@/tests/objectStore/contract';

import { createS3ObjectStore } from './s3ObjectStore';

const { signal } = new AbortController();

let directory;
let devServer;
let filePath;

beforeAll(async () => {
  directory = await createTemporaryDirectory();
  devServer = await startObjectStoreServer(directory.path, LOOPBACK_HOST, 0);
  filePath = path.join(directory.path, 'file');
});

afterAll(() => stopServices([directory, devServer]));

function createStore(port, options = {}) {
  const connection = getDevS3Connection(LOOPBACK_HOST, port);
  return createS3ObjectStore({ connection, clock: Date, ...options });
}

describe('the ObjectStore contract against the development server', () => {
  declareObjectStoreContract(() => createStore(devServer.port));
});

test('signs the length and the type of an upload', async () => {
  const { url } = await createStore(devServer.port).createUploadTarget('key', 'video/mp4', 5);

  expect(new URL(url).searchParams.get('X-Amz-SignedHeaders')).toBe(
    'content-length;content-type;host',
  );
});

test('signs a download URL for 15 minutes', async () => {
  const url = await createStore(devServer.port).createDownloadUrl('key');

  expect(new URL(url).searchParams.get('X-Amz-Expires')).toBe('900');
});

test.each(['', 'users/alice/', 'users/alice/../bob/upload'])('rejects the key "%s"', async key => {
  await expect(createStore(devServer.port).deleteObject(key)).rejects.toThrow('path segment');
});

test('rejects when nothing listens on the port', async () => {
  const store = createStore(await probePort(LOOPBACK_HOST, 0));

  await expect(store.getObjectSize('key')).rejects.toThrow('fetch failed');
});

describe('against a faulty server', () => {
  const handleRequest = jest.fn();
  const server = http.createServer(handleRequest);
  let port;

  beforeAll(async () => {
    port = await listenOnPort(server, LOOPBACK_HOST, 0);
  });

  beforeEach(() => handleRequest.mockReset());

  afterAll(() => server.close().closeAllConnections());

  function respondWith(status, body = '') {
    handleRequest.mockImplementation((_, response) => response.writeHead(status).end(body));
  }

  test('does not report a refused request as a missing key', async () => {
    respondWith(403);

    await expect(createStore(port).getObjectSize('key')).rejects.toThrow('status 403');
  });

  test('does not report another XML document as an empty list', async () => {
    respondWith(200, '<ListAllMyBucketsResult/>');

    await expect(createStore(port).listKeys('users/')).rejects.toThrow('must name a bucket');
  });

  test('gives up on a server error after three tries', async () => {
    respondWith(503, '<Error><Code>SlowDown</Code></Error>');

    await expect(createStore(port).deleteObject('key')).rejects.toThrow('503 (SlowDown)');
    expect(handleRequest).toHaveBeenCalledTimes(3);
  });

  test('sends the whole file again after a dropped connection', async () => {
    let receivedText;
    handleRequest
      .mockImplementationOnce(request => request.socket.destroy())
      .mockImplementationOnce(async (request, response) => {
        receivedText = await readText(request);
        response.end();
      });
    await writeFile(filePath, 'recording');

    await createStore(port).uploadFromFile('key', filePath, 'video/mp4', signal);

    expect(receivedText).toBe('recording');
  });

  test('times out when the server does not respond', async () => {
    const store = createStore(port, { requestTimeoutMs: 100 });

    await expect(store.getObjectSize('key')).rejects.toThrow('timed out after 100 ms');
  });

  test('times out when a download stalls', async () => {
    handleRequest.mockImplementation((_, response) => response.write('first part'));
    const store = createStore(port, { transferTimeoutMs: 300 });

    await expect(store.downloadToFile('key', filePath, signal)).rejects.toThrow('timed out');
  });

  test('rejects a download that ends early', async () => {
    handleRequest.mockImplementation((_, response) =>
      response.writeHead(200, { 'Content-Length': 100 }).write('part', () => response.socket.end()),
    );

    await expect(createStore(port).downloadToFile('key', filePath, signal)).rejects.toThrow(
      'terminated',
    );
  });

  test('stops a download when the caller aborts', async () => {
    const controller = new AbortController();
    handleRequest.mockImplementation(() => controller.abort(new Error('Deadline exceeded.')));

    const download = createStore(port).downloadToFile('key', filePath, controller.signal);

    await expect(download).rejects.toThrow('Deadline exceeded.');
  });
});
