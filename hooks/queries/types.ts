import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

export type Mutation<Variables = void, Result = void> = UseMutationResult<Result, Error, Variables>;

/** A paged query whose `data` is the items of all loaded pages. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;
