import 'react-native-gesture-handler';

import App from '@/App';
import { firebasePlatformOptions } from '@/native/firebasePlatformOptions';
import { registerApp } from '@/native/registerApp';
import { firebaseOptions, functionsRegion, supportLinks } from '@/release-settings.json';
import { createFirebaseClients } from '@/services/firebaseClients';

registerApp(App, {
  firebase: createFirebaseClients({ ...firebasePlatformOptions, firebaseOptions, functionsRegion }),
  supportLinks,
});
