import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { Mutation } from './hookTypes';
import { invalidateMemoryLists, invalidateQueries, queryKeys } from './queryKeys';
import type { LovedOne, LovedOneInput } from './types';

async function listLovedOnes({ signal }: { signal: AbortSignal }): Promise<LovedOne[]> {
  const { items } = await callApi('get', '/loved-ones', { signal });
  return items;
}

export function useLovedOnes(): UseQueryResult<LovedOne[]> {
  return useQuery({ queryKey: queryKeys.lovedOnes, queryFn: listLovedOnes });
}

/** `data` is null when the list has no loved one with `lovedOneId`. */
export function useLovedOne(
  lovedOneId: string | null | undefined,
): UseQueryResult<LovedOne | null> {
  return useQuery({
    queryKey: queryKeys.lovedOnes,
    queryFn: listLovedOnes,
    select: (lovedOnes) => lovedOnes.find(({ id }) => id === lovedOneId) ?? null,
  });
}

/** Returns a function that replaces or removes one cached loved one and refreshes dependants. */
function useLovedOneCacheWriter(): (lovedOneId: string, replacement?: LovedOne) => void {
  const client = useQueryClient();
  return (lovedOneId, replacement) => {
    client.setQueryData<LovedOne[]>(queryKeys.lovedOnes, (lovedOnes = []) =>
      lovedOnes
        .filter(({ id }) => id !== lovedOneId)
        .concat(replacement ?? [])
        .sort((left, right) => left.name.localeCompare(right.name)),
    );
    invalidateMemoryLists(client);
    invalidateQueries(client, queryKeys.memories, queryKeys.schedule);
  };
}

function useLovedOneMutation<Variables>(
  mutationFn: (variables: Variables) => Promise<LovedOne>,
): Mutation<LovedOne, Variables> {
  const writeCache = useLovedOneCacheWriter();
  return useMutation({ mutationFn, onSuccess: (lovedOne) => writeCache(lovedOne.id, lovedOne) });
}

type LovedOnePath = { lovedOneId: string };

export function useSaveLovedOne(): Mutation<LovedOne, LovedOnePath & LovedOneInput> {
  return useLovedOneMutation(({ lovedOneId, ...body }) =>
    callApi('put', '/loved-ones/{lovedOneId}', { path: { lovedOneId }, body }),
  );
}

export function useDeleteLovedOne(): Mutation<void, LovedOnePath> {
  const writeCache = useLovedOneCacheWriter();
  return useMutation({
    mutationFn: (path) => callApi('delete', '/loved-ones/{lovedOneId}', { path }),
    onSuccess: (_result, { lovedOneId }) => writeCache(lovedOneId),
  });
}

export function useConfirmLovedOneDetails(): Mutation<LovedOne, LovedOnePath> {
  return useLovedOneMutation((path) =>
    callApi('post', '/loved-ones/{lovedOneId}/confirm-details', { path }),
  );
}

export function useForwardHeldMemories(): Mutation<LovedOne, LovedOnePath> {
  return useLovedOneMutation((path) =>
    callApi('post', '/loved-ones/{lovedOneId}/forward-held', { path }),
  );
}

export function useIntroduceTrustedContact(): Mutation<
  LovedOne,
  LovedOnePath & { trustedContactId: string }
> {
  return useLovedOneMutation((path) =>
    callApi('post', '/loved-ones/{lovedOneId}/trusted-contacts/{trustedContactId}/introduce', {
      path,
    }),
  );
}
