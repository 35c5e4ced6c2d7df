import { randomInt } from 'node:crypto';

import { Timestamp } from 'firebase-admin/firestore';

import type { CallableRequest } from '@/domain/callables';
import { MINUTE_MS, SIGN_IN_CODE_LENGTH, SIGN_IN_CODE_LIFETIME_MS } from '@/domain/limits';

import type { AnonymousContext } from '../callables/context';
import { getCollections } from '../database/collections';
import type { Mailer } from '../dependencies';
import { runLimitedTransaction } from '../rateLimits/rateLimits';
import { computeHmac } from './signInCodes';

function generateCode(): string {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, '0');
}

function sendCode(mailer: Mailer, email: string, code: string): Promise<void> {
  return mailer.sendMail({
    to: email,
    subject: `${code} is your Rehearsa code`,
    text: [
      `Your Rehearsa code is ${code}.`,
      `Enter it in the app within ${SIGN_IN_CODE_LIFETIME_MS / MINUTE_MS} minutes. It works once. Never share it with anyone.`,
      "If you didn't ask for a code, you can ignore this message.",
    ].join('\n\n'),
  });
}

/** Never looks up the account, so the response does not reveal whether one exists. */
export async function requestCode(
  context: AnonymousContext,
  { email }: CallableRequest<'requestCode'>,
): Promise<void> {
  const { firestore, mailer, clock, settings, ipAddress } = context;
  const emailHmac = computeHmac(settings, email);
  const ipAddressHmac = computeHmac(settings, ipAddress);

  const emailQuota = await runLimitedTransaction(context, async (transaction, readQuota) => {
    const quota = await readQuota('codesPerEmail', emailHmac);
    const ipQuota = await readQuota('codesPerIpAddress', ipAddressHmac);
    quota.consume();
    ipQuota.consume();
    return quota;
  });

  const code = generateCode();
  try {
    await sendCode(mailer, email, code);
  } catch (error) {
    await emailQuota.refund();
    throw error;
  }

  // Stored after sending, so that an SMTP failure leaves the previous code valid.
  await getCollections(firestore)
    .signInCodes.doc(emailHmac)
    .set({
      codeHmac: computeHmac(settings, email, code),
      failureCount: 0,
      expiresAt: Timestamp.fromMillis(clock.now() + SIGN_IN_CODE_LIFETIME_MS),
    });
}
