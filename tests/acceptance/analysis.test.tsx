import { screen, waitFor, within } from '@testing-library/react-native';

import {
  LONG_ANSWER_KEYWORDS,
  LONG_ANSWER_PATH,
  TOO_SHORT_ANSWER_PATH,
} from '@/tests/fixtures/media';
import { openRecord, openTab, pressButton, recordAnswer } from '@/tests/support/app/actions';
import { createAccount, findDocuments, writeDocuments } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

function getShownScore(name) {
  return Number(within(screen.getByTestId(`score-${name}`)).getByText(/^\d+$/).children[0]);
}

async function requestFeedback(phone, durationSec) {
  await openRecord();
  await recordAnswer(phone, durationSec);
  await pressButton('Get feedback');
}

/** Uploads a recording, then puts its attempt in the given state instead of analyzing it. */
async function simulateAnalysisRun(attemptFields) {
  const account = await createAccount();
  const phone = await launchSignedIn(account);
  phone.unreachableUrlPattern = /requestFeedback/;
  await requestFeedback(phone);
  await screen.findByText(/The upload didn't finish/);

  const [{ id }] = await findDocuments('attempts', 'userId', account.userId);
  const analysisDeadline = new Date(phone.clock.now() + 180_000);
  await writeDocuments({
    [`attempts/${id}`]: { analysisRunId: 'simulated', analysisDeadline, ...attemptFields },
  });
  phone.unreachableUrlPattern = null;
  await pressButton('Try again');
  return phone;
}

test('acceptance check 5: feedback on a 45-second answer is complete and consistent', async () => {
  const phone = await launchSignedIn();
  phone.camera.sourcePath = LONG_ANSWER_PATH;

  await requestFeedback(phone, 45);
  await screen.findByTestId('score-overall');

  const subScores = ['clarity', 'confidence', 'fillerWords', 'eyeContact', 'pace', 'relevance'].map(
    getShownScore,
  );
  expect(subScores.every(Number.isInteger)).toBe(true);
  expect(getShownScore('overall')).toBe(
    Math.round(subScores.reduce((sum, score) => sum + score) / 6),
  );
  expect(screen.getByText(/^\d+ wpm$/)).toBeVisible();
  await waitFor(() =>
    expect(screen.getByTestId('transcript')).toHaveTextContent(
      new RegExp(LONG_ANSWER_KEYWORDS.join('.*'), 'i'),
    ),
  );
  expect(screen.getAllByTestId('numbered-item')).toHaveLength(3);
});

test('acceptance check 6: a 3-second answer is not scored, and stays on the phone', async () => {
  const phone = await launchSignedIn();
  phone.camera.sourcePath = TOO_SHORT_ANSWER_PATH;

  await requestFeedback(phone, 3);

  expect(await screen.findByText("We couldn't hear an answer.")).toBeVisible();
  expect(screen.queryByTestId('score-overall')).toBeNull();
  expect(phone.listFiles()).toHaveLength(1);
});

test('a file that is not a video gets a clear message', async () => {
  const phone = await launchSignedIn();
  phone.camera.sourcePath = __filename;

  await requestFeedback(phone);

  expect(await screen.findByText("We couldn't read this video")).toBeVisible();
});

test('the result reaches Home after the user leaves Feedback, and the recording is deleted', async () => {
  const phone = await launchSignedIn();
  await requestFeedback(phone);
  await screen.findByText('Working on your feedback');

  await pressButton('Back');
  await pressButton('Back');
  await openTab('Home');

  expect(await screen.findByText(/Scored$/)).toBeVisible();
  await waitFor(() => expect(phone.listFiles()).toEqual([]));
});

test('3 minutes without a result shows "Try again"', async () => {
  const phone = await simulateAnalysisRun({ status: 'analyzing', analysisStage: 'scoring' });
  await screen.findByRole('progressbar', { name: 'Scoring and writing your tips' });

  await phone.advanceSeconds(180);

  expect(await screen.findByText('Your feedback took too long')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('"Try again" after an analysis error scores the same recording', async () => {
  await simulateAnalysisRun({ status: 'failed', failureReason: 'internal' });
  await screen.findByText("We couldn't finish your feedback");

  await pressButton('Try again');

  expect(await screen.findByTestId('score-overall')).toBeVisible();
});

test('a recording that hits the rate limit waits with "Please wait a few minutes."', async () => {
  const account = await createAccount();
  await writeDocuments({
    [`rateLimits/feedbackRequests:${account.userId}`]: { eventTimes: Array(30).fill(new Date()) },
  });
  const phone = await launchSignedIn(account);

  await requestFeedback(phone);

  expect(await screen.findByText('Please wait a few minutes.')).toBeVisible();
  expect(phone.listFiles()).toHaveLength(1);
});

test('a failed upload leaves the attempt recorded, and is retried on foreground', async () => {
  const account = await createAccount();
  const phone = await launchSignedIn(account);
  jest.spyOn(phone.mediaStore, 'put').mockRejectedValueOnce(new Error('Connection reset'));
  await requestFeedback(phone);
  await screen.findByText(/The upload didn't finish/);
  expect(await findDocuments('attempts', 'userId', account.userId)).toMatchObject([
    { status: 'recorded' },
  ]);

  await phone.setAppState('active');

  expect(await screen.findByTestId('score-overall')).toBeVisible();
});
