import BootSplash from 'react-native-bootsplash';

import type { SplashScreen } from '@/dependencies/system';

export const splashScreen: SplashScreen = {
  hide: () => void BootSplash.hide({ fade: true }),
};
