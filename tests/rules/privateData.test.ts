import {
  buildAttempt,
  buildMockInterview,
  buildPersonalQuestion,
  buildResume,
  buildUser,
  SCORED,
} from '../support/backend/documents';
import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients, seedDocuments } = setUpRules();

const PRIVATE_DOCUMENTS = {
  'users/alice': buildUser('alice'),
  'attempts/a1': buildAttempt('alice', 'a1', SCORED),
  'feedback/a1': { attemptId: 'a1', userId: 'alice' },
  'resumes/r1': buildResume('alice', 'r1'),
  'questions/personal_1': buildPersonalQuestion('alice', 'r1'),
  'portfolios/alice': { userId: 'alice', shareSlug: 's1' },
  'mockInterviews/m1': buildMockInterview('alice'),
  'userStats/alice': { practiceDates: [] },
};
const SERVER_ONLY_PATHS = [
  'reports/b1:alice',
  'signInCodes/alice',
  'rateLimits/uploads:alice',
  'tombstones/attempt:alice:a1',
  'unknownCollection/alice',
];
const OWNER_FIELDS = { userId: 'alice', ownerId: 'alice', reporterId: 'alice' };

describe.each(Object.entries(PRIVATE_DOCUMENTS))('%s', (path, data) => {
  beforeEach(() => seedDocuments({ [path]: data }));

  it('can be read by its owner', async () => {
    expect(await getAccess(clients.alice.doc(path).get())).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('cannot be read or listed by %s', async clientName => {
    const reference = clients[clientName].doc(path);
    expect(await getAccess(reference.get())).toBe('denied');
    expect(await getAccess(reference.parent.limit(1).get())).toBe('denied');
  });
});

it.each(['attempts', 'feedback', 'resumes', 'mockInterviews', 'questions'])(
  'only a signed-in user learns that a document of %s is missing',
  async collectionName => {
    const path = `${collectionName}/missing`;
    expect((await clients.alice.doc(path).get()).exists).toBe(false);
    expect(await getAccess(clients.signedOut.doc(path).get())).toBe('denied');
  },
);

it.each(['users/alice', 'attempts/a1', 'resumes/r1', 'portfolios/alice'])(
  'the owner cannot delete %s, which needs a purge on the server',
  async path => {
    await seedDocuments(PRIVATE_DOCUMENTS);
    expect(await getAccess(clients.alice.doc(path).delete())).toBe('denied');
  },
);

it.each(['feedback/a1', 'questions/personal_1', 'userStats/alice', ...SERVER_ONLY_PATHS])(
  'no client can write %s',
  async path => {
    const reference = clients.alice.doc(path);
    expect(await getAccess(reference.set(OWNER_FIELDS))).toBe('denied');
    await seedDocuments({ [path]: OWNER_FIELDS });
    expect(await getAccess(reference.update({ overall: 100 }))).toBe('denied');
    expect(await getAccess(reference.delete())).toBe('denied');
  },
);

it.each(SERVER_ONLY_PATHS)('no client can read %s', async path => {
  await seedDocuments({ [path]: OWNER_FIELDS });
  expect(await getAccess(clients.alice.doc(path).get())).toBe('denied');
});
