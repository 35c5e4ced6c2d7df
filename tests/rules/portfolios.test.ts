import { MAX_PORTFOLIO_INTRO_LENGTH, MAX_PORTFOLIO_TITLE_LENGTH } from '@/domain/limits';

import { getAccess, OTHER_CLIENT_NAMES, setUpRules } from './clients';

const { clients, seedDocuments } = setUpRules();
const TEXT = { userId: 'alice', title: 'My answers', intro: 'First line.\nSecond line.' };
const SHARED_PORTFOLIO = {
  'portfolios/alice': {
    userId: 'alice',
    items: [{ attemptId: 'a1', position: 0 }],
    shareSlug: 's1',
  },
};

function mergePortfolio(overrides = {}, clientName = 'alice') {
  const reference = clients[clientName].doc('portfolios/alice');
  return getAccess(reference.set({ ...TEXT, ...overrides }, { merge: true }));
}

describe.each([
  ['creating a portfolio', {}],
  ['updating a portfolio that the server created', SHARED_PORTFOLIO],
])('%s', (_, storedDocuments) => {
  beforeEach(() => seedDocuments(storedDocuments));

  it('is allowed to its owner with empty text', async () => {
    expect(await mergePortfolio({ title: '', intro: '' })).toBe('allowed');
  });

  it.each(OTHER_CLIENT_NAMES)('is denied to %s', async clientName => {
    expect(await mergePortfolio({}, clientName)).toBe('denied');
  });

  it.each([
    ['title', MAX_PORTFOLIO_TITLE_LENGTH],
    ['intro', MAX_PORTFOLIO_INTRO_LENGTH],
  ])('limits %s to %i characters', async (fieldName, maxLength) => {
    expect(await mergePortfolio({ [fieldName]: 'é'.repeat(maxLength + 1) })).toBe('denied');
    expect(await mergePortfolio({ [fieldName]: 'é'.repeat(maxLength) })).toBe('allowed');
  });

  it.each([
    { shareSlug: 'chosen-slug' },
    { items: [{ attemptId: 'attempt-of-bob', position: 0 }] },
    { revokedAt: null },
    { userId: 'bob' },
    { title: 7 },
  ])('is denied with %j', async overrides => {
    expect(await mergePortfolio(overrides)).toBe('denied');
  });
});

it("the owner cannot remove the server's fields by overwriting the portfolio", async () => {
  await seedDocuments(SHARED_PORTFOLIO);
  expect(await getAccess(clients.alice.doc('portfolios/alice').set(TEXT))).toBe('denied');
});
