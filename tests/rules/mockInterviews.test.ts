import { MOCK_INTERVIEW_LENGTHS } from '@/domain/mockInterview';
import { CAREER_TRACKS } from '@/domain/question';

import { buildMockInterview } from '../support/backend/documents';
import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients } = setUpRules();
const PATH = 'mockInterviews/m1';

function writeInterview(overrides = {}, clientName = 'alice') {
  return getAccess(clients[clientName].doc(PATH).set(buildMockInterview('alice', overrides)));
}

const createQuestionIds = count => Array.from({ length: count }, (_, index) => `question-${index}`);

describe('creating a mock interview', () => {
  it.each(CAREER_TRACKS)('is allowed for the %s track', async careerTrack => {
    expect(await writeInterview({ careerTrack })).toBe('allowed');
  });

  it.each(MOCK_INTERVIEW_LENGTHS)('is allowed with %i questions', async questionCount => {
    expect(await writeInterview({ questionIds: createQuestionIds(questionCount) })).toBe('allowed');
  });

  it.each([
    { questionIds: createQuestionIds(Math.max(...MOCK_INTERVIEW_LENGTHS) + 1) },
    { questionIds: [] },
    { questionIds: ['a/b', 'c', 'd'] },
    { careerTrack: 'unknown' },
    { createdAt: 0 },
    { overall: 100 },
  ])('is denied with %j', async overrides => {
    expect(await writeInterview(overrides)).toBe('denied');
  });

  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await writeInterview({}, clientName)).toBe('denied');
  });
});

describe('an existing mock interview', () => {
  beforeEach(() => writeInterview());

  it('accepts the same write again', async () => {
    expect(await writeInterview()).toBe('allowed');
  });

  it('cannot be changed', async () => {
    expect(await writeInterview({ careerTrack: 'finance' })).toBe('denied');
  });

  it('can be deleted by its owner, repeatedly', async () => {
    expect(await getAccess(clients.alice.doc(PATH).delete())).toBe('allowed');
    expect(await getAccess(clients.alice.doc(PATH).delete())).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('cannot be deleted by %s', async clientName => {
    expect(await getAccess(clients[clientName].doc(PATH).delete())).toBe('denied');
  });
});
