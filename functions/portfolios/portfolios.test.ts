import { MAX_PORTFOLIO_ITEM_COUNT } from '@/domain/limits';
import { getOutcome, setUpBackend } from '@/tests/support/backend';
import { PUBLISHED, SCORED } from '@/tests/support/backend/documents';

const { callAs, readData, seedDocuments, uploadRecording } = setUpBackend();

const setItems = attemptIds => callAs('alice', 'setPortfolioItems', { attemptIds });
const createShare = () => callAs('alice', 'createShare');
const revokeShare = () => callAs('alice', 'revokeShare');

beforeEach(async () => {
  await uploadRecording('alice', 'a1', SCORED);
  await uploadRecording('alice', 'a2', SCORED);
});

describe('setPortfolioItems', () => {
  it('stores the order and keeps the text', async () => {
    await seedDocuments({ 'portfolios/alice': { userId: 'alice', title: 'My answers' } });
    await setItems(['a2', 'a1']);
    expect(await readData('portfolios/alice')).toMatchObject({
      title: 'My answers',
      items: [
        { attemptId: 'a2', position: 0 },
        { attemptId: 'a1', position: 1 },
      ],
    });
  });

  it.each([
    ["another user's video", ['b1'], 'forbidden'],
    ['an unscored attempt', ['unscored'], 'invalidArgument'],
    ['a missing attempt', ['missing'], 'notFound'],
    ['a duplicate', ['a2', 'a2'], 'invalidArgument'],
    [
      'too many items',
      Array.from({ length: MAX_PORTFOLIO_ITEM_COUNT + 1 }, (_, index) => `a${index}`),
      'invalidArgument',
    ],
  ])('rejects %s and keeps the items', async (_, attemptIds, reason) => {
    await uploadRecording('bob', 'b1', PUBLISHED);
    await uploadRecording('alice', 'unscored');
    await setItems(['a1']);
    expect(await getOutcome(setItems(attemptIds))).toBe(reason);
    expect(await readData('portfolios/alice')).toMatchObject({ items: [{ attemptId: 'a1' }] });
  });
});

it('an empty portfolio cannot be shared', async () => {
  expect(await getOutcome(createShare())).toBe('portfolioEmpty');
});

it('revoking succeeds when there is no link', async () => {
  expect(await getOutcome(revokeShare())).toBe('ok');
});

describe('a share link', () => {
  let share;
  beforeEach(async () => {
    await setItems(['a1']);
    share = await createShare();
  });

  it('has a 128-bit slug', () => {
    expect(share.url).toMatch(/^https:\/\/rehearsa\.test\/portfolio\/[0-9a-f]{32}$/);
  });

  it('stays the same while it is active', async () => {
    await setItems(['a2']);
    expect(await createShare()).toEqual(share);
  });

  it('is cleared by revoking', async () => {
    await revokeShare();
    expect(await readData('portfolios/alice')).toMatchObject({
      shareSlug: null,
      revokedAt: expect.anything(),
    });
  });

  it('is new after revoking', async () => {
    await revokeShare();
    expect(await createShare()).not.toEqual(share);
  });
});
