import { randomUUID } from 'node:crypto';

import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore, Timestamp } from 'firebase-admin/firestore';

import type { User } from '@/domain/user';
import type { BackendDependencies } from '@/functions/dependencies';
import { createVerifiedAccount, ignoreMissingAccount } from '@/functions/signIn/accounts';

import { DEV_PROJECT_ID } from '../environment';
import type { BackendStack } from './backendStack';
import { registerService } from './lifecycle';

export type AdminSdk = Pick<BackendDependencies, 'auth' | 'firestore'>;

interface Login {
  email: string;
  password: string;
  displayName: string;
}

export const TEST_LOGIN: Login = {
  email: 'alex@rehearsa.test',
  password: 'rehearsa',
  displayName: 'Alex Morgan',
};

export function connectAdminSdk(stack: BackendStack): AdminSdk {
  // The Admin SDK takes the emulators' addresses only from the environment.
  Object.assign(process.env, stack.environment);
  const app = initializeApp({ projectId: DEV_PROJECT_ID }, randomUUID());
  registerService(() => deleteApp(app));
  return { auth: getAuth(app), firestore: getFirestore(app) };
}

/** Creates an account as sign-in and onboarding would, and resolves to its uid. */
export async function createAccount({ auth, firestore }: AdminSdk, login: Login): Promise<string> {
  const { email, password, displayName } = login;
  const { uid: userId } = await createVerifiedAccount(auth, email);
  await auth.updateUser(userId, { password });
  const profile: Omit<User, 'id' | 'createdAt'> = {
    authId: userId,
    displayName,
    targetRole: null,
    narrationOn: true,
    speechRate: 1,
    blockedUserIds: [],
    hasAcceptedGuidelines: false,
  };
  await firestore.doc(`users/${userId}`).set({ ...profile, createdAt: Timestamp.now() });
  return userId;
}

export async function seedTestLogin(adminSdk: AdminSdk): Promise<void> {
  if (!(await adminSdk.auth.getUserByEmail(TEST_LOGIN.email).catch(ignoreMissingAccount))) {
    await createAccount(adminSdk, TEST_LOGIN);
  }
}
