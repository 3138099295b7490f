import type { UseInfiniteQueryResult, UseMutationResult } from '@tanstack/react-query';

export type Mutation<Result, Variables = void> = UseMutationResult<Result, Error, Variables>;

/** A paginated query whose `data` is the items of all loaded pages. */
export type ListQuery<Item> = UseInfiniteQueryResult<Item[]>;
