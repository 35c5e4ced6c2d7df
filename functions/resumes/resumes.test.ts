import { MAX_RESUME_BYTES, MEGABYTE, QUESTION_BATCH_SIZE } from '@/domain/limits';
import { getResumeKey } from '@/domain/mediaKeys';
import { parseDocument } from '@/domain/primitives';
import { isPersonalQuestionId, questionSchema } from '@/domain/question';
import { createResumePdf } from '@/tests/fixtures/resumes';
import { getOutcome, repeatAction, setUpBackend } from '@/tests/support/backend';
import { buildResume } from '@/tests/support/backend/documents';

import { RATE_LIMITS } from '../rateLimits/rateLimits';
import { RESUME_UPLOAD_TIMEOUT_MS } from './parseOutcomes';
import { PARSE_TIMEOUT_MS } from './parseResume';

const backend = setUpBackend();
const { callAs, listDocumentIds, readData } = backend;
const INVALID_FILE = 'This text file was renamed.';

const parseResume = resumeId => callAs('alice', 'parseResume', { resumeId });
const generateQuestions = (resumeId = 'r1') => callAs('alice', 'generateQuestions', { resumeId });

/** `file` null creates only the document. */
async function uploadResume(resumeId, file = createResumePdf()) {
  backend.clock.advance(1);
  const uploadedAt = new Date(backend.clock.now());
  await backend.seedDocuments({
    [`resumes/${resumeId}`]: buildResume('alice', resumeId, { uploadedAt }),
  });
  if (file) {
    backend.objectStore.objects.set(getResumeKey('alice', resumeId), await file);
  }
}

async function submitResume(resumeId, file = undefined) {
  await uploadResume(resumeId, file);
  return parseResume(resumeId);
}

/** Makes the next parse await `action` before it downloads the file. */
function interleaveWithParsing(action) {
  const { downloadToFile } = backend.objectStore;
  jest.spyOn(backend.objectStore, 'downloadToFile').mockImplementationOnce(async (...args) => {
    await action();
    await downloadToFile(...args);
  });
}

async function readQuestions() {
  return (await backend.firestore.collection('questions').orderBy('position').get()).docs;
}

it.each(['parseResume', 'generateQuestions', 'deleteResume'])(
  "%s refuses another user's resume",
  async name => {
    await uploadResume('r1');
    expect(await getOutcome(callAs('bob', name, { resumeId: 'r1' }))).toBe('forbidden');
  },
);

describe('parseResume', () => {
  it('stores the skills and the summary of a 1 MB PDF', async () => {
    expect(await submitResume('r1', createResumePdf({ minSizeBytes: MEGABYTE }))).toEqual({
      status: 'parsed',
    });
    expect(await readData('resumes/r1')).toMatchObject({
      status: 'parsed',
      skills: expect.arrayContaining(['Python', 'SQL']),
      summary: expect.stringMatching(/\w/),
      parseDeadline: null,
    });
  });

  it.each([
    ['fileMissing', null],
    ['tooLarge', Buffer.alloc(MAX_RESUME_BYTES + 1)],
    ['unsupportedFormat', INVALID_FILE],
  ])('fails with %s and keeps no file', async (failureReason, file) => {
    expect(await submitResume('r1', file)).toEqual({ status: 'failed' });
    expect(await readData('resumes/r1')).toMatchObject({ status: 'failed', failureReason });
    expect(await backend.objectStore.listKeys('')).toEqual([]);
  });

  it('fails with internal if the object store is unavailable', async () => {
    for (const methodName of ['getObjectSize', 'deleteObject']) {
      jest.spyOn(backend.objectStore, methodName).mockRejectedValue(new Error('ECONNREFUSED'));
    }
    await submitResume('r1');
    expect(await readData('resumes/r1')).toMatchObject({ failureReason: 'internal' });
  });

  it('fails with timeout if parsing does not finish', async () => {
    const controller = new AbortController();
    jest.spyOn(AbortSignal, 'timeout').mockReturnValue(controller.signal);
    backend.objectStore.getObjectSize = () => new Promise(() => controller.abort());
    await submitResume('r1');
    expect(await readData('resumes/r1')).toMatchObject({ failureReason: 'timeout' });
  });

  it('returns the status without parsing again when it is repeated', async () => {
    await submitResume('r1');
    backend.objectStore.objects.clear();
    expect(await parseResume('r1')).toEqual({ status: 'parsed' });
  });

  it('does not recreate a resume that was deleted during parsing', async () => {
    interleaveWithParsing(() => callAs('alice', 'deleteResume', { resumeId: 'r1' }));
    expect(await getOutcome(submitResume('r1'))).toBe('notFound');
    expect(await listDocumentIds('resumes')).toEqual([]);
  });

  it('is rate-limited', async () => {
    await repeatAction(RATE_LIMITS.resumeParses.maxCount, index => submitResume(`r${index}`, null));
    expect(await getOutcome(submitResume('next'))).toBe('rateLimited');
  });
});

