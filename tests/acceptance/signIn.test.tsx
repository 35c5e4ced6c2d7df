import { screen } from '@testing-library/react-native';

import { takeSignInCode } from '@/dev/stack/inboxClient';
import { enterText, openTab, pressButton, signOut } from '@/tests/support/app/actions';
import { createAccount, createEmail, PASSWORD, ports } from '@/tests/support/app/backend';
import { createPhone, launchSignedIn } from '@/tests/support/app/phone';

const HOME_TEXT = 'Practise a random question';

async function requestCode(email) {
  await enterText('Email', email);
  await pressButton('Email me a code');
}

async function enterEmailedCode(email) {
  await enterText('Code', await takeSignInCode(ports, email));
}

async function submitPassword(email, password) {
  await enterText('Email', email);
  await enterText('Password', password);
  await pressButton('Sign in');
}

async function setPassword(email, password) {
  await enterText('New password', password);
  await pressButton('Continue');
  await enterEmailedCode(email);
}

async function signUp() {
  const email = createEmail();
  await createPhone().launchApp();
  await pressButton(/Create an account/);
  await enterText('Email', email);
  await setPassword(email, PASSWORD);
  await enterText('Display name', 'Noor Haddad');
  await pressButton('Start practising');
  await screen.findByText(HOME_TEXT);
  return email;
}

test('an emailed code takes a first-time user to Onboarding', async () => {
  const email = createEmail();
  await createPhone().launchApp();

  await requestCode(` ${email.toUpperCase()} `);
  await enterEmailedCode(email);

  expect(await screen.findByText("Let's get you set up")).toBeVisible();
});

test('Onboarding requires a display name', async () => {
  const email = createEmail();
  await createPhone().launchApp();
  await requestCode(email);
  await enterEmailedCode(email);

  await pressButton('Start practising');

  expect(await screen.findByText('Use 2 to 40 characters.')).toBeVisible();
});

test('a wrong code shows an inline error', async () => {
  const email = createEmail();
  await createPhone().launchApp();
  await requestCode(email);
  const code = await takeSignInCode(ports, email);

  await enterText('Code', code === '000000' ? '111111' : '000000');

  expect(await screen.findByText(/That code isn't right/)).toBeVisible();
});

test('a malformed address shows an inline error', async () => {
  await createPhone().launchApp();

  await requestCode('ada@');

  expect(await screen.findByText(/Enter an email address/)).toBeVisible();
});

test('an unreachable function shows "Try again" and stays on Sign-in', async () => {
  const phone = createPhone();
  phone.unreachableUrlPattern = /requestCode/;
  await phone.launchApp();

  await requestCode(createEmail());

  expect(await screen.findByText(/Try again/)).toBeVisible();
  expect(screen.getByText('Walk in ready')).toBeVisible();
});

test('a wrong password shows an inline error', async () => {
  const { email } = await createAccount();
  await createPhone().launchApp();

  await submitPassword(email, 'incorrect password');

  expect(await screen.findByText(/email and password don't match/)).toBeVisible();
});

test('the password chosen at account creation takes a returning user to Home', async () => {
  const email = await signUp();
  await signOut();

  await submitPassword(email, PASSWORD);

  expect(await screen.findByText('Noor Haddad')).toBeVisible();
});

test('a reset password signs in to the same account', async () => {
  const email = await signUp();
  await signOut();
  await pressButton('Forgot password?');
  await enterText('Email', email);
  await setPassword(email, 'another password');
  await signOut();

  await submitPassword(email, 'another password');

  expect(await screen.findByText('Noor Haddad')).toBeVisible();
});

test('a password changed in Profile signs in', async () => {
  const email = await signUp();
  await openTab('Profile');
  await pressButton('Password');
  await setPassword(email, 'another password');
  await pressButton('Done');
  await signOut();

  await submitPassword(email, 'another password');

  expect(await screen.findByText(HOME_TEXT)).toBeVisible();
});

test('a user whose profile cannot be read can sign out', async () => {
  const phone = createPhone();
  phone.unreachableUrlPattern = /databases/;
  await phone.launchApp(await createAccount());

  await pressButton('Sign out');
  await pressButton('Yes, sign out');

  expect(await screen.findByText('Walk in ready')).toBeVisible();
});

test('a restart keeps the user signed in', async () => {
  const phone = await launchSignedIn();

  await phone.launchApp();
  await openTab('Portfolio');

  expect(await screen.findByText('Show your best answers')).toBeVisible();
});
