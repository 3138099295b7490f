import { QueryClientProvider } from '@tanstack/react-query';
import { PersistQueryClientProvider, type Persister } from '@tanstack/react-query-persist-client';
import { useEffect, useMemo, useState, type PropsWithChildren, type ReactNode } from 'react';

import { useServices } from '../services';
import { observeConnectivity } from './connectivity';
import { setApiUrl } from './http';
import { useLiveEvents } from './liveEvents';
import { createPersister, createPersistOptions, createQueryClient } from './queryClient';
import { restoreSession, useSession } from './session';

function LiveEvents(): null {
  useLiveEvents();
  return null;
}

type CacheProps = PropsWithChildren<{ persister: Persister }>;

function AccountCache({ persister, userId, children }: CacheProps & { userId: string }): ReactNode {
  const [client] = useState(createQueryClient);
  return (
    <PersistQueryClientProvider
      client={client}
      persistOptions={createPersistOptions(persister, userId)}
    >
      <LiveEvents />
      {children}
    </PersistQueryClientProvider>
  );
}

function SignedOutCache({ persister, children }: CacheProps): ReactNode {
  const [client] = useState(createQueryClient);
  useEffect(() => {
    persister.removeClient();
  }, [persister]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/**
 * Restores the session and provides a query cache that belongs to it. It renders nothing until
 * the stored tokens are read, and remounts `children` at each sign-in and sign-out.
 */
export function ApiProvider({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const { configuration, network, secureStorage } = services;
  const persister = useMemo(() => createPersister(services), [services]);
  const session = useSession();

  useEffect(() => {
    setApiUrl(configuration.apiUrl);
    observeConnectivity(network);
    restoreSession(secureStorage);
  }, [configuration.apiUrl, network, secureStorage]);

  switch (session.status) {
    case 'loading':
      return null;
    case 'signedOut':
      return <SignedOutCache persister={persister}>{children}</SignedOutCache>;
    case 'signedIn':
      return (
        <AccountCache key={session.userId} persister={persister} userId={session.userId}>
          {children}
        </AccountCache>
      );
  }
}
