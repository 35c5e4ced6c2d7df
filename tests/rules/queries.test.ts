import { documentId } from 'firebase/firestore';

import { MAX_FEED_PAGE_SIZE } from '@/domain/limits';
import { indexes } from '@/firestore.indexes.json';

import { buildAttempt, PUBLISHED, QUESTION_ID } from '../support/backend/documents';
import { getAccess, setUpRules } from './clients';

const { clients, seedDocuments } = setUpRules();

const OWN = { userId: 'alice' };
const PUBLIC = { status: 'scored', visibility: 'public' };
const FEED = { questionId: QUESTION_ID, ...PUBLIC };
const NEWEST = { createdAt: 'desc' };
const BEST = { overall: 'desc', createdAt: 'desc' };

// Each row has a name, a collection, the equality filters and the sort order.
const OWNER_QUERIES = [
  ['history', 'attempts', OWN, NEWEST],
  ['attempts at a question', 'attempts', { ...OWN, questionId: QUESTION_ID }, NEWEST],
  [
    'scores at a question',
    'attempts',
    { ...OWN, questionId: QUESTION_ID, status: 'scored' },
    NEWEST,
  ],
  ['best attempts', 'attempts', { ...OWN, status: 'scored' }, BEST],
  ['answers of an interview', 'attempts', { ...OWN, mockInterviewId: 'm1' }, {}],
  ['personal questions', 'questions', { ownerId: 'alice' }, { position: 'asc' }],
  ['resumes', 'resumes', OWN, {}],
  ['mock interviews', 'mockInterviews', OWN, NEWEST],
];
const COMMUNITY_QUERIES = [
  ['best answers', 'attempts', FEED, BEST],
  ['newest answers', 'attempts', FEED, NEWEST],
  ["a blocked author's name", 'attempts', { ...OWN, ...PUBLIC }, {}],
];
const SERVER_QUERIES = [
  [
    'best remaining score',
    'attempts',
    { ...OWN, questionId: QUESTION_ID, status: 'scored' },
    { overall: 'desc' },
  ],
  ['stalled resumes', 'resumes', { status: 'uploaded' }, { uploadedAt: 'asc' }],
];

function buildQuery(client, collectionName, filters, order) {
  let query = client.collection(collectionName);
  for (const [fieldName, value] of Object.entries(filters)) {
    query = query.where(fieldName, '==', value);
  }
  for (const [fieldName, direction] of Object.entries(order)) {
    query = query.orderBy(fieldName, direction);
  }
  return query;
}

it.each(OWNER_QUERIES)('only the owner can query %s', async (_, ...definition) => {
  expect(await getAccess(buildQuery(clients.alice, ...definition).get())).toBe('allowed');
  expect(
    await getAccess(
      buildQuery(clients.bob, ...definition)
        .limit(1)
        .get(),
    ),
  ).toBe('denied');
});

describe.each(COMMUNITY_QUERIES)('the query for %s', (_, ...definition) => {
  it.each([
    ['allowed', 'bob', MAX_FEED_PAGE_SIZE],
    ['denied', 'bob', MAX_FEED_PAGE_SIZE + 1],
    ['denied', 'unverifiedAlice', 1],
    ['denied', 'signedOut', 1],
  ])('is %s to %s with limit %i', async (expectedAccess, clientName, limit) => {
    const query = buildQuery(clients[clientName], ...definition).limit(limit);
    expect(await getAccess(query.get())).toBe(expectedAccess);
  });

  it('is denied without a limit', async () => {
    expect(await getAccess(buildQuery(clients.bob, ...definition).get())).toBe('denied');
  });
});

it.each([{ status: 'scored' }, { visibility: 'public' }, { ...PUBLIC, visibility: 'hidden' }])(
  'a feed query filtered only by %j is denied',
  async filters => {
    const query = buildQuery(clients.bob, 'attempts', filters, NEWEST).limit(1);
    expect(await getAccess(query.get())).toBe('denied');
  },
);

it('with 10,000 public answers, each feed page reads only that page', async () => {
  const answerCount = 10_000;
  const entries = Array.from({ length: answerCount }, (_, index) => [
    `attempts/a${index}`,
    buildAttempt('alice', `a${index}`, { ...PUBLISHED, createdAt: new Date(answerCount - index) }),
  ]);
  for (let index = 0; index < answerCount; index += 500) {
    await seedDocuments(Object.fromEntries(entries.slice(index, index + 500)));
  }
  const query = buildQuery(clients.bob, 'attempts', FEED, BEST)
    .orderBy(documentId(), 'desc')
    .limit(MAX_FEED_PAGE_SIZE);

  const firstPage = await query.get();
  const secondPage = await query.startAfter(firstPage.docs.at(-1)).get();

  expect([...firstPage.docs, ...secondPage.docs].map(snapshot => snapshot.ref.path)).toEqual(
    entries.slice(0, 2 * MAX_FEED_PAGE_SIZE).map(([path]) => path),
  );
});

// The emulator does not enforce indexes. Equality filters alone need no composite index.
it('firestore.indexes.json has exactly the composite indexes that the queries need', () => {
  const expectedIndexes = [...OWNER_QUERIES, ...COMMUNITY_QUERIES, ...SERVER_QUERIES]
    .filter(([, , , order]) => Object.keys(order).length > 0)
    .map(([, collectionGroup, filters, order]) => ({
      collectionGroup,
      queryScope: 'COLLECTION',
      fields: [...Object.keys(filters), ...Object.keys(order)].map(fieldPath => ({
        fieldPath,
        order: order[fieldPath] === 'desc' ? 'DESCENDING' : 'ASCENDING',
      })),
    }));
  expect(new Set(indexes)).toEqual(new Set(expectedIndexes));
});
