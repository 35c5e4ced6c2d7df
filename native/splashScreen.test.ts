import BootSplash from 'react-native-bootsplash';

import { splashScreen } from './splashScreen';

jest.mock('react-native-bootsplash', () => ({ hide: jest.fn() }));

test('fades out the native splash screen', () => {
  splashScreen.hide();

  expect(BootSplash.hide).toHaveBeenCalledWith({ fade: true });
});
