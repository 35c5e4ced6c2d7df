import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import firebaseConfig from '@/firebase.json';
import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { DEV_PROJECT_ID, LOOPBACK_HOST, type Ports } from '../environment';
import type { Service } from './lifecycle';
import { startServerProcess, type LogListener } from './serverProcess';

const FUNCTION_LOAD_TIMEOUT_SEC = 120;

interface EmulatorOptions {
  host: string;
  ports: Ports;
  /** Its parent directory receives the generated firebase.json and the emulators' logs. */
  functionsDirectory: string;
  /** Imported at the start if it exists, and replaced when the emulators stop. */
  exportDirectory: string;
  temporaryDirectory: string;
  /** The functions inherit these variables. */
  environment: Record<string, string>;
  onLog?: LogListener;
}

async function writeJsonFile(filePath: string, content: object): Promise<void> {
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(filePath, JSON.stringify(content, null, 2));
}

function createEmulatorConfig({ host, ports, functionsDirectory }: EmulatorOptions): object {
  return {
    firestore: { rules: path.join(PROJECT_ROOT, firebaseConfig.firestore.rules) },
    functions: { ...firebaseConfig.functions, source: path.basename(functionsDirectory) },
    emulators: {
      auth: { host, port: ports.auth },
      firestore: { host, port: ports.firestore, websocketPort: ports.firestoreWebSocket },
      functions: { host, port: ports.functions },
      hub: { host: LOOPBACK_HOST, port: ports.emulatorHub },
      logging: { host: LOOPBACK_HOST, port: ports.emulatorLogging },
      eventarc: { host: LOOPBACK_HOST, port: ports.eventarc },
      tasks: { host: LOOPBACK_HOST, port: ports.tasks },
      ui: { enabled: false },
      // Test files isolate their data in projects of their own.
      singleProjectMode: false,
    },
  };
}

/** Returns variables that keep the Firebase CLI offline and apart from other instances. */
async function isolateFirebaseCli(temporaryDirectory: string): Promise<Record<string, string>> {
  // A new CLI profile has no login and no usage reporting. A recent `motd` prevents its download.
  await writeJsonFile(path.join(temporaryDirectory, 'configstore', 'firebase-tools.json'), {
    motd: { fetched: Date.now() },
  });
  return {
    XDG_CONFIG_HOME: temporaryDirectory,
    // The export finds its emulators through a file in TMPDIR that is named by project id alone.
    TMPDIR: temporaryDirectory,
    NO_UPDATE_NOTIFIER: 'true',
    npm_config_offline: 'true',
    npm_config_update_notifier: 'false',
    // Lists the functions through a file. The default is a server on every network interface.
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  };
}

async function areEmulatorsReady(output: string): Promise<boolean> {
  // The CLI also reports readiness after it failed to load the functions.
  if (output.includes('Failed to load function definition')) {
    throw new Error('The Functions emulator could not load dev/functions.ts.');
  }
  return output.includes('All emulators ready');
}

export async function startEmulators(options: EmulatorOptions): Promise<Service> {
  const projectDirectory = path.dirname(options.functionsDirectory);
  await writeJsonFile(path.join(projectDirectory, 'firebase.json'), createEmulatorConfig(options));
  return startServerProcess({
    name: 'emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${DEV_PROJECT_ID}`,
      `--import=${options.exportDirectory}`,
      '--export-on-exit',
    ],
    cwd: projectDirectory,
    environment: {
      ...options.environment,
      ...(await isolateFirebaseCli(options.temporaryDirectory)),
      FUNCTIONS_DISCOVERY_TIMEOUT: String(FUNCTION_LOAD_TIMEOUT_SEC),
    },
    isReady: areEmulatorsReady,
    onLog: options.onLog,
  });
}