describe('replacing a resume', () => {
  beforeEach(async () => {
    await submitResume('r1');
    await generateQuestions();
  });

  it('purges the earlier resume, its file and its questions once the new one has parsed', async () => {
    await submitResume('r2');
    expect(await listDocumentIds('resumes')).toEqual(['r2']);
    expect(await listDocumentIds('questions')).toEqual([]);
    expect(await backend.objectStore.listKeys('')).toEqual([getResumeKey('alice', 'r2')]);
  });

  it('loses nothing if the new file fails', async () => {
    await submitResume('r2', INVALID_FILE);
    expect(await readData('resumes/r1')).toMatchObject({ status: 'parsed' });
    expect(await listDocumentIds('questions')).toHaveLength(QUESTION_BATCH_SIZE);
    expect(await backend.objectStore.listKeys('')).toEqual([getResumeKey('alice', 'r1')]);
  });

  it('keeps only the latest failure', async () => {
    await submitResume('r2', INVALID_FILE);
    await submitResume('r3', INVALID_FILE);
    expect(await listDocumentIds('resumes')).toEqual(['r1', 'r3']);
  });

  it('keeps the newest resume when an older one finishes parsing last', async () => {
    interleaveWithParsing(() => submitResume('r3'));
    await getOutcome(submitResume('r2'));
    expect(await listDocumentIds('resumes')).toEqual(['r3']);
  });
});

describe('failStalledResumes', () => {
  async function readResumeAfterSweep(elapsedMs) {
    backend.clock.advance(elapsedMs);
    await backend.functions.failStalledResumes.run();
    return readData('resumes/r1');
  }

  it('fails a resume that stays uploaded', async () => {
    await uploadResume('r1', null);
    expect(await readResumeAfterSweep(RESUME_UPLOAD_TIMEOUT_MS - 1)).toMatchObject({
      status: 'uploaded',
    });
    expect(await readResumeAfterSweep(1)).toMatchObject({ failureReason: 'fileMissing' });
  });

  it('fails a resume that stays parsing', async () => {
    const resumes = [];
    interleaveWithParsing(async () => {
      resumes.push(await readResumeAfterSweep(PARSE_TIMEOUT_MS - 1), await readResumeAfterSweep(1));
    });
    await submitResume('r1');
    expect(resumes).toMatchObject([{ status: 'parsing' }, { failureReason: 'timeout' }]);
  });
});

describe('generateQuestions', () => {
  beforeEach(() => submitResume('r1'));

  it('stores ten personal questions in the order that it returns them', async () => {
    const { questionIds } = await generateQuestions();
    expect(questionIds.filter(isPersonalQuestionId)).toHaveLength(QUESTION_BATCH_SIZE);
    expect(
      (await readQuestions()).map(snapshot => parseDocument(questionSchema, snapshot)),
    ).toMatchObject(
      questionIds.map(id => ({ id, ownerId: 'alice', sourceResumeId: 'r1', category: 'Personal' })),
    );
  });

  it('repeats no question and no position on a double tap', async () => {
    await Promise.all([generateQuestions(), generateQuestions()]);
    const questions = await readQuestions();
    for (const fieldName of ['text', 'position']) {
      expect(new Set(questions.map(snapshot => snapshot.get(fieldName))).size).toBe(
        2 * QUESTION_BATCH_SIZE,
      );
    }
  });

  it('says when the resume has no new questions', async () => {
    const details = { skills: [], roles: [], projects: [], education: [], achievements: [] };
    await backend.firestore.doc('resumes/r1').update({ details });
    expect(await getOutcome(generateQuestions())).toBe('questionsExhausted');
  });

  it('refuses a resume that is not parsed', async () => {
    await uploadResume('r2');
    expect(await getOutcome(generateQuestions('r2'))).toBe('invalidArgument');
  });
});

describe('deleteResume', () => {
  beforeEach(async () => {
    await submitResume('r1');
    const { questionIds } = await generateQuestions();
    await backend.createScoredAttempt('alice', 'a1', { questionId: questionIds[0] });
    await callAs('alice', 'deleteResume', { resumeId: 'r1' });
  });

  it('removes the resume, its file and its questions', async () => {
    expect(await listDocumentIds('resumes')).toEqual([]);
    expect(await listDocumentIds('questions')).toEqual([]);
    expect(backend.objectStore.objects.has(getResumeKey('alice', 'r1'))).toBe(false);
  });

  it('keeps the attempts and their feedback', async () => {
    expect(await listDocumentIds('attempts')).toEqual(['a1']);
    expect(await listDocumentIds('feedback')).toEqual(['a1']);
  });

  it('can be repeated', async () => {
    expect(await getOutcome(callAs('alice', 'deleteResume', { resumeId: 'r1' }))).toBe('ok');
  });
});
