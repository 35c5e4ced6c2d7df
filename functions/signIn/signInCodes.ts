import { createHmac } from 'node:crypto';

import { getCollections } from '../database/collections';
import type { BackendDependencies, BackendSettings } from '../dependencies';
import { deleteRateLimits } from '../rateLimits/rateLimits';

/** Codes, e-mail addresses and IP addresses are stored only as this keyed hash, in hex. */
export function computeHmac(settings: BackendSettings, ...values: string[]): string {
  return createHmac('sha256', settings.signInCodeSecret)
    .update(JSON.stringify(values))
    .digest('hex');
}

export async function deleteSignInRecords(
  { firestore, settings }: BackendDependencies,
  email: string,
): Promise<void> {
  const emailHmac = computeHmac(settings, email);
  await getCollections(firestore).signInCodes.doc(emailHmac).delete();
  await deleteRateLimits(firestore, emailHmac);
}
