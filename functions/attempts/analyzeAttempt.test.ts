import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import { setTimeout } from 'node:timers/promises';

import { ANALYSIS_TIMEOUT_MS } from '@/domain/limits';
import { getPosterKey, getUploadKey, getVideoKey } from '@/domain/mediaKeys';
import { setUpBackend } from '@/tests/support/backend';
import {
  buildFeedbackContent,
  buildPersonalQuestion,
  buildUser,
  PERSONAL_QUESTION_ID,
  QUESTION_ID,
} from '@/tests/support/backend/documents';
import { scoreAnyRecording } from '@/tests/support/backend/fakes';

const backend = setUpBackend();
const { readData, seedDocuments } = backend;

async function startRun(attemptFields = {}) {
  await backend.uploadRecording('alice', 'a1', attemptFields);
  return backend.startRun('alice', 'a1');
}

async function analyzeRecording(attemptFields = {}) {
  const deliverEvent = await startRun(attemptFields);
  await deliverEvent();
  return readData('attempts/a1');
}

/** Makes the next analysis await `action` before it returns a score. */
function interleaveWithAnalysis(action, feedbackOverrides = {}) {
  backend.processRecording.mockImplementationOnce(async request => {
    await action(request);
    return scoreAnyRecording(request, feedbackOverrides);
  });
}

describe('a successful analysis', () => {
  it("scores the attempt, with the measured duration and the author's name", async () => {
    await seedDocuments({ 'users/alice': buildUser('alice', { displayName: 'Alice B' }) });
    expect(await analyzeRecording()).toMatchObject({
      status: 'scored',
      overall: 85,
      durationSec: 44.5,
      authorName: 'Alice B',
      analysisRunId: expect.any(String),
      analysisDeadline: null,
    });
  });

  it('stores the feedback', async () => {
    await analyzeRecording();
    expect(await readData('feedback/a1')).toEqual({
      ...buildFeedbackContent(),
      attemptId: 'a1',
      userId: 'alice',
    });
  });

  it("adds the result to the user's statistics", async () => {
    const { practiceDate } = await analyzeRecording();
    expect(await readData('userStats/alice')).toMatchObject({
      practiceDates: [practiceDate],
      bestScores: { [QUESTION_ID]: 85 },
      recentResults: [{ attemptId: 'a1', category: 'Behavioral', pace: 100, fillersPerMinute: 2 }],
    });
  });

  it('replaces the upload with the video and the poster', async () => {
    await analyzeRecording();
    expect(Object.fromEntries(backend.objectStore.objects)).toEqual({
      [getVideoKey('alice', 'a1')]: Buffer.from('video'),
      [getPosterKey('alice', 'a1')]: Buffer.from('poster'),
    });
  });

  it('reads the key derived from the ids, not the stored one', async () => {
    const videoKey = getVideoKey('bob', 'b1');
    backend.objectStore.objects.set(videoKey, "another user's video");
    let input;
    interleaveWithAnalysis(async ({ inputPath }) => (input = await readFile(inputPath, 'utf8')));
    await analyzeRecording({ videoKey });
    expect(input).toBe('recording');
  });

  it('reports its stage while it runs', async () => {
    let attempt;
    interleaveWithAnalysis(async ({ onStage }) => {
      onStage('transcribing');
      do {
        attempt = await readData('attempts/a1');
      } while (attempt.analysisStage === 'preparing');
    });
    await analyzeRecording();
    expect(attempt).toMatchObject({ status: 'analyzing', analysisStage: 'transcribing' });
  });
});

describe('an answer to a personal question', () => {
  const PATH = `questions/${PERSONAL_QUESTION_ID}`;

  it('is scored against that question', async () => {
    const question = buildPersonalQuestion('alice', 'r1');
    await seedDocuments({ [PATH]: question });
    await analyzeRecording({ questionId: PERSONAL_QUESTION_ID });
    expect(backend.processRecording.mock.lastCall[0].question.keyPoints).toEqual(
      question.keyPoints,
    );
  });

  it.each([
    ['was deleted', {}],
    ["is another user's", { [PATH]: buildPersonalQuestion('bob', 'r1') }],
  ])('fails if the question %s', async (_, documents) => {
    await seedDocuments(documents);
    const attempt = await analyzeRecording({ questionId: PERSONAL_QUESTION_ID });
    expect(attempt).toMatchObject({ status: 'failed', failureReason: 'questionRemoved' });
  });
});

