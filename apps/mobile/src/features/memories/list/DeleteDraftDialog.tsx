import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmDialog, RequestError } from '../../../components';

interface DeleteDraftDialogProps {
  message: string;
  onDelete(): Promise<unknown>;
  onDismiss(): void;
}

export function DeleteDraftDialog(props: DeleteDraftDialogProps): ReactElement {
  const { message, onDelete, onDismiss } = props;
  const { t } = useTranslation('memories');
  const deletion = useMutation({ mutationFn: onDelete, onSuccess: onDismiss });
  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-outline"
      title={t('draft.deleteTitle')}
      message={message}
      confirmLabel={t('draft.confirmDelete')}
      cancelLabel={t('draft.keep')}
      loading={deletion.isPending}
      onConfirm={deletion.mutate}
      onDismiss={onDismiss}
    >
      <RequestError error={deletion.error} />
    </ConfirmDialog>
  );
}
