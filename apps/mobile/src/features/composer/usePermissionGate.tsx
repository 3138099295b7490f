import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PermissionDialog } from '../../components';
import { useServices } from '../../services';

export type CapturePermission = 'camera' | 'microphone';

interface PermissionRequest {
  name: CapturePermission;
  state: 'prompt' | 'denied';
  onGranted?(): void;
}

export interface PermissionGate {
  /** Calls `onGranted` if the permission is held, or is granted after the explanation. */
  runWithPermission(name: CapturePermission, onGranted: () => void): Promise<void>;
  showDenied(name: CapturePermission): void;
  dialog: ReactElement | null;
}

export function usePermissionGate(): PermissionGate {
  const { t } = useTranslation('composer');
  const { permissions } = useServices();
  const [request, setRequest] = useState<PermissionRequest>();
  const showDenied = (name: CapturePermission): void => setRequest({ name, state: 'denied' });

  async function runWithPermission(name: CapturePermission, onGranted: () => void): Promise<void> {
    const status = await permissions.getStatus(name);
    if (status === 'granted') {
      onGranted();
    } else {
      setRequest({ name, state: status === 'denied' ? 'denied' : 'prompt', onGranted });
    }
  }

  async function requestPermission({ name, onGranted }: PermissionRequest): Promise<void> {
    setRequest(undefined);
    if ((await permissions.request(name)) === 'denied') {
      showDenied(name);
    } else {
      onGranted?.();
    }
  }

  function openSettings(): void {
    setRequest(undefined);
    permissions.openSettings();
  }

  const dialog = request ? (
    <PermissionDialog
      visible
      state={request.state}
      icon={request.name === 'camera' ? 'camera-outline' : 'mic-outline'}
      title={t(`permission.${request.name}.${request.state}Title`)}
      message={t(`permission.${request.name}.${request.state}Message`)}
      onContinue={() => requestPermission(request)}
      onOpenSettings={openSettings}
      onDismiss={() => setRequest(undefined)}
    />
  ) : null;

  return { runWithPermission, showDenied, dialog };
}
