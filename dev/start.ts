import path from 'node:path';

import { PROJECT_ROOT } from '@/scripts/projectRoot';

import { getFunctionUrl, LOOPBACK_HOST } from './environment';
import { getDefaultSpeechModelDirectory, getSpeechModelDirectory } from './speechModel';
import { connectAdminSdk, seedTestLogin, TEST_LOGIN } from './stack/accounts';
import { startAppServer } from './stack/appServers';
import { startBackendStack, type BackendStack } from './stack/backendStack';
import { runCommand } from './stack/lifecycle';
import { DEFAULT_PORT_OFFSETS, readDevSettings, type DevSettings } from './stack/settings';

function describeSpeechModel(analyzer: DevSettings['analyzer']): string {
  if (analyzer === 'fixed') {
    return 'none (ANALYZER=fixed)';
  }
  const directory = getSpeechModelDirectory();
  return directory === getDefaultSpeechModelDirectory()
    ? 'the development default; set SPEECH_MODEL_DIRECTORY for a more accurate one'
    : directory;
}

function printSummary(
  { host, ports }: BackendStack,
  speechModel: string,
  dataDirectory: string,
): void {
  console.log(`
Rehearsa is running. Press Ctrl-C to stop it.

  Preview       http://${host}:${ports.preview}
  Test login    ${TEST_LOGIN.email}, password ${TEST_LOGIN.password}
  Mail inbox    http://${LOOPBACK_HOST}:${ports.inbox}

  Metro         http://${host}:${ports.metro}
  Functions     ${getFunctionUrl(host, ports, '')}
  Firestore     ${host}:${ports.firestore}
  Auth          ${host}:${ports.auth}
  Object store  http://${host}:${ports.objectStore}
  Speech model  ${speechModel}
  Data          ${path.relative(PROJECT_ROOT, dataDirectory)}
`);
}

runCommand(async () => {
  const options = { ...readDevSettings(DEFAULT_PORT_OFFSETS.dev), onLog: console.log };
  const dataDirectory = path.join(PROJECT_ROOT, '.dev-data', `offset-${options.portOffset}`);
  const stack = await startBackendStack({ ...options, dataDirectory, shouldWatch: true });
  await Promise.all([
    seedTestLogin(connectAdminSdk(stack)),
    startAppServer('metro', options),
    startAppServer('preview', options),
  ]);
  printSummary(stack, describeSpeechModel(options.analyzer), dataDirectory);
  // Only a signal or a crashed server ends this command.
  await new Promise(() => {});
});
