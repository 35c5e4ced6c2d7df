import { screen, within } from '@testing-library/react-native';

import { openLatestAttempt, pressButton, pressElement } from '@/tests/support/app/actions';
import { createAccount, readDocument, seedAnswersWithMedia } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

async function openFeedback(answers = [{}]) {
  const account = await createAccount();
  const attemptIds = await seedAnswersWithMedia(account, answers);
  const phone = await launchSignedIn(account);
  await openLatestAttempt();
  await screen.findByTestId('score-overall');
  return { phone, attemptIds };
}

test('tapping a word plays the video from that word', async () => {
  await openFeedback();

  await pressElement(await screen.findByText('travel'));

  expect(await screen.findByTestId('video-player')).toHaveAccessibilityValue({ now: 3.2 });
});

test('tapping a timeline event seeks the open player to it', async () => {
  await openFeedback();
  await pressButton('Play: Your answer');
  await screen.findByTestId('video-player');

  await pressButton(/“Um” or “uh”/);

  expect(screen.getByTestId('video-player')).toHaveAccessibilityValue({ now: 2 });
});

test('a filler is marked in the transcript', async () => {
  await openFeedback();

  expect(await within(screen.getByTestId('transcript')).findByText('um')).toHaveStyle({
    textDecorationLine: 'underline',
  });
});

test('a sub-score opens to its measured figures', async () => {
  await openFeedback();

  await pressElement(screen.getByTestId('score-eyeContact'));

  expect(screen.getByText(/looked at the camera in 30 of the 60 frames/)).toBeVisible();
});

test('key points and structure parts show whether they were heard', async () => {
  await openFeedback();

  expect(screen.getByLabelText('Who you are: heard')).toBeVisible();
  expect(screen.getByLabelText('Result: not heard')).toBeVisible();
});

test('an off-topic answer is told so beside the overall score', async () => {
  await openFeedback([{ feedback: { overall: 83, warnings: ['offTopic'] } }]);

  expect(screen.getByTestId('score-overall')).toHaveTextContent(/Seems off topic/);
});

test('noisy audio hides the content checklist', async () => {
  await openFeedback([{ feedback: { warnings: ['noisyAudio'] } }]);

  expect(screen.queryByText('Key points')).toBeNull();
});

test('the change is from the previous attempt at the same question', async () => {
  await openFeedback([
    { feedback: { overall: 60 } },
    { questionId: 'why-hire-you', feedback: { overall: 90 } },
    { feedback: { overall: 72 } },
  ]);

  expect(await screen.findByText('Up 12 from your last try')).toBeVisible();
});

test('a change within measurement noise is not shown as a gain', async () => {
  await openFeedback([{ feedback: { overall: 70 } }, { feedback: { overall: 72 } }]);

  expect(await screen.findByText('About the same as your last try')).toBeVisible();
});

test('Retry opens Record with no player mounted', async () => {
  await openFeedback();
  await pressButton('Play: Your answer');
  await screen.findByTestId('video-player');

  await pressButton('Retry');
  await screen.findByTestId('camera');

  expect(screen.queryByTestId('video-player', { includeHiddenElements: true })).toBeNull();
});

test('deleting an attempt removes its feedback from the server and the phone', async () => {
  const { phone, attemptIds } = await openFeedback();

  await pressButton('Delete this answer');
  await pressButton('Delete answer');
  await screen.findByText(/No attempts yet/);

  expect(await readDocument(`feedback/${attemptIds[0]}`)).toBeUndefined();
  expect(await phone.dumpStorage()).not.toContain('travel company');
});
