import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, QUESTION } from '@/tests/support/app/actions';
import { createAccount, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

async function launchWithAnswers(answers) {
  const account = await createAccount();
  await seedAnswers(account, answers);
  return launchSignedIn(account);
}

test('with 0 attempts, Progress offers a first question', async () => {
  await launchSignedIn();
  await pressButton(/^Progress/);

  await pressButton('Pick a question');

  expect(await screen.findByLabelText('Search questions')).toBeVisible();
});

test('with 1 attempt, Progress draws no trend', async () => {
  await launchWithAnswers([{}]);

  await pressButton(/^Progress/);

  expect(await screen.findByText(/This is based on one answer/)).toBeVisible();
  expect(screen.queryByTestId('trend-chart', { includeHiddenElements: true })).toBeNull();
});

test('with 200 attempts, Progress describes its charts and trends in text', async () => {
  await launchWithAnswers([
    ...Array(195).fill({ feedback: { overall: 60, clarity: 50 } }),
    ...Array(5).fill({ feedback: { overall: 85, clarity: 80 } }),
  ]);

  await pressButton(/^Progress/);

  expect(await screen.findByText(/From 60 to 85 over your last 30 answers/)).toBeVisible();
  expect(screen.getByTestId('trend-clarity')).toHaveTextContent(/Up 30/);
  expect(screen.getByText(/your last 200 scored answers/)).toBeVisible();
});

test('Progress names the weakest area and offers the question that scored lowest in it', async () => {
  await launchWithAnswers([{ questionId: QUESTION.id, feedback: { eyeContact: 10 } }, {}]);
  await pressButton(/^Progress/);
  expect(await screen.findByTestId('weakest-area')).toHaveTextContent(/Eye contact/);

  await pressButton('Practise this question');

  expect(await screen.findByRole('heading', { name: QUESTION.text })).toBeVisible();
});

test('Progress works after an offline restart', async () => {
  const phone = await launchWithAnswers([{}]);
  await waitFor(async () => expect(await phone.dumpStorage()).toContain('userStats'));
  await phone.setOnline(false);
  await phone.launchApp();

  await pressButton(/^Progress/);

  expect(await screen.findByText('75 in your only answer so far.')).toBeVisible();
});
