import { useMutation } from '@tanstack/react-query';

import { callApi } from './client';
import type { Mutation } from './hookTypes';
import { startSession } from './session';
import type { CodeSent, RequestBody, Tokens } from './types';

export function useRequestSignInCode(): Mutation<CodeSent, RequestBody<'requestSignInCode'>> {
  return useMutation({ mutationFn: (body) => callApi('post', '/auth/code/request', { body }) });
}

export function useVerifySignInCode(): Mutation<Tokens, RequestBody<'verifySignInCode'>> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/auth/code/verify', { body }),
    onSuccess: (tokens) => startSession(tokens),
  });
}

export function useSignInWithPassword(): Mutation<Tokens, RequestBody<'signInWithPassword'>> {
  return useMutation({
    mutationFn: (body) => callApi('post', '/auth/login', { body }),
    onSuccess: (tokens) => startSession(tokens),
  });
}
