import {
  ANALYSIS_TIMEOUT_MS,
  MAX_RESUME_BYTES,
  MAX_UPLOADS_PER_HOUR,
  MAX_VIDEO_BYTES,
} from '@/domain/limits';
import {
  getPosterKey,
  getResumeKey,
  getUploadKey,
  getVideoKey,
  RECORDING_CONTENT_TYPE,
} from '@/domain/mediaKeys';
import { RESUME_CONTENT_TYPES } from '@/domain/resume';
import { getOutcome, repeatAction, setUpBackend } from '@/tests/support/backend';
import { buildResume, HIDDEN, PUBLISHED, SCORED } from '@/tests/support/backend/documents';

import { UPLOAD_LIFETIME_MS } from './uploadExpiry';

const backend = setUpBackend();
const { callAs, seedDocuments, uploadRecording } = backend;
const UPLOAD_KEY = getUploadKey('alice', 'a1');
const VIDEO_KEY = getVideoKey('alice', 'a1');
const POSTER_KEY = getPosterKey('alice', 'a1');
const RESUME_KEY = getResumeKey('alice', 'r1');
const ALL_KEYS = [UPLOAD_KEY, VIDEO_KEY, POSTER_KEY, RESUME_KEY];
const RECORDING = {
  key: UPLOAD_KEY,
  contentType: RECORDING_CONTENT_TYPE,
  sizeBytes: MAX_VIDEO_BYTES,
};
const RESUME = {
  key: RESUME_KEY,
  contentType: RESUME_CONTENT_TYPES.pdf,
  sizeBytes: MAX_RESUME_BYTES,
};

async function seedMedia(attemptFields = {}) {
  await uploadRecording('alice', 'a1', attemptFields);
  await seedDocuments({ 'resumes/r1': buildResume('alice', 'r1') });
  ALL_KEYS.forEach(key => backend.objectStore.objects.set(key, 'bytes'));
}

const requestTarget = request => callAs('alice', 'createUploadTarget', request);

describe('createUploadTarget', () => {
  beforeEach(() => seedMedia());

  describe.each([RECORDING, RESUME, { ...RESUME, contentType: RESUME_CONTENT_TYPES.docx }])(
    'for $contentType',
    request => {
      it('binds the target to the type and the largest size', async () => {
        expect(await requestTarget(request)).toEqual({
          url: expect.stringContaining(request.key),
          headers: {
            'content-type': request.contentType,
            'content-length': `${request.sizeBytes}`,
          },
        });
      });

      it('rejects one byte more', async () => {
        const sizeBytes = request.sizeBytes + 1;
        expect(await getOutcome(requestTarget({ ...request, sizeBytes }))).toBe('fileTooLarge');
      });

      it('rejects another type', async () => {
        const contentType = 'text/html';
        expect(await getOutcome(requestTarget({ ...request, contentType }))).toBe(
          'unsupportedFileType',
        );
      });
    },
  );

  it('needs the document to exist', async () => {
    const key = getUploadKey('alice', 'missing');
    expect(await getOutcome(requestTarget({ ...RECORDING, key }))).toBe('notFound');
  });

  it('refuses to overwrite a parsed resume', async () => {
    await seedDocuments({ 'resumes/r1': buildResume('alice', 'r1', { status: 'parsed' }) });
    expect(await getOutcome(requestTarget(RESUME))).toBe('forbidden');
  });

  it('accepts a new upload once the analysis has expired', async () => {
    await backend.startRun('alice', 'a1');
    backend.clock.advance(ANALYSIS_TIMEOUT_MS);
    expect(await getOutcome(requestTarget(RECORDING))).toBe('ok');
  });

  it('is rate-limited', async () => {
    await repeatAction(MAX_UPLOADS_PER_HOUR, () => requestTarget(RECORDING));
    expect(await getOutcome(requestTarget(RESUME))).toBe('rateLimited');
  });
});

