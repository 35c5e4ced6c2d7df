import { appendFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { getPorts, LOOPBACK_HOST, type Ports } from '../environment';
import { getSpeechModelDirectory } from '../speechModel';
import { startEmulators } from './emulators';
import { startFunctionsBuild } from './functionsBuild';
import { startInboxServer } from './inboxServer';
import { createTemporaryDirectory, stopServices, type Service } from './lifecycle';
import { startObjectStoreServer } from './objectStoreServer';
import { probePort } from './ports';
import { assertBackendPrerequisites } from './prerequisites';
import type { LogListener } from './serverProcess';
import { getAddressEnvironment, type DevSettings } from './settings';

const APP_SERVER_NAMES = ['metro', 'preview'];

interface BackendStackOptions extends Pick<DevSettings, 'portOffset' | 'analyzer'> {
  /** Holds the accounts, documents, objects and mail between runs. */
  dataDirectory: string;
  host?: string;
  /** Rebuilds the functions when their source changes. */
  shouldWatch?: boolean;
  onLog?: LogListener;
}

export interface BackendStack extends Service {
  host: string;
  ports: Ports;
  objectStoreDirectory: string;
  /** The output of the emulators and the functions in this run. */
  logPath: string;
  /** The variables that connect another process, and its Admin SDK, to this stack. */
  environment: Record<string, string>;
}

/** Builds dev/functions.ts, and starts the emulators, the object store and the inbox. */
export async function startBackendStack(options: BackendStackOptions): Promise<BackendStack> {
  const { portOffset, dataDirectory, analyzer, host = LOOPBACK_HOST, onLog } = options;
  const ports = getPorts(portOffset);
  assertBackendPrerequisites(process.env);
  for (const [name, port] of Object.entries(ports)) {
    if (!APP_SERVER_NAMES.includes(name)) {
      await probePort(host, port);
    }
  }

  console.error('Starting the emulators, the object store and the inbox.');
  const buildDirectory = path.join(PROJECT_ROOT, 'build', `offset-${portOffset}`);
  const functionsDirectory = path.join(buildDirectory, 'functions');
  const logPath = path.join(buildDirectory, 'emulators.log');
  const objectStoreDirectory = path.resolve(dataDirectory, 'objects');
  const baseEnvironment = {
    ...getAddressEnvironment(host, portOffset),
    // Otherwise Google's libraries request the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
  const functionsBuild = await startFunctionsBuild(
    functionsDirectory,
    options.shouldWatch ?? false,
  );
  writeFileSync(logPath, '');

  const temporaryDirectory = await createTemporaryDirectory();
  const results = await Promise.allSettled([
    startObjectStoreServer(objectStoreDirectory, host, ports.objectStore),
    startInboxServer(path.resolve(dataDirectory, 'mail'), ports),
    startEmulators({
      host,
      ports,
      functionsDirectory,
      exportDirectory: path.resolve(dataDirectory, 'emulators'),
      temporaryDirectory: temporaryDirectory.path,
      environment: {
        ...baseEnvironment,
        ANALYZER: analyzer,
        SPEECH_MODEL_DIRECTORY: getSpeechModelDirectory(),
      },
      onLog(line) {
        appendFileSync(logPath, `${line}\n`);
        onLog?.(line);
      },
    }),
  ]);
  const services = [
    functionsBuild,
    temporaryDirectory,
    ...results.flatMap(result => (result.status === 'fulfilled' ? [result.value] : [])),
  ];
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    await stopServices(services);
    throw failure.reason;
  }

  return {
    host,
    ports,
    objectStoreDirectory,
    logPath,
    environment: {
      ...baseEnvironment,
      FIRESTORE_EMULATOR_HOST: `${host}:${ports.firestore}`,
      FIREBASE_AUTH_EMULATOR_HOST: `${host}:${ports.auth}`,
      OBJECT_STORE_DIRECTORY: objectStoreDirectory,
    },
    stop: () => stopServices(services),
  };
}
