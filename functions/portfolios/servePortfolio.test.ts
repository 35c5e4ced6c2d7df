import { getPosterKey, getVideoKey } from '@/domain/mediaKeys';
import { setUpBackend } from '@/tests/support/backend';
import {
  buildPersonalQuestion,
  buildUser,
  HIDDEN,
  PERSONAL_QUESTION_ID,
  SCORED,
} from '@/tests/support/backend/documents';
import { MEDIA_ORIGIN } from '@/tests/support/backend/fakes';

const backend = setUpBackend();
const { callAs, firestore, seedDocuments, uploadRecording } = backend;
const QUESTION_PATH = `questions/${PERSONAL_QUESTION_ID}`;
let shareSlug;

const requestPortfolio = (subpath = '') =>
  backend.requestPath('portfolio', `/${shareSlug}${subpath}`);

/** The text nodes of the page's `main` element. */
async function readPageText() {
  const [mainHtml] = (await requestPortfolio()).body.match(/<main.*<\/main>/s);
  return mainHtml.split(/\s*<[^>]*>\s*/).filter(Boolean);
}

beforeEach(async () => {
  await seedDocuments({
    'users/alice': buildUser('alice', { targetRole: 'Data analyst' }),
    'portfolios/alice': { userId: 'alice', title: 'My answers', intro: 'Thanks for watching.' },
    [QUESTION_PATH]: buildPersonalQuestion('alice', 'r1'),
  });
  await uploadRecording('alice', 'a1', SCORED);
  await uploadRecording('alice', 'a2', { ...SCORED, questionId: PERSONAL_QUESTION_ID });
  await callAs('alice', 'setPortfolioItems', { attemptIds: ['a2', 'a1'] });
  shareSlug = (await callAs('alice', 'createShare')).url.split('/').at(-1);
});

describe('the page', () => {
  it('shows the profile and the private answers in order, and no score', async () => {
    expect(await readPageText()).toEqual([
      ...['AA', 'Alice Adams', 'Data analyst', 'My answers', 'Thanks for watching.'],
      ...['Question 1 of 2', '0:45', 'How have you used Python in your work?'],
      ...['Question 2 of 2', '0:45', 'Tell me about yourself.'],
    ]);
  });

  it('omits an empty role and intro, and has a default title', async () => {
    await firestore.doc('users/alice').update({ targetRole: null });
    await firestore.doc('portfolios/alice').update({ title: '', intro: '' });
    expect((await readPageText()).slice(1, 4)).toEqual([
      'Alice Adams',
      'Interview portfolio',
      'Question 1 of 2',
    ]);
  });

  it('still shows an answer whose question was removed', async () => {
    await callAs('alice', 'deleteResume', { resumeId: 'r1' });
    expect(await readPageText()).toContain('A question about my own experience');
  });

  it('omits a hidden answer', async () => {
    await uploadRecording('alice', 'a1', HIDDEN);
    expect(await readPageText()).not.toContain('Tell me about yourself.');
  });

  it('says so when it has no answers', async () => {
    await callAs('alice', 'setPortfolioItems', { attemptIds: [] });
    expect((await readPageText()).at(-1)).toContain('no answers to watch');
  });

  it('escapes all user text, and does not render it as a template', async () => {
    const text = '"><script>{{supportEmail}}';
    await firestore.doc('users/alice').update({ displayName: text, targetRole: text });
    await firestore.doc('portfolios/alice').update({ title: text, intro: text });
    await firestore.doc(QUESTION_PATH).update({ text });

    expect((await requestPortfolio()).body).not.toContain('<script');
    const escapedText = '&quot;&gt;&lt;script&gt;{{supportEmail}}';
    expect((await readPageText()).filter(node => node === escapedText)).toHaveLength(5);
  });

  it('opens behind a path prefix and with a trailing slash', async () => {
    const response = await backend.requestPath('portfolio', `/portfolio/${shareSlug}/`);
    expect(response.statusCode).toBe(200);
  });

  it.each(['/', '/null', '/%E0%A4%A', `/${'0'.repeat(32)}`])('is unavailable at %s', async path => {
    expect(await backend.requestPath('portfolio', path)).toMatchObject({
      statusCode: 404,
      body: expect.stringContaining('This portfolio is no longer available.'),
    });
  });
});

describe.each([
  ['video', getVideoKey],
  ['poster', getPosterKey],
])('a %s', (mediaKind, getKey) => {
  it('redirects, uncached, to a signed URL', async () => {
    expect(await requestPortfolio(`/a1/${mediaKind}`)).toMatchObject({
      statusCode: 302,
      headers: {
        Location: `${MEDIA_ORIGIN}/${getKey('alice', 'a1')}`,
        'Cache-Control': 'no-store',
      },
    });
  });

  it.each([
    ['the link is revoked', () => callAs('alice', 'revokeShare')],
    ['the item is removed', () => callAs('alice', 'setPortfolioItems', { attemptIds: ['a2'] })],
    ['the answer is hidden', () => uploadRecording('alice', 'a1', HIDDEN)],
    ['the account is deleted', () => callAs('alice', 'deleteAccount')],
  ])('is unavailable once %s', async (_, action) => {
    await action();
    expect((await requestPortfolio(`/a1/${mediaKind}`)).statusCode).toBe(404);
  });
});

it('tells a server failure apart from a revoked link', async () => {
  jest
    .spyOn(backend.objectStore, 'createDownloadUrl')
    .mockRejectedValue(new Error('Signing failed'));
  expect((await requestPortfolio('/a1/video')).statusCode).toBe(503);
});
