import { serverTimestamp } from 'firebase/firestore';

import { MAX_FILE_NAME_LENGTH } from '@/domain/limits';
import { getResumeKey } from '@/domain/mediaKeys';

import { buildResume } from '../support/backend/documents';
import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients } = setUpRules();

function createResume(overrides = {}, clientName = 'alice') {
  const resume = buildResume('alice', 'r1', { uploadedAt: serverTimestamp(), ...overrides });
  return getAccess(clients[clientName].doc('resumes/r1').set(resume));
}

describe('creating a resume', () => {
  it('is allowed to its owner with the longest file name', async () => {
    expect(await createResume({ fileName: 'é'.repeat(MAX_FILE_NAME_LENGTH) })).toBe('allowed');
  });

  it('is denied with a longer file name', async () => {
    expect(await createResume({ fileName: 'a'.repeat(MAX_FILE_NAME_LENGTH + 1) })).toBe('denied');
  });

  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await createResume({}, clientName)).toBe('denied');
  });

  it.each([
    { status: 'parsed' },
    { skills: ['Python'] },
    { details: {} },
    { fileKey: getResumeKey('bob', 'r1') },
    { uploadedAt: new Date(0) },
  ])('is denied with %j', async overrides => {
    expect(await createResume(overrides)).toBe('denied');
  });
});

it('the owner cannot update a resume', async () => {
  await createResume();
  expect(await getAccess(clients.alice.doc('resumes/r1').update({ status: 'parsed' }))).toBe(
    'denied',
  );
});
