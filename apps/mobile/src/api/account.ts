import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { callApi } from './client';
import type { Mutation } from './hookTypes';
import { invalidateQueries, queryKeys } from './queryKeys';
import { endSession, startSession } from './session';
import type { CodeSent, DeletionSummary, RequestBody, Tokens, User } from './types';

export function useUser(): UseQueryResult<User> {
  return useQuery({
    queryKey: queryKeys.user,
    queryFn: ({ signal }) => callApi('get', '/me', { signal }),
  });
}

function useUserMutation<Body>(mutationFn: (body: Body) => Promise<User>): Mutation<User, Body> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: async (user) => {
      await client.cancelQueries({ queryKey: queryKeys.user });
      client.setQueryData(queryKeys.user, user);
      // A trusted contact who is the sender follows the account's name and email.
      invalidateQueries(client, queryKeys.lovedOnes);
    },
  });
}

export function useUpdateUser(): Mutation<User, RequestBody<'updateUser'>> {
  return useUserMutation((body) => callApi('patch', '/me', { body }));
}

export function useSetPassword(): Mutation<Tokens, RequestBody<'setPassword'>> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: (body) => callApi('put', '/me/password', { body }),
    onSuccess: async (tokens) => {
      await startSession(tokens);
      invalidateQueries(client, queryKeys.user);
    },
  });
}

export function useRequestEmailChange(): Mutation<CodeSent, RequestBody<'requestEmailChange'>> {
  return useMutation({ mutationFn: (body) => callApi('post', '/me/email/request', { body }) });
}

export function useVerifyEmailChange(): Mutation<User, RequestBody<'verifyEmailChange'>> {
  return useUserMutation((body) => callApi('post', '/me/email/verify', { body }));
}

export function useCreateExportLink(): Mutation<{ url: string }> {
  return useMutation({ mutationFn: () => callApi('post', '/me/export', {}) });
}

export function useDeletionSummary(): UseQueryResult<DeletionSummary> {
  return useQuery({
    queryKey: queryKeys.deletionSummary,
    queryFn: ({ signal }) => callApi('get', '/me/deletion', { signal }),
    gcTime: 0,
  });
}

export function useRequestDeletionCode(): Mutation<CodeSent> {
  return useMutation({ mutationFn: () => callApi('post', '/me/deletion/code', {}) });
}

export function useDeleteAccount(): Mutation<void, RequestBody<'deleteAccount'>> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/me/deletion', { body }),
    onSuccess: () => endSession(),
  });
}
