import { z } from 'zod';

import { MAX_PORTFOLIO_INTRO_LENGTH, MAX_PORTFOLIO_TITLE_LENGTH } from './limits';
import { idSchema, timestampSchema } from './primitives';

export const portfolioTextSchema = z.object({
  title: z.string().trim().max(MAX_PORTFOLIO_TITLE_LENGTH),
  intro: z.string().trim().max(MAX_PORTFOLIO_INTRO_LENGTH),
});

/** The owner or the server creates the document, each with only the fields that it writes. */
export const portfolioSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string().default(''),
  intro: z.string().default(''),
  items: z.array(z.object({ attemptId: idSchema, position: z.int() })).default([]),
  shareSlug: z.string().nullable().default(null),
  revokedAt: timestampSchema.nullable().default(null),
});

export type Portfolio = z.infer<typeof portfolioSchema>;
export type PortfolioText = z.infer<typeof portfolioTextSchema>;

export function getPortfolioAttemptIds({ items }: Portfolio): string[] {
  return [...items]
    .sort((first, second) => first.position - second.position)
    .map(item => item.attemptId);
}

/** Moves `attemptId` by `offset` positions, within the bounds of the list. */
export function movePortfolioItem(
  attemptIds: string[],
  attemptId: string,
  offset: number,
): string[] {
  const index = attemptIds.indexOf(attemptId);
  if (index === -1) {
    return attemptIds;
  }
  const reorderedIds = attemptIds.filter(id => id !== attemptId);
  reorderedIds.splice(Math.max(0, index + offset), 0, attemptId);
  return reorderedIds;
}