describe.each(['createUploadTarget', 'deleteMedia'])('%s', functionName => {
  const callWithKey = (userId, key) =>
    getOutcome(callAs(userId, functionName, { ...RECORDING, key }));

  it.each([
    ['bob', UPLOAD_KEY],
    ['bob', RESUME_KEY],
    ['bob', getUploadKey('bob', 'a1')],
    ['alice', VIDEO_KEY],
    ['alice', POSTER_KEY],
  ])('refuses %s the key %s', async (userId, key) => {
    await seedMedia();
    expect(await callWithKey(userId, key)).toBe('forbidden');
  });

  it.each(['uploading', 'analyzing', 'scored'])('refuses an attempt that is %s', async status => {
    await seedMedia({ status });
    expect(await callWithKey('alice', UPLOAD_KEY)).toBe('forbidden');
  });
});

it.each([UPLOAD_KEY, RESUME_KEY])('deleteMedia deletes only %s, and can be repeated', async key => {
  await seedMedia();
  await repeatAction(2, () => callAs('alice', 'deleteMedia', { key }));
  expect(await backend.objectStore.listKeys('')).toEqual(ALL_KEYS.filter(other => other !== key));
});

describe('getMediaUrl', () => {
  const requestUrl = (userId, key) => callAs(userId, 'getMediaUrl', { key });

  it.each(ALL_KEYS)('gives the owner a URL for %s', async key => {
    await seedMedia(HIDDEN);
    expect(await requestUrl('alice', key)).toEqual({ url: expect.stringContaining(key) });
  });

  it.each([
    ['ok', VIDEO_KEY, PUBLISHED],
    ['ok', POSTER_KEY, PUBLISHED],
    ['forbidden', UPLOAD_KEY, PUBLISHED],
    ['forbidden', RESUME_KEY, PUBLISHED],
    ['forbidden', VIDEO_KEY, SCORED],
    ['forbidden', POSTER_KEY, SCORED],
    ['forbidden', VIDEO_KEY, HIDDEN],
    ['forbidden', getVideoKey('carol', 'a1'), PUBLISHED],
  ])('gives another user %s for %s with %j', async (expectedOutcome, key, attemptFields) => {
    await seedMedia(attemptFields);
    expect(await getOutcome(requestUrl('bob', key))).toBe(expectedOutcome);
  });

  it('reports a missing key', async () => {
    expect(await getOutcome(requestUrl('alice', VIDEO_KEY))).toBe('notFound');
  });

  it.each([
    '',
    'users/bob/',
    `users/bob/../../${RESUME_KEY}`,
    'users/bob/resumes/..',
    'users/bob/resumes/r1?acl',
  ])('rejects the malformed key %j', async key => {
    expect(await getOutcome(requestUrl('bob', key))).toBe('invalidArgument');
  });
});

describe('deleteExpiredUploads', () => {
  async function listKeysAfterSweep(elapsedMs) {
    backend.clock.advance(elapsedMs);
    await backend.functions.deleteExpiredUploads.run();
    return backend.objectStore.listKeys('');
  }

  it('deletes an upload after 7 days without a score', async () => {
    await uploadRecording('alice', 'a1');
    await requestTarget(RECORDING);
    expect(await listKeysAfterSweep(UPLOAD_LIFETIME_MS - 1)).toEqual([UPLOAD_KEY]);
    expect(await listKeysAfterSweep(1)).toEqual([]);
    expect(await backend.readData('attempts/a1')).not.toHaveProperty('uploadExpiresAt');
  });

  it('deletes an upload that arrived after scoring, and keeps the video', async () => {
    await backend.createScoredAttempt('alice', 'a1');
    backend.objectStore.objects.set(UPLOAD_KEY, 'late upload');
    expect(await listKeysAfterSweep(UPLOAD_LIFETIME_MS)).toEqual([VIDEO_KEY, POSTER_KEY]);
  });

  it('deletes a file that arrived after its resume had failed', async () => {
    await seedDocuments({ 'resumes/r1': buildResume('alice', 'r1') });
    await callAs('alice', 'parseResume', { resumeId: 'r1' });
    backend.objectStore.objects.set(RESUME_KEY, 'late upload');
    expect(await listKeysAfterSweep(UPLOAD_LIFETIME_MS)).toEqual([]);
  });
});
