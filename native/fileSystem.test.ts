import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';

import { fileSystem } from './fileSystem';

jest.mock('react-native-blob-util', () => ({
  fetch: jest.fn(),
  wrap: path => `ReactNativeBlobUtil-file://${path}`,
  fs: {
    dirs: { DocumentDir: '/documents' },
    df: jest.fn(),
    exists: jest.fn(),
    stat: jest.fn(),
    unlink: jest.fn(),
  },
}));

const PATH = '/cache/My Résumé #1 100%.pdf';
const URI = 'file:///cache/My%20R%C3%A9sum%C3%A9%20%231%20100%25.pdf';
const UPLOAD_URL = 'https://storage.test/key?signature=a%2Fb';
const HEADERS = { 'content-type': 'application/pdf' };

let request;

function createRequest() {
  const methods = { uploadProgress: jest.fn() };
  const promise = new Promise((resolve, reject) => {
    methods.respond = status => resolve({ info: () => ({ status }) });
    methods.cancel = () => reject(new Error('canceled'));
  });
  return Object.assign(promise, methods);
}

function startUpload(overrides = {}) {
  return fileSystem.uploadFile({
    path: PATH,
    url: UPLOAD_URL,
    headers: HEADERS,
    onProgress: jest.fn(),
    signal: new AbortController().signal,
    ...overrides,
  });
}

beforeEach(() => {
  jest.resetAllMocks();
  request = createRequest();
  BlobUtil.fetch.mockReturnValue(request);
  BlobUtil.fs.exists.mockResolvedValue(true);
});

test('resolves a file name in the documents directory', () => {
  expect(fileSystem.getDocumentPath('answer.mp4')).toBe('/documents/answer.mp4');
});

test('percent-encodes a file URI', async () => {
  await expect(fileSystem.getFileUri(PATH)).resolves.toBe(URI);
});

test('returns the size of a file', async () => {
  BlobUtil.fs.stat.mockResolvedValue({ size: 2048 });

  await expect(fileSystem.getFileSize(PATH)).resolves.toBe(2048);
});

test('returns a null size for a missing file', async () => {
  BlobUtil.fs.exists.mockResolvedValue(false);

  await expect(fileSystem.getFileSize(PATH)).resolves.toBeNull();
});

test.each([
  ['ios', { free: 5_000_000_000, total: 64_000_000_000 }],
  ['android', { internal_free: '5000000000', external_free: '-1' }],
])('returns free bytes as a number on %s', async (platform, usage) => {
  jest.replaceProperty(Platform, 'OS', platform);
  BlobUtil.fs.df.mockResolvedValue(usage);

  await expect(fileSystem.getFreeBytes()).resolves.toBe(5_000_000_000);
});

describe('deleteFile', () => {
  beforeEach(() => {
    BlobUtil.fs.unlink.mockRejectedValue(new Error('Failed to delete'));
  });

  test('succeeds for a missing file', async () => {
    BlobUtil.fs.exists.mockResolvedValue(false);

    await expect(fileSystem.deleteFile(PATH)).resolves.toBeUndefined();
  });

  test('rejects if the file remains', async () => {
    await expect(fileSystem.deleteFile(PATH)).rejects.toThrow('Failed to delete');
  });
});

describe('uploadFile', () => {
  test.each([
    ['ios', URI],
    ['android', PATH],
  ])('passes a path with reserved characters in the form that %s opens', async (platform, body) => {
    jest.replaceProperty(Platform, 'OS', platform);
    request.respond(200);

    await startUpload();

    expect(BlobUtil.fetch).toHaveBeenCalledWith('PUT', UPLOAD_URL, HEADERS, BlobUtil.wrap(body));
  });

  test.each([200, 403])('resolves with status %d without a progress event', async statusCode => {
    request.respond(statusCode);

    await expect(startUpload()).resolves.toEqual({ statusCode });
  });

  test('reports progress only when the total is known', async () => {
    const onProgress = jest.fn();
    startUpload({ onProgress });
    await new Promise(setImmediate);
    const [emitProgress] = request.uploadProgress.mock.lastCall;

    emitProgress(10, -1);
    emitProgress(50, 200);

    expect(onProgress.mock.calls).toEqual([[0.25]]);
  });

  test('cancels the request on abort', async () => {
    const controller = new AbortController();
    const upload = startUpload({ signal: controller.signal });
    await new Promise(setImmediate);

    controller.abort();

    await expect(upload).rejects.toThrow('canceled');
  });

  test('sends nothing if the signal has already aborted', async () => {
    await expect(startUpload({ signal: AbortSignal.abort() })).rejects.toThrow('aborted');
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });

  test('sends nothing for a missing file', async () => {
    BlobUtil.fs.exists.mockResolvedValue(false);

    await expect(startUpload()).rejects.toThrow(`No file exists at path ${PATH}`);
    expect(BlobUtil.fetch).not.toHaveBeenCalled();
  });
});
