import { z } from 'zod';
import { create } from 'zustand';

import type { SecureStorage } from '../services';
import { ApiError, isApiError } from './errors';
import { sendRequest } from './http';
import type { Tokens } from './types';

const TOKENS_KEY = 'tokens';
const tokensSchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  userId: z.string(),
});

export type Session =
  | { status: 'loading'; userId: null }
  | { status: 'signedOut'; userId: null; wasRevoked: boolean }
  | { status: 'signedIn'; userId: string };

export const useSession = create<Session>(() => ({ status: 'loading', userId: null }));

let storage: SecureStorage | undefined;
let tokens: Tokens | null = null;
let pendingRefresh: Promise<void> | null = null;

/** Returns the signed-in account's id. Only screens behind the sign-in may call it. */
export function useUserId(): string {
  const userId = useSession((session) => session.userId);
  if (userId === null) {
    throw new Error('useUserId requires session status "signedIn"');
  }
  return userId;
}

function publishTokens(nextTokens: Tokens | null, wasRevoked = false): void {
  tokens = nextTokens;
  const session: Session = nextTokens
    ? { status: 'signedIn', userId: nextTokens.userId }
    : { status: 'signedOut', userId: null, wasRevoked };
  useSession.setState(session, true);
}

/** Loads the stored tokens. An unreadable entry counts as signed out. */
export async function restoreSession(secureStorage: SecureStorage): Promise<void> {
  storage = secureStorage;
  try {
    const stored = await secureStorage.getItem(TOKENS_KEY);
    publishTokens(stored === null ? null : tokensSchema.parse(JSON.parse(stored)));
  } catch {
    publishTokens(null);
  }
}

export async function startSession(nextTokens: Tokens): Promise<void> {
  publishTokens(nextTokens);
  await storage?.setItem(TOKENS_KEY, JSON.stringify(nextTokens));
}

/** Forgets the tokens on this device. Drafts and the device key stay. */
export async function endSession({ wasRevoked = false } = {}): Promise<void> {
  publishTokens(null, wasRevoked);
  await storage?.removeItem(TOKENS_KEY);
}

/** Signs out at once, and revokes the refresh token if the server can be reached. */
export async function signOut(): Promise<void> {
  const refreshToken = tokens?.refreshToken;
  await endSession();
  if (refreshToken) {
    await sendRequest({ method: 'post', url: '/auth/logout', data: { refreshToken } }).catch(
      () => undefined,
    );
  }
}

async function rotateTokens(refreshToken: string): Promise<void> {
  // A sign-out or a password change during the request makes its outcome obsolete.
  const isCurrent = (): boolean => tokens?.refreshToken === refreshToken;
  try {
    const nextTokens = await sendRequest<Tokens>({
      method: 'post',
      url: '/auth/refresh',
      data: { refreshToken },
    });
    if (isCurrent()) {
      await startSession(nextTokens);
    }
  } catch (error) {
    if (!isApiError(error, 'unauthenticated')) {
      throw error;
    }
    if (isCurrent()) {
      await endSession({ wasRevoked: true });
    }
  }
}

function getTokens(userId = tokens?.userId): Tokens {
  if (!tokens || tokens.userId !== userId) {
    throw new ApiError('unauthenticated');
  }
  return tokens;
}

/**
 * Calls `send` with the access token. If it rejects with `unauthenticated`, the tokens are
 * refreshed (concurrent callers share one refresh) and `send` is called once more.
 */
export async function withAccessToken<Result>(
  send: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const initialTokens = getTokens();
  try {
    return await send(initialTokens.accessToken);
  } catch (error) {
    if (!isApiError(error, 'unauthenticated')) {
      throw error;
    }
  }

  if (tokens === initialTokens) {
    pendingRefresh ??= rotateTokens(initialTokens.refreshToken).finally(() => {
      pendingRefresh = null;
    });
    await pendingRefresh;
  }

  const refreshedTokens = getTokens(initialTokens.userId);
  try {
    return await send(refreshedTokens.accessToken);
  } catch (error) {
    if (isApiError(error, 'unauthenticated') && tokens === refreshedTokens) {
      await endSession({ wasRevoked: true });
    }
    throw error;
  }
}
