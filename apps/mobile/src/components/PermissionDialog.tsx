import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog } from './ConfirmDialog';
import type { DialogProps } from './Dialog';

interface PermissionDialogProps extends DialogProps {
  /** `prompt` precedes the system request. `denied` links to the system settings. */
  state: 'prompt' | 'denied';
  onContinue: () => void;
  onOpenSettings: () => void;
}

export function PermissionDialog({
  state,
  onContinue,
  onOpenSettings,
  ...dialogProps
}: PermissionDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      {...dialogProps}
      confirmLabel={state === 'prompt' ? t('continue') : t('openSettings')}
      cancelLabel={t('notNow')}
      onConfirm={state === 'prompt' ? onContinue : onOpenSettings}
    />
  );
}
