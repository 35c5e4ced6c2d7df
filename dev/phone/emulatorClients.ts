import { connectAuthEmulator } from 'firebase/auth';
import { connectFirestoreEmulator as connectRealtimeFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';

import type { FirebaseClients, SupportLinks } from '@/dependencies';
import {
  DEV_FUNCTIONS_REGION,
  DEV_PROJECT_ID,
  DEV_SUPPORT_EMAIL,
  getFunctionUrl,
  type Ports,
} from '@/dev/environment';
import { createFirebaseClients, type FirebaseClientOptions } from '@/services/firebaseClients';

type PlatformOptions = Omit<FirebaseClientOptions, 'firebaseOptions' | 'functionsRegion'>;

export function createEmulatorClients(
  host: string,
  ports: Ports,
  platformOptions: PlatformOptions,
): FirebaseClients {
  const clients = createFirebaseClients({
    ...platformOptions,
    firebaseOptions: { projectId: DEV_PROJECT_ID, apiKey: 'demo-api-key' },
    functionsRegion: DEV_FUNCTIONS_REGION,
  });
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectRealtimeFirestoreEmulator(clients.realtimeFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}

export function getDevSupportLinks(host: string, ports: Ports): SupportLinks {
  return {
    privacyPolicyUrl: getFunctionUrl(host, ports, 'privacy'),
    supportEmail: DEV_SUPPORT_EMAIL,
  };
}
