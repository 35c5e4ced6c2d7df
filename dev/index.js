import 'react-native-gesture-handler';
import { NativeModules } from 'react-native';

import App from '@/App';
import { firebasePlatformOptions } from '@/native/firebasePlatformOptions';
import { registerApp } from '@/native/registerApp';

import { getPorts } from './environment';
import { getDevHost } from './phone/devHost';
import { createEmulatorClients, getDevSupportLinks } from './phone/emulatorClients';

const host = getDevHost(NativeModules.SourceCode.getConstants().scriptURL);
const ports = getPorts(0);

registerApp(App, {
  firebase: createEmulatorClients(host, ports, firebasePlatformOptions),
  supportLinks: getDevSupportLinks(host, ports),
});
