import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import {
  enterText,
  openLatestAttempt,
  openTab,
  pressButton,
  pressControl,
  pressElement,
  QUESTION,
} from '@/tests/support/app/actions';
import {
  createAccount,
  readDocument,
  seedAnswersWithMedia,
  writeDocuments,
} from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

/** The user has two scored answers, and the first `itemCount` are in the portfolio. */
async function openPortfolio(itemCount) {
  const account = await createAccount();
  const attemptIds = await seedAnswersWithMedia(account, [{}, { questionId: QUESTION.id }]);
  const items = attemptIds
    .slice(0, itemCount)
    .map((attemptId, position) => ({ attemptId, position }));
  await writeDocuments({ [`portfolios/${account.userId}`]: { userId: account.userId, items } });
  const phone = await launchSignedIn(account);
  await openTab('Portfolio');
  await screen.findByText('Add a title');
  return { account, phone };
}

async function shareLink() {
  const share = jest
    .spyOn(Share, 'share')
    .mockClear()
    .mockResolvedValue({ action: 'sharedAction' });
  await pressButton('Share link');
  await waitFor(() => expect(share).toHaveBeenCalled());
  return share.mock.calls[0][0].message;
}

async function fetchPage(url) {
  return (await fetch(url)).text();
}

test('acceptance check 10: the shared link shows both videos until it is revoked', async () => {
  await openPortfolio(2);
  const url = await shareLink();
  expect((await fetchPage(url)).match(/<video/g)).toHaveLength(2);

  await pressButton('Revoke link');
  await pressButton('Revoke');
  await screen.findByText('Only you can see this');

  expect(await fetchPage(url)).toContain('no longer available');
});

test('"Add to portfolio" on Feedback adds the answer', async () => {
  await openPortfolio(0);
  await openTab('Home');
  await openLatestAttempt();

  await pressControl('switch', 'Add to portfolio');
  await screen.findByRole('switch', { name: 'Add to portfolio', checked: true });
  await pressButton('Back');
  await openTab('Portfolio');

  expect(await screen.findByText('Answers (1 of 10)')).toBeVisible();
});

test('the picker adds a scored answer', async () => {
  await openPortfolio(1);

  await pressButton('Add an answer');
  await pressElement(await screen.findByText(QUESTION.text));

  expect(await screen.findByText('Answers (2 of 10)')).toBeVisible();
});

test('a labelled button moves an answer up', async () => {
  await openPortfolio(2);

  await pressButton('Move answer 2 up');

  await waitFor(() =>
    expect(screen.getAllByTestId('portfolio-item')[0]).toHaveTextContent(QUESTION.text, {
      exact: false,
    }),
  );
});

test('Remove takes an answer out of the portfolio', async () => {
  await openPortfolio(1);

  await pressButton('Remove');

  expect(await screen.findByText('Show your best answers')).toBeVisible();
});

test('a title edited offline survives a restart and is sent on reconnection', async () => {
  const { account, phone } = await openPortfolio(0);
  await phone.setOnline(false);
  await pressButton(/^Add a title/);
  await enterText('Title', 'Design interviews');
  await pressButton('Save');
  await screen.findByText('Design interviews');

  await phone.launchApp();
  await phone.setOnline(true);

  await waitFor(async () =>
    expect(await readDocument(`portfolios/${account.userId}`)).toMatchObject({
      title: 'Design interviews',
    }),
  );
});

test('sharing is disabled with a reason while offline', async () => {
  const { phone } = await openPortfolio(1);

  await phone.setOnline(false);

  expect(screen.getByRole('button', { name: 'Share link' })).toBeDisabled();
  expect(screen.getAllByText('This needs an internet connection.')[0]).toBeVisible();
});
