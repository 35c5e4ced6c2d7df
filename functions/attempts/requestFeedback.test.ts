import {
  ANALYSIS_TIMEOUT_MS,
  HOUR_MS,
  MAX_FEEDBACK_REQUESTS_PER_HOUR,
  MAX_VIDEO_BYTES,
  MINUTE_MS,
} from '@/domain/limits';
import { countOutcomes, getOutcome, repeatAction, setUpBackend } from '@/tests/support/backend';

const backend = setUpBackend();
const { callAs, readData, uploadRecording } = backend;

const requestFeedback = (attemptId = 'a1') => callAs('alice', 'requestFeedback', { attemptId });

async function submitRecording(attemptId) {
  await uploadRecording('alice', attemptId);
  return requestFeedback(attemptId);
}

it('starts a run with a deadline', async () => {
  expect(await submitRecording('a1')).toEqual({ status: 'uploading' });
  const attempt = await readData('attempts/a1');
  expect(attempt).toMatchObject({ status: 'uploading', analysisRunId: expect.any(String) });
  expect(attempt.analysisDeadline.toMillis()).toBe(backend.clock.now() + ANALYSIS_TIMEOUT_MS);
});

it('counts concurrent requests for one attempt once', async () => {
  await uploadRecording('alice', 'a1');
  await Promise.all([requestFeedback(), requestFeedback(), requestFeedback()]);
  expect((await readData('rateLimits/feedbackRequests:alice')).eventTimes).toHaveLength(1);
});

it('replaces a run only when it has expired', async () => {
  await submitRecording('a1');
  const { analysisRunId } = await readData('attempts/a1');
  backend.clock.advance(ANALYSIS_TIMEOUT_MS - 1);
  await requestFeedback();
  expect(await readData('attempts/a1')).toMatchObject({ analysisRunId });
  backend.clock.advance(1);
  await requestFeedback();
  expect(await readData('attempts/a1')).not.toMatchObject({ analysisRunId });
});

it.each(['timeout', 'internal'])('retries after the failure %s', async failureReason => {
  await uploadRecording('alice', 'a1', { status: 'failed', failureReason });
  await requestFeedback();
  expect(await readData('attempts/a1')).toMatchObject({ status: 'uploading', failureReason: null });
});

it.each(['tooShort', 'noSpeech', 'invalidMedia', 'questionRemoved'])(
  'returns the status after the failure %s',
  async failureReason => {
    await uploadRecording('alice', 'a1', { status: 'failed', failureReason });
    expect(await requestFeedback()).toEqual({ status: 'failed' });
  },
);

it('returns the status of a scored attempt, whose upload is gone', async () => {
  await backend.createScoredAttempt('alice', 'a1');
  expect(await requestFeedback()).toEqual({ status: 'scored' });
});

it("refuses another user's attempt", async () => {
  await uploadRecording('bob', 'a1');
  expect(await getOutcome(requestFeedback())).toBe('forbidden');
});

it('reports a missing attempt', async () => {
  expect(await getOutcome(requestFeedback())).toBe('notFound');
});

it.each([
  ['uploadMissing', async () => null],
  ['fileTooLarge', async () => MAX_VIDEO_BYTES + 1],
  ['unavailable', () => Promise.reject(new Error('ECONNREFUSED'))],
])('leaves the attempt recorded and uncounted after %s', async (reason, getObjectSize) => {
  backend.objectStore.getObjectSize = getObjectSize;
  expect(await getOutcome(submitRecording('a1'))).toBe(reason);
  expect(await readData('attempts/a1')).toMatchObject({ status: 'recorded' });
  expect(await backend.listDocumentIds('rateLimits')).toEqual([]);
});

describe('the hourly limit', () => {
  it('holds under concurrent calls', async () => {
    await repeatAction(MAX_FEEDBACK_REQUESTS_PER_HOUR + 5, index =>
      uploadRecording('alice', `a${index}`),
    );
    const attemptIds = await backend.listDocumentIds('attempts');
    expect(await countOutcomes(attemptIds.map(requestFeedback))).toEqual({
      ok: MAX_FEEDBACK_REQUESTS_PER_HOUR,
      rateLimited: 5,
    });
  });

  it('allows one more request when the oldest is an hour old, and says when that is', async () => {
    await submitRecording('oldest');
    backend.clock.advance(HOUR_MS - MINUTE_MS);
    await repeatAction(MAX_FEEDBACK_REQUESTS_PER_HOUR - 1, index => submitRecording(`a${index}`));

    await expect(submitRecording('waiting')).rejects.toMatchObject({
      code: 'resource-exhausted',
      details: { reason: 'rateLimited', retryAfterSec: 60 },
    });
    backend.clock.advance(MINUTE_MS);
    expect(await getOutcome(requestFeedback('waiting'))).toBe('ok');
    expect(await getOutcome(submitRecording('next'))).toBe('rateLimited');
  });
});
