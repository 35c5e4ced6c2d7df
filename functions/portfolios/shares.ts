import { randomBytes } from 'node:crypto';

import { type Firestore, Timestamp } from 'firebase-admin/firestore';

import type { CallableResponses } from '@/domain/callables';
import { type Portfolio, portfolioSchema } from '@/domain/portfolio';
import { parseDocument } from '@/domain/primitives';

import type { UserContext } from '../callables/context';
import { createCallableError } from '../callables/errors';
import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import type { BackendSettings } from '../dependencies';

/** Hexadecimal, because messaging apps drop a trailing `-` or `_` from a link. */
export const SLUG_LENGTH = 32;

export function getShareUrl(settings: BackendSettings, shareSlug: string): string {
  return `${settings.portfolioBaseUrl}/${shareSlug}`;
}

export async function findSharedPortfolio(
  firestore: Firestore,
  shareSlug: string,
): Promise<Portfolio | null> {
  const { portfolios } = getCollections(firestore);
  const [snapshot] = (await portfolios.where('shareSlug', '==', shareSlug).limit(1).get()).docs;
  return snapshot ? parseDocument(portfolioSchema, snapshot) : null;
}

export function createShare({
  firestore,
  settings,
  userId,
}: UserContext): Promise<CallableResponses['createShare']> {
  const reference = getCollections(firestore).portfolios.doc(userId);
  return firestore.runTransaction(async transaction => {
    const portfolio = await readDocument(portfolioSchema, reference, transaction);
    if (portfolio?.shareSlug) {
      return { url: getShareUrl(settings, portfolio.shareSlug) };
    }
    if (!portfolio?.items.length) {
      throw createCallableError('portfolioEmpty', `${reference.path} has no items`);
    }
    const shareSlug = randomBytes(SLUG_LENGTH / 2).toString('hex');
    transaction.update(reference, { shareSlug, revokedAt: null });
    return { url: getShareUrl(settings, shareSlug) };
  });
}

export async function revokeShare({ firestore, clock, userId }: UserContext): Promise<void> {
  const reference = getCollections(firestore).portfolios.doc(userId);
  const portfolio = await readDocument(portfolioSchema, reference);
  if (portfolio?.shareSlug) {
    await reference.update({ shareSlug: null, revokedAt: Timestamp.fromMillis(clock.now()) });
  }
}
