// Runs after `npm run android`, which reverses only Metro's port.
import { adb, getAdbPath, tryRunAdbReverse } from '@react-native-community/cli-platform-android';

import { getPorts } from './environment';

const { auth, firestore, functions, objectStore, inbox } = getPorts(0);

for (const deviceId of adb.getDevices(getAdbPath())) {
  for (const port of [auth, firestore, functions, objectStore, inbox]) {
    tryRunAdbReverse(port, deviceId);
  }
}
