import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@/tests/support/app/actions';
import { createAccount, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

const SECONDS_PER_DAY = 24 * 60 * 60;

function getAttemptQueryLimits() {
  return fetch.mock.calls
    .filter(([url]) => String(url).includes(':runQuery'))
    .map(([, { body }]) => JSON.parse(body).structuredQuery)
    .filter(query => query.from[0].collectionId === 'attempts')
    .map(query => query.limit);
}

function getListedIds() {
  return screen.getByTestId('paged-list').props.data.map(attempt => attempt.id);
}

test('"Practise a random question" opens a question', async () => {
  await launchSignedIn();

  await pressButton('Practise a random question');

  expect(await screen.findByText('What a strong answer covers')).toBeVisible();
});

test('the streak ends while the app is open once a whole day has passed without practice', async () => {
  const account = await createAccount();
  await seedAnswers(account, [{}]);
  const phone = await launchSignedIn(account);
  await screen.findByText('1-day streak');

  await phone.advanceSeconds(2.1 * SECONDS_PER_DAY);

  expect(screen.getByText('No streak yet')).toBeVisible();
});

test('the history reads 1,000 attempts one page at a time, newest first', async () => {
  const account = await createAccount();
  const attemptIds = await seedAnswers(account, Array(1000).fill({}));
  await launchSignedIn(account);
  await pressButton('See all');

  await pressButton('Show more');

  await waitFor(() => expect(getListedIds()).toEqual(attemptIds.slice(-40).reverse()));
  expect(new Set(getAttemptQueryLimits())).toEqual(new Set([20]));
});
