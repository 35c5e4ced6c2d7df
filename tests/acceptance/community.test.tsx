import { screen, waitFor } from '@testing-library/react-native';

import { findLibraryQuestion, libraryQuestions } from '@/domain/questions';
import {
  openLatestAttempt,
  openQuestion,
  openTab,
  pressButton,
  pressControl,
} from '@/tests/support/app/actions';
import { createAccount, findDocuments, seedAnswersWithMedia } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

const EMPTY_FEED_TEXT = 'Be the first to publish an answer.';

// A feed is shared by all users, so each test takes a question of its own.
const unusedQuestionIds = libraryQuestions.map(question => question.id);
let questionId;
beforeEach(() => {
  questionId = unusedQuestionIds.pop();
});

async function openFeed(account) {
  const phone = await launchSignedIn(account);
  await openQuestion(findLibraryQuestion(questionId));
  await pressButton(/^Community answers/);
  return phone;
}

async function seedPublishedAnswer(authorName, overall = 75) {
  const answer = {
    questionId,
    attempt: { visibility: 'public', authorName },
    feedback: { overall },
  };
  const [attemptId] = await seedAnswersWithMedia(await createAccount(), [answer]);
  return attemptId;
}

async function openOwnAnswer(answer) {
  const account = await createAccount();
  await seedAnswersWithMedia(account, [{ questionId, ...answer }]);
  const phone = await launchSignedIn(account);
  await openLatestAttempt();
  return { account, phone };
}

test('acceptance check 9: a second user sees an answer only while it is published', async () => {
  const { account: author } = await openOwnAnswer({ attempt: { authorName: 'Maya Chen' } });
  await pressControl('switch', 'Publish to community');
  await pressButton('Agree and publish');
  await screen.findByRole('switch', { name: 'Publish to community', checked: true });

  await openFeed();
  expect(await screen.findByTestId('feed-card')).toHaveTextContent(/Maya Chen.*75/);

  await launchSignedIn(author);
  await openLatestAttempt();
  await pressControl('switch', 'Publish to community');
  await screen.findByRole('switch', { name: 'Publish to community', checked: false });

  await openFeed();
  expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeVisible();
});

test('a failed unpublish is not shown as done', async () => {
  const { phone } = await openOwnAnswer({ attempt: { visibility: 'public' } });
  phone.unreachableUrlPattern = /:commit/;

  await pressControl('switch', 'Publish to community');

  expect(await screen.findByText(/We couldn't reach Rehearsa/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Publish to community' })).toBeChecked();
});

test('the owner of a hidden answer sees that it is under review', async () => {
  await openOwnAnswer({ attempt: { visibility: 'hidden' } });

  expect(await screen.findByText(/was reported and is under review/)).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Publish to community' })).toBeDisabled();
});

test('the feed sorts by best, or by newest on request', async () => {
  await seedPublishedAnswer('Best Author', 90);
  await seedPublishedAnswer('Newest Author', 60);
  await openFeed();
  expect((await screen.findAllByTestId('feed-card'))[0]).toHaveTextContent(/Best Author/);

  await pressControl('radio', 'Newest');

  await waitFor(() =>
    expect(screen.getAllByTestId('feed-card')[0]).toHaveTextContent(/Newest Author/),
  );
});

test('the feed mounts one player at a time', async () => {
  await seedPublishedAnswer('First Author');
  await seedPublishedAnswer('Second Author');
  await openFeed();
  await pressButton('Play: Answer by First Author');
  await screen.findByLabelText('Answer by First Author');

  await pressButton('Play: Answer by Second Author');
  await screen.findByLabelText('Answer by Second Author');

  expect(screen.getAllByTestId('video-player')).toHaveLength(1);
});

test('a report is stored with its reason', async () => {
  const attemptId = await seedPublishedAnswer('Maya Chen');
  await openFeed();

  await pressButton('Report');
  await pressControl('radio', 'Spam');
  await pressButton('Send report');
  await screen.findByText(/We've received your report/);

  expect(await findDocuments('reports', 'attemptId', attemptId)).toMatchObject([
    { reason: 'spam' },
  ]);
});

test("blocking removes an author's answers from the feed", async () => {
  await seedPublishedAnswer('Maya Chen');
  await openFeed();

  await pressButton('Block');
  await pressButton('Block this person');

  expect(await screen.findByText(EMPTY_FEED_TEXT)).toBeVisible();
});

test('Profile unblocks an author', async () => {
  await launchSignedIn(await createAccount({ blockedUserIds: ['blocked-author'] }));
  await openTab('Profile');
  await pressButton('Blocked people');

  await pressButton('Unblock');

  expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
});

test('the feed is turned off while offline', async () => {
  const phone = await openFeed();

  await phone.setOnline(false);

  expect(screen.getByText('The community needs a connection')).toBeVisible();
});
