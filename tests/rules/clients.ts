import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';

import { setUpProject } from '../support/backend/project';

/**
 * Loads firestore.rules into a project of this test file's own. `clients` holds a Firestore client
 * for `alice`, who owns the documents under test, and one for each of `OTHER_CLIENT_NAMES`.
 */
export function setUpRules() {
  const project = setUpProject();
  const clients = {};
  let environment;

  beforeAll(async () => {
    // The SDK logs every denied write.
    setLogLevel('silent');
    const rules = await readFile(path.join(__dirname, '../../firestore.rules'), 'utf8');
    environment = await initializeTestEnvironment({
      projectId: project.projectId,
      firestore: { rules },
    });
    const signIn = (userId, isVerified) =>
      environment.authenticatedContext(userId, { email_verified: isVerified }).firestore();
    Object.assign(clients, {
      alice: signIn('alice', true),
      bob: signIn('bob', true),
      unverifiedAlice: signIn('alice', false),
      signedOut: environment.unauthenticatedContext().firestore(),
    });
  });
  afterAll(() => environment.cleanup());

  return { ...project, clients };
}

export const OTHER_CLIENT_NAMES = ['bob', 'unverifiedAlice', 'signedOut'];

/** Resolves to `allowed` or `denied`, and rejects on any other error. */
export async function getAccess(operation) {
  try {
    await operation;
    return 'allowed';
  } catch (error) {
    if (error.code === 'permission-denied') {
      return 'denied';
    }
    throw error;
  }
}
