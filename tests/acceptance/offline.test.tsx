import { screen, waitFor } from '@testing-library/react-native';

import {
  openLatestAttempt,
  openRecord,
  openTab,
  pressButton,
  recordAnswer,
} from '@/tests/support/app/actions';
import { countFeedbackRequests, createAccount, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

test('acceptance check 11: an offline recording survives a restart and uploads on reconnection', async () => {
  const account = await createAccount();
  const phone = await launchSignedIn(account);
  await phone.setOnline(false);
  await openRecord();
  await recordAnswer(phone);
  expect(screen.getByRole('button', { name: 'Get feedback' })).toBeDisabled();
  await pressButton('Save for later');

  await phone.launchApp();
  expect(await screen.findByTestId('pending-upload')).toHaveTextContent(/Recorded/);
  await phone.setOnline(true);

  expect(await screen.findByText(/Scored$/)).toBeVisible();
  expect(await countFeedbackRequests(account)).toBe(1);
});

test('a cold start with no network shows the banner and the library', async () => {
  const phone = await launchSignedIn();
  await phone.setOnline(false);

  await phone.launchApp();
  await openTab('Library');

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText(/^\d{3} questions$/)).toBeVisible();
});

test('a cold start with no network shows the history and feedback that was never opened', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{}]);
  const phone = await launchSignedIn(account);
  await waitFor(async () => expect(await phone.dumpStorage()).toContain('Look at the lens.'));
  await phone.setOnline(false);

  await phone.launchApp();
  await pressButton('See all');
  await openLatestAttempt();

  expect(await screen.findByText('Look at the lens.')).toBeVisible();
});

test('an unreachable database does not replace the cached history with the empty state', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{}]);
  const phone = await launchSignedIn(account);
  await waitFor(async () => expect(await phone.dumpStorage()).toContain('recentAttempts'));
  phone.unreachableUrlPattern = /databases/;

  await phone.launchApp();
  await waitFor(() =>
    expect(fetch).toHaveBeenCalledWith(expect.stringContaining(':runQuery'), expect.anything()),
  );

  expect(await screen.findByTestId('attempt-card')).toBeVisible();
});

test('a failed read offers a retry', async () => {
  const phone = await launchSignedIn();
  phone.unreachableUrlPattern = /databases/;
  await openTab('Portfolio');
  await screen.findByText(/We couldn't reach Rehearsa/);
  phone.unreachableUrlPattern = null;

  await pressButton('Try again');

  expect(await screen.findByText('Show your best answers')).toBeVisible();
});
