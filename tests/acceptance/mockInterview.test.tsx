import { screen } from '@testing-library/react-native';

import { SHORT_ANSWER_PATH, TOO_SHORT_ANSWER_PATH } from '@/tests/fixtures/media';
import {
  openLatestAttempt,
  pressButton,
  pressControl,
  recordAnswer,
} from '@/tests/support/app/actions';
import { createAccount, seedAnswers, writeDocuments } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

async function startInterview() {
  await pressButton(/^Mock interview/);
  await pressControl('radio', '3');
  await pressButton('Start interview');
}

async function answerQuestion(phone, questionNumber, sourcePath = SHORT_ANSWER_PATH) {
  phone.camera.sourcePath = sourcePath;
  await pressButton(`Start question ${questionNumber}`);
  await recordAnswer(phone);
  await pressButton('Keep and continue');
}

async function openPastSummary() {
  const account = await createAccount();
  const mockInterviewId = `interview-${account.userId}`;
  const scoresByQuestionId = {
    'tell-me-about-yourself': 90,
    'team-challenge': 50,
    'why-hire-you': 70,
  };
  await seedAnswers(
    account,
    Object.entries(scoresByQuestionId).map(([questionId, overall]) => ({
      questionId,
      attempt: { mockInterviewId },
      feedback: { overall },
    })),
  );
  await writeDocuments({
    [`mockInterviews/${mockInterviewId}`]: {
      userId: account.userId,
      careerTrack: 'finance',
      questionIds: Object.keys(scoresByQuestionId),
      createdAt: new Date(),
    },
  });
  await launchSignedIn(account);
  await pressButton('See all');
  await pressControl('radio', 'Mock interviews');
  await pressButton(/^Finance interview/);
  await screen.findByText('3 of 3 answers scored');
}

test('a three-question interview ends in a summary that copes with a failed answer', async () => {
  const phone = await launchSignedIn();
  await startInterview();

  await answerQuestion(phone, 1);
  await answerQuestion(phone, 2, TOO_SHORT_ANSWER_PATH);
  await answerQuestion(phone, 3);

  expect(await screen.findByText('2 of 3 answers scored')).toBeVisible();
  expect(await screen.findByText(/Not scored$/)).toBeVisible();
  expect(screen.getAllByTestId('numbered-item')).toHaveLength(3);
});

test('an interview started offline resumes at the next question after a restart', async () => {
  const phone = await launchSignedIn();
  await phone.setOnline(false);
  await startInterview();
  await answerQuestion(phone, 1);

  await phone.launchApp();
  await pressButton(/Continue at question 2/);
  await answerQuestion(phone, 2);
  await answerQuestion(phone, 3);
  await phone.setOnline(true);

  expect(await screen.findByText('3 of 3 answers scored')).toBeVisible();
});

test('an interview interrupted on Review resumes with that recording', async () => {
  const phone = await launchSignedIn();
  await startInterview();
  await pressButton('Start question 1');
  await recordAnswer(phone, 21);

  await phone.launchApp();
  await pressButton(/Continue at question 1/);
  await pressButton('Review your answer');

  expect(await screen.findByText('0:21 · Saved on this phone')).toBeVisible();
});

test('each question has one retake', async () => {
  const phone = await launchSignedIn();
  await startInterview();
  await pressButton('Start question 1');
  await recordAnswer(phone);

  await pressButton('Retake (1 left)');
  await pressButton('Delete and retake');
  await recordAnswer(phone);

  expect(screen.getByRole('button', { name: 'Retake used' })).toBeDisabled();
});

test('leaving while recording leads to Review, so it gives no extra retake', async () => {
  await launchSignedIn();
  await startInterview();
  await pressButton('Start question 1');
  await pressButton('Skip and record now');
  await screen.findByText('Recording');

  await pressButton('Close');
  await pressButton('Stop and review');

  expect(await screen.findByText('Retake (1 left)')).toBeVisible();
});

test('a summary reopened from the history shows the mean score', async () => {
  await openPastSummary();

  expect(screen.getByTestId('score-overall')).toHaveTextContent(/^70/);
});

test('a summary marks the strongest and the weakest answer', async () => {
  await openPastSummary();

  const [first, second] = screen.getAllByTestId('interview-answer');
  expect(first).toHaveTextContent(/Strongest/);
  expect(second).toHaveTextContent(/Weakest/);
});

test('a row of the summary opens its Feedback', async () => {
  await openPastSummary();

  await openLatestAttempt();

  expect(await screen.findByText('What to try next')).toBeVisible();
});
