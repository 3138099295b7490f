import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useForwardHeldMemories } from '../../api/lovedOnes';
import type { LovedOne } from '../../api/types';
import { ConfirmDialog, RequestError, showToast } from '../../components';
import { listAddresses } from './lovedOneText';

interface ForwardHeldDialogProps {
  lovedOne: LovedOne;
  onClose: () => void;
}

/** Offers to send the memories that trusted contacts hold to the loved one's own address. */
export function ForwardHeldDialog({ lovedOne, onClose }: ForwardHeldDialogProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const forward = useForwardHeldMemories();
  const { id, name, heldCount } = lovedOne;
  const [address = name] = listAddresses(lovedOne);

  function finishForward(): void {
    showToast({ message: t('held.sent', { name }) });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon="gift-outline"
      tone="accent"
      title={t('held.title', { count: heldCount })}
      message={t('held.message', { count: heldCount, name, address })}
      confirmLabel={t('held.confirm')}
      cancelLabel={t('common:notNow')}
      loading={forward.isPending}
      onConfirm={() => forward.mutate({ lovedOneId: id }, { onSuccess: finishForward })}
      onDismiss={onClose}
    >
      <RequestError error={forward.error} />
    </ConfirmDialog>
  );
}
