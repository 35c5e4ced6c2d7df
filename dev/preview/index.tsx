import { browserLocalPersistence } from 'firebase/auth';
import { createRoot } from 'react-dom/client';

import App from '@/App';
import type { Dependencies } from '@/dependencies';
import { systemClock } from '@/dependencies/systemClock';
import { createMediaStore } from '@/services/mediaStore';

import { getPorts } from '../environment';
import { createEmulatorClients, getDevSupportLinks } from '../phone/emulatorClients';
import { BrowserCamera } from './BrowserCamera';
import { keyValueStore, narrator, networkMonitor, permissions, wakeLock } from './browserDevice';
import { documentPicker, fileSystem } from './browserFiles';
import { BrowserVideoPlayer } from './BrowserVideoPlayer';

const host = window.location.hostname;
const ports = getPorts(import.meta.env.PORT_OFFSET);
const firebase = createEmulatorClients(host, ports, {
  authPersistence: browserLocalPersistence,
  firestoreSettings: {},
});

const dependencies: Dependencies = {
  Camera: BrowserCamera,
  VideoPlayer: BrowserVideoPlayer,
  permissions,
  narrator,
  documentPicker,
  fileSystem,
  keyValueStore,
  mediaStore: createMediaStore({ functions: firebase.functions, fileSystem }),
  networkMonitor,
  splashScreen: { hide() {} },
  wakeLock,
  clock: systemClock,
  firebase,
  supportLinks: getDevSupportLinks(host, ports),
};

// Some desktop browsers have no share sheet. There, sharing copies the link.
navigator.share ??= data => navigator.clipboard.writeText(data?.text ?? '');

createRoot(document.getElementById('root') as HTMLElement).render(
  <App dependencies={dependencies} />,
);
