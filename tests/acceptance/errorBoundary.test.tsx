import { screen } from '@testing-library/react-native';

import { openRecord, pressButton } from '@/tests/support/app/actions';
import { launchSignedIn } from '@/tests/support/app/phone';

test('an error in a screen shows a message, and "Try again" returns to Home', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const phone = await launchSignedIn();
  phone.wakeLock.acquire.mockImplementation(() => {
    throw new Error('Native module is missing');
  });

  await openRecord();
  expect(screen.getByText('Something went wrong')).toBeVisible();
  await pressButton('Try again');

  expect(await screen.findByText('Practise a random question')).toBeVisible();
});
