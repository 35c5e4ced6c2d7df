import type { ServerResponse } from 'node:http';

import type { Firestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';

import { type Attempt, attemptSchema } from '@/domain/attempt';
import { getPosterKey, getVideoKey } from '@/domain/mediaKeys';
import type { Portfolio } from '@/domain/portfolio';
import { userSchema } from '@/domain/user';

import { getCollections } from '../database/collections';
import { readDocument } from '../database/documents';
import type { BackendDependencies } from '../dependencies';
import { createNoticePage, type Page, sendPage, sendRedirect } from '../pages/layout';
import { findAttemptQuestion } from '../questions/questions';
import { getAttemptIds } from './items';
import { createPortfolioPage } from './portfolioPage';
import { findSharedPortfolio, getShareUrl, SLUG_LENGTH } from './shares';

/** Matches the end of the path, because a proxy in front of the function may add a prefix. */
const PATH_PATTERN = new RegExp(`/([0-9a-f]{${SLUG_LENGTH}})(?:/([^/]+)/(video|poster))?/?$`);

const UNAVAILABLE_PAGE = createNoticePage(
  'This portfolio is no longer available.',
  'If you still need it, ask the person who sent it for a new link.',
);
const ERROR_PAGE = createNoticePage(
  "We couldn't load this portfolio.",
  'The problem is on our side. Please reload the page in a moment.',
);

/** A visitor sees a private attempt, but not one that reports or a moderator have hidden. */
async function readVisibleAttempts(
  firestore: Firestore,
  ownerId: string,
  attemptIds: string[],
): Promise<Attempt[]> {
  const { attempts } = getCollections(firestore);
  const candidates = await Promise.all(
    attemptIds.map(attemptId => readDocument(attemptSchema, attempts.doc(attemptId))),
  );
  return candidates.filter(
    (attempt): attempt is Attempt => attempt?.userId === ownerId && attempt.visibility !== 'hidden',
  );
}

async function loadPage(
  firestore: Firestore,
  portfolio: Portfolio,
  shareUrl: string,
): Promise<Page | null> {
  const [user, attempts] = await Promise.all([
    readDocument(userSchema, getCollections(firestore).users.doc(portfolio.userId)),
    readVisibleAttempts(firestore, portfolio.userId, getAttemptIds(portfolio)),
  ]);
  const answers = await Promise.all(
    attempts.map(async attempt => ({
      attemptId: attempt.id,
      questionText: (await findAttemptQuestion(firestore, attempt))?.text ?? null,
      durationSec: attempt.durationSec,
    })),
  );
  return user && createPortfolioPage(shareUrl, user, portfolio, answers);
}

/** Resolves to null if the path names nothing that a visitor may see. */
async function resolvePath(
  { firestore, objectStore, settings }: BackendDependencies,
  path: string,
): Promise<Page | { redirectUrl: string } | null> {
  const [, shareSlug, attemptId, mediaKind] = PATH_PATTERN.exec(path) ?? [];
  const portfolio = shareSlug && (await findSharedPortfolio(firestore, shareSlug));
  if (!portfolio) {
    return null;
  }
  if (!attemptId) {
    return loadPage(firestore, portfolio, getShareUrl(settings, shareSlug));
  }

  const requestedIds = getAttemptIds(portfolio).filter(id => id === attemptId);
  const [attempt] = await readVisibleAttempts(firestore, portfolio.userId, requestedIds);
  if (!attempt) {
    return null;
  }
  const getKey = mediaKind === 'video' ? getVideoKey : getPosterKey;
  return { redirectUrl: await objectStore.createDownloadUrl(getKey(attempt.userId, attempt.id)) };
}

/**
 * Serves the page at `/{slug}`. `/{slug}/{attemptId}/video` and `.../poster` check the slug again
 * and redirect to a signed URL, so an open page outlasts that URL but not a revocation.
 * A browser keeps the signed URL of a video that has started, so that video needs a reload.
 */
export async function servePortfolio(
  dependencies: BackendDependencies,
  path: string,
  response: ServerResponse,
): Promise<void> {
  const { settings } = dependencies;
  try {
    const resource = await resolvePath(dependencies, path);
    if (!resource) {
      sendPage(settings, response, 404, UNAVAILABLE_PAGE);
    } else if ('redirectUrl' in resource) {
      sendRedirect(response, resource.redirectUrl);
    } else {
      sendPage(settings, response, 200, resource);
    }
  } catch (error) {
    logger.error('portfolio failed', error);
    sendPage(settings, response, 503, ERROR_PAGE);
  }
}
