import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import {
  enterText,
  openRecord,
  openTab,
  pressButton,
  pressControl,
  recordAnswer,
  signOut,
} from '@/tests/support/app/actions';
import { createAccount, PASSWORD, readDocument, seedAnswers } from '@/tests/support/app/backend';
import { launchSignedIn } from '@/tests/support/app/phone';

async function openProfile() {
  const account = await createAccount();
  const phone = await launchSignedIn(account);
  await openTab('Profile');
  return { account, phone };
}

/** The account has one scored answer and one recording that is only on the phone. */
async function launchWithLocalData() {
  const account = await createAccount();
  await seedAnswers(account, [{}]);
  const phone = await launchSignedIn(account);
  await openRecord();
  await recordAnswer(phone);
  await phone.launchApp();
  return { account, phone };
}

async function expectStoredProfile({ userId }, expectedFields) {
  await waitFor(async () =>
    expect(await readDocument(`users/${userId}`)).toMatchObject(expectedFields),
  );
}

test('an edited name and role are saved', async () => {
  const { account } = await openProfile();

  await pressButton(/Ada Park/);
  await enterText('Display name', ' Zoë O’Neil ');
  await enterText('Target role (optional)', 'Nurse');
  await pressButton('Save');

  expect(await screen.findByText('Zoë O’Neil')).toBeVisible();
  await expectStoredProfile(account, { displayName: 'Zoë O’Neil', targetRole: 'Nurse' });
});

test('leaving a form with edits asks first', async () => {
  await openProfile();
  await pressButton(/Ada Park/);
  await enterText('Display name', 'Unsaved');

  await pressButton('Back');

  expect(screen.getByText('Discard your changes?')).toBeVisible();
});

test('the narration switch is saved', async () => {
  const { account } = await openProfile();

  await pressControl('switch', 'Narration');

  await expectStoredProfile(account, { narrationOn: true });
});

test('the sample is spoken at the chosen speech rate', async () => {
  const { phone } = await openProfile();
  await act(async () => fireEvent(screen.getByLabelText('Speech rate'), 'valueChange', 0.70001));
  await screen.findByText('0.7× normal speed');

  await pressButton('Sample');

  expect(phone.narrator.speak).toHaveBeenCalledWith(expect.any(String), 0.7);
});

test('the dark appearance survives a restart', async () => {
  const { phone } = await openProfile();
  await pressControl('radio', 'Dark');

  await phone.launchApp();

  expect(await screen.findByText('Ada Park')).toHaveStyle({ color: '#FAFAFA' });
});

test('Privacy opens the privacy page', async () => {
  const { phone } = await openProfile();

  await pressButton('Privacy');

  expect(Linking.openURL).toHaveBeenCalledWith(phone.supportLinks.privacyPolicyUrl);
});

test('Sign out warns about a pending upload', async () => {
  await launchWithLocalData();
  await openTab('Profile');

  await pressButton('Sign out');

  expect(screen.getByText(/1 recording on this phone has no feedback yet/)).toBeVisible();
});

test('signing out removes the files and records of the account from the phone', async () => {
  const { account, phone } = await launchWithLocalData();

  await signOut();

  expect(phone.listFiles()).toEqual([]);
  expect(await phone.dumpStorage()).not.toContain(account.userId);
});

test('the next account on the phone sees nothing of the previous one', async () => {
  await launchWithLocalData();
  await signOut();

  await enterText('Email', (await createAccount()).email);
  await enterText('Password', PASSWORD);
  await pressButton('Sign in');

  expect(await screen.findByText(/No attempts yet/)).toBeVisible();
});

test('deleting the account removes it from the server and the phone', async () => {
  const { account, phone } = await launchWithLocalData();
  await openTab('Profile');

  await pressButton('Delete account');
  await pressButton('Delete everything');
  await screen.findByText('Walk in ready');

  expect(await readDocument(`users/${account.userId}`)).toBeUndefined();
  expect(phone.listFiles()).toEqual([]);
  expect(await phone.dumpStorage()).not.toContain(account.userId);
});

test('a deletion whose response is lost clears the phone at the next launch', async () => {
  const { phone } = await launchWithLocalData();
  await openTab('Profile');
  const sendRequest = fetch.getMockImplementation();
  fetch.mockImplementation(async (url, options) => {
    const response = await sendRequest(url, options);
    return /deleteAccount/.test(url) ? Promise.reject(new TypeError('Connection reset')) : response;
  });
  await pressButton('Delete account');
  await pressButton('Delete everything');
  await screen.findByText(/We couldn't reach Rehearsa/);

  await phone.launchApp();

  await waitFor(() => expect(phone.listFiles()).toEqual([]));
});
