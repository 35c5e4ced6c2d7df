import { doc, setDoc, type DocumentReference } from 'firebase/firestore/lite';

import { portfolioSchema, type Portfolio, type PortfolioText } from '@/domain/portfolio';

import { callFunction, fetchDocument, sendRequest, type UserContext } from './requests';

function getPortfolioReference({ firebase, userId }: UserContext): DocumentReference {
  return doc(firebase.firestore, 'portfolios', userId);
}

export async function fetchPortfolio(context: UserContext): Promise<Portfolio> {
  const portfolio = await fetchDocument(portfolioSchema, getPortfolioReference(context));
  return portfolio ?? portfolioSchema.parse({ id: context.userId, userId: context.userId });
}

export function savePortfolioText(context: UserContext, text: PortfolioText): Promise<void> {
  return sendRequest(() =>
    setDoc(getPortfolioReference(context), { ...text, userId: context.userId }, { merge: true }),
  );
}

export async function setPortfolioItems(
  { firebase }: UserContext,
  attemptIds: string[],
): Promise<void> {
  await callFunction(firebase.functions, 'setPortfolioItems', { attemptIds });
}

/** Resolves to the link. */
export async function createShare({ firebase }: UserContext): Promise<string> {
  const { url } = await callFunction(firebase.functions, 'createShare', {});
  return url;
}

export async function revokeShare({ firebase }: UserContext): Promise<void> {
  await callFunction(firebase.functions, 'revokeShare', {});
}
