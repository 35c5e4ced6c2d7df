import { spawnSync, type SpawnSyncReturns } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { parseSettings, secretSettingsSchema } from '@/functions/settings';

import { buildProductionFunctions } from '../functionsBuild/productionBuild';
import type { Environment } from '../functionsBuild/settings';
import { findFirebaseCli } from '../firebaseCli';
import { deploySettingsSchema, formatFunctionsEnvFile } from './settings';

const DEPLOY_TARGETS = 'firestore:rules,firestore:indexes,functions';

interface DeployOptions {
  environment: Environment;
  /** The directory of firebase.json. */
  projectDirectory: string;
  /** Passed on to `firebase deploy`. */
  extraArgs: string[];
}

type FirebaseRunner = (args: string[], stdio: 'inherit' | 'pipe') => SpawnSyncReturns<string>;

/** An invalid secret would deploy successfully, and then fail every request. */
function assertValidSecrets(runFirebase: FirebaseRunner, projectId: string): void {
  const entries = Object.keys(secretSettingsSchema.shape).map(name => {
    const { status, stdout, stderr } = runFirebase(['functions:secrets:access', name], 'pipe');
    if (status !== 0) {
      throw new Error(
        `${(stdout + stderr).trim()}\nCannot read the secret ${name}. If it does not exist, run: ` +
          `firebase functions:secrets:set ${name} --project ${projectId}`,
      );
    }
    return [name, stdout];
  });
  parseSettings(secretSettingsSchema, Object.fromEntries(entries));
}

/** Validates every setting and secret, builds the functions, and deploys them with rules and indexes. */
export async function deployBackend({
  environment,
  projectDirectory,
  extraArgs,
}: DeployOptions): Promise<void> {
  const settings = parseSettings(deploySettingsSchema, environment);
  const firebasePath = findFirebaseCli(environment.PATH);
  const runFirebase: FirebaseRunner = (args, stdio) =>
    spawnSync(firebasePath, [...args, '--project', settings.FIREBASE_PROJECT_ID], {
      cwd: projectDirectory,
      env: environment,
      encoding: 'utf8',
      stdio,
    });
  assertValidSecrets(runFirebase, settings.FIREBASE_PROJECT_ID);

  const functionsDirectory = await buildProductionFunctions(settings, projectDirectory);
  await writeFile(path.join(functionsDirectory, '.env'), formatFunctionsEnvFile(settings));

  const { status } = runFirebase(['deploy', '--only', DEPLOY_TARGETS, ...extraArgs], 'inherit');
  if (status !== 0) {
    throw new Error(`firebase deploy failed with exit code ${status}.`);
  }
}
