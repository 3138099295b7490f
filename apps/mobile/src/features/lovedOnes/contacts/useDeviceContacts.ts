import { useMutation, useQuery } from '@tanstack/react-query';

import { useServices, type DeviceContact } from '../../../services';

/** `denied`: the user just declined the prompt. `blocked`: it was declined before this visit. */
export type DeviceContactsState =
  | { status: 'loading' | 'failed' | 'prompt' | 'denied' | 'blocked' }
  | { status: 'ready'; contacts: DeviceContact[]; isLimited: boolean };

interface DeviceContacts {
  state: DeviceContactsState;
  requestPermission: () => void;
  openSettings: () => void;
  reload: () => void;
}

/** Reads the address book while the picker is open. Nothing is cached afterwards. */
export function useDeviceContacts(): DeviceContacts {
  const { contacts, permissions } = useServices();
  const query = useQuery({
    queryKey: ['deviceContacts'],
    queryFn: async () => {
      const permission = await permissions.getStatus('contacts');
      const canRead = permission !== 'denied' && permission !== 'undetermined';
      return { permission, contacts: canRead ? await contacts.getAll() : [] };
    },
    gcTime: 0,
    // Always stale, so returning from Settings reads the permission again.
    staleTime: 0,
    structuralSharing: false,
  });
  const reload = (): Promise<unknown> => query.refetch();
  const request = useMutation({
    mutationFn: () => permissions.request('contacts'),
    onSettled: reload,
  });
  const settings = useMutation({ mutationFn: () => permissions.openSettings(), onSettled: reload });

  function getState(): DeviceContactsState {
    if (query.isPending || request.isPending) return { status: 'loading' };
    if (query.isError) return { status: 'failed' };
    const { permission } = query.data;
    if (permission === 'granted' || permission === 'limited') {
      return {
        status: 'ready',
        contacts: query.data.contacts,
        isLimited: permission === 'limited',
      };
    }
    if (!request.isIdle) return { status: 'denied' };
    return { status: permission === 'denied' ? 'blocked' : 'prompt' };
  }

  return {
    state: getState(),
    requestPermission: () => request.mutate(),
    openSettings: () => settings.mutate(),
    reload,
  };
}
