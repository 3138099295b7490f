import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from './connectivity';
import { getServerUrl, sendRequest } from './http';
import { invalidateMemoryLists, invalidateQueries, queryKeys } from './queryKeys';
import { withAccessToken } from './session';
import type { LiveEvent } from './types';

const MIN_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;
/** Events within this window, such as many memories due in one minute, share one list refetch. */
const LIST_REFETCH_DELAY_MS = 300;

interface LiveEventHandlers {
  /** Called after each handshake. Events sent while the socket was closed are not replayed. */
  onOpen(): void;
  onEvent(event: LiveEvent): void;
}

/** A failed WebSocket handshake exposes no status, so an HTTP request checks the token first. */
function getValidAccessToken(): Promise<string> {
  return withAccessToken(async (accessToken) => {
    await sendRequest({ url: '/me', headers: { Authorization: `Bearer ${accessToken}` } });
    return accessToken;
  });
}

/** Keeps a WebSocket to `/events` open until the returned function is called. */
export function subscribeToLiveEvents({ onOpen, onEvent }: LiveEventHandlers): () => void {
  let socket: WebSocket | undefined;
  let reconnectTimer: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isSubscribed = true;

  function scheduleReconnect(): void {
    if (!isSubscribed) {
      return;
    }
    const delayMs = Math.min(MIN_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS);
    failureCount += 1;
    // The jitter spreads the reconnects of all clients after a server restart.
    reconnectTimer = setTimeout(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function openSocket(accessToken: string): void {
    if (!isSubscribed) {
      return;
    }
    socket = new WebSocket(getServerUrl('/events').replace(/^http/, 'ws'), ['bearer', accessToken]);
    socket.onopen = () => {
      // Android ignores `close` during the handshake, and the socket then opens anyway.
      if (!isSubscribed) {
        socket?.close();
        return;
      }
      failureCount = 0;
      onOpen();
    };
    socket.onmessage = (message) => onEvent(JSON.parse(String(message.data)));
    socket.onclose = scheduleReconnect;
  }

  function connect(): void {
    getValidAccessToken().then(openSocket).catch(scheduleReconnect);
  }

  connect();
  return () => {
    isSubscribed = false;
    clearTimeout(reconnectTimer);
    socket?.close();
  };
}

/** Refreshes memories as they change on the server, while the app is open and online. */
export function useLiveEvents(): void {
  const client = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) {
      return undefined;
    }
    let listRefetchTimer: ReturnType<typeof setTimeout> | undefined;
    return subscribeToLiveEvents({
      onOpen: () => {
        invalidateQueries(client, queryKeys.memories, queryKeys.credits, queryKeys.user);
        invalidateMemoryLists(client);
      },
      onEvent: ({ memoryId }) => {
        invalidateQueries(client, queryKeys.memory(memoryId));
        listRefetchTimer ??= setTimeout(() => {
          listRefetchTimer = undefined;
          invalidateMemoryLists(client);
        }, LIST_REFETCH_DELAY_MS);
      },
    });
  }, [client, isOnline, isForeground]);
}