describe('a failed analysis', () => {
  it.each(['tooShort', 'noSpeech', 'invalidMedia'])(
    'records %s and no score',
    async failureReason => {
      backend.processRecording.mockResolvedValue({ status: 'failed', failureReason });
      expect(await analyzeRecording()).toMatchObject({ status: 'failed', failureReason });
      expect(await readData('feedback/a1')).toBeUndefined();
      expect(await readData('userStats/alice')).toBeUndefined();
    },
  );

  it('records an error of the pipeline as internal, and keeps the upload', async () => {
    backend.processRecording.mockRejectedValue(new Error('Worker exited'));
    expect(await analyzeRecording()).toMatchObject({ status: 'failed', failureReason: 'internal' });
    expect(await backend.objectStore.listKeys('')).toEqual([getUploadKey('alice', 'a1')]);
  });

  it.each(['downloadToFile', 'uploadFromFile'])(
    'can be retried after an unavailable object store failed %s',
    async methodName => {
      jest.spyOn(backend.objectStore, methodName).mockRejectedValueOnce(new Error('ECONNREFUSED'));
      expect(await analyzeRecording()).toMatchObject({ failureReason: 'internal' });
      const deliverEvent = await backend.startRun('alice', 'a1');
      await deliverEvent();
      expect(await readData('attempts/a1')).toMatchObject({ status: 'scored' });
    },
  );

  it('aborts the pipeline at the deadline', async () => {
    interleaveWithAnalysis(({ signal }) => setTimeout(ANALYSIS_TIMEOUT_MS, null, { signal }));
    const deliverEvent = await startRun();
    backend.clock.advance(ANALYSIS_TIMEOUT_MS - 50);
    await deliverEvent();
    expect(await readData('attempts/a1')).toMatchObject({ failureReason: 'timeout' });
  });

  it('does not start the pipeline for an event that arrives after the deadline', async () => {
    const deliverEvent = await startRun();
    backend.clock.advance(ANALYSIS_TIMEOUT_MS);
    await deliverEvent();
    expect(backend.processRecording).not.toHaveBeenCalled();
    expect(await readData('attempts/a1')).toMatchObject({ failureReason: 'timeout' });
  });
});

it.each([
  ['success', async () => {}],
  ['an error', () => Promise.reject(new Error('Worker exited'))],
])('removes its temporary files after %s', async (_, action) => {
  interleaveWithAnalysis(action);
  await analyzeRecording();
  const [{ inputPath, outputDirectory }] = backend.processRecording.mock.lastCall;
  expect([inputPath, outputDirectory].filter(path => existsSync(path))).toEqual([]);
});

it('analyzes once for a duplicate event, whether concurrent or late', async () => {
  const deliverEvent = await startRun();
  await Promise.all([deliverEvent(), deliverEvent()]);
  await deliverEvent();
  expect(backend.processRecording).toHaveBeenCalledTimes(1);
  expect((await readData('userStats/alice')).recentResults).toHaveLength(1);
  expect((await readData('rateLimits/feedbackRequests:alice')).eventTimes).toHaveLength(1);
});

describe('a late result after "Try again"', () => {
  function retryAfterDeadline() {
    backend.clock.advance(ANALYSIS_TIMEOUT_MS);
    return backend.startRun('alice', 'a1');
  }

  it('leaves the new run pending', async () => {
    interleaveWithAnalysis(retryAfterDeadline);
    expect(await analyzeRecording()).toMatchObject({ status: 'uploading', failureReason: null });
    expect(await readData('feedback/a1')).toBeUndefined();
  });

  it("does not replace the new run's result", async () => {
    interleaveWithAnalysis(() => retryAfterDeadline().then(deliverEvent => deliverEvent()), {
      overall: 1,
    });
    expect(await analyzeRecording()).toMatchObject({ status: 'scored', overall: 85 });
    expect((await readData('userStats/alice')).recentResults).toHaveLength(1);
  });
});

it('leaves nothing of an attempt after its deletion during analysis', async () => {
  interleaveWithAnalysis(() => backend.callAs('alice', 'deleteAttempt', { attemptId: 'a1' }));
  expect(await analyzeRecording()).toBeUndefined();
  expect(await readData('feedback/a1')).toBeUndefined();
  expect(await backend.objectStore.listKeys('')).toEqual([]);
});

it.each(['uploading', 'analyzing'])(
  'records the timeout of a killed analysis that stayed %s',
  async status => {
    await startRun();
    await backend.firestore.doc('attempts/a1').update({ status });
    backend.clock.advance(ANALYSIS_TIMEOUT_MS - 1);
    await backend.functions.failExpiredAnalyses.run();
    expect(await readData('attempts/a1')).toMatchObject({ status });

    backend.clock.advance(1);
    await backend.functions.failExpiredAnalyses.run();
    expect(await readData('attempts/a1')).toMatchObject({
      status: 'failed',
      failureReason: 'timeout',
    });
  },
);
