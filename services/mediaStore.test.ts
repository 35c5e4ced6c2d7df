import { UPLOAD_STALL_TIMEOUT_MS, uploadToTarget } from './mediaStore';

jest.useFakeTimers();

function startUpload() {
  const upload = {};
  const fileSystem = {
    uploadFile: ({ onProgress, signal }) =>
      new Promise((resolve, reject) => {
        Object.assign(upload, { reportProgress: onProgress, respond: resolve });
        signal.addEventListener('abort', () => reject(new Error('Aborted')));
      }),
  };
  upload.result = uploadToTarget(
    fileSystem,
    { url: 'signed-url', headers: {} },
    { path: '/video', sizeBytes: 20_000_000 },
    () => {},
  );
  return upload;
}

test('an upload whose progress stops times out', async () => {
  const upload = startUpload();

  upload.reportProgress(0.4);
  jest.advanceTimersByTime(UPLOAD_STALL_TIMEOUT_MS);

  await expect(upload.result).rejects.toMatchObject({ reason: 'timeout' });
});

test('a slow upload completes without any progress event', async () => {
  const upload = startUpload();

  jest.advanceTimersByTime(5 * UPLOAD_STALL_TIMEOUT_MS);
  upload.respond({ statusCode: 200 });

  await expect(upload.result).resolves.toBeUndefined();
});

test('an HTTP error status fails the upload', async () => {
  const upload = startUpload();

  upload.respond({ statusCode: 403 });

  await expect(upload.result).rejects.toMatchObject({ reason: 'unavailable' });
});
