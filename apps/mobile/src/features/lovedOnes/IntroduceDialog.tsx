import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useIntroduceTrustedContact } from '../../api/lovedOnes';
import type { LovedOne, TrustedContact } from '../../api/types';
import { ConfirmDialog, RequestError, showToast } from '../../components';
import { formatTrustedNames } from './lovedOneText';

interface IntroduceDialogProps {
  lovedOne: LovedOne;
  contacts: TrustedContact[];
  onClose: () => void;
}

export function IntroduceDialog({
  lovedOne,
  contacts,
  onClose,
}: IntroduceDialogProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const introduceContact = useIntroduceTrustedContact();
  // The server introduces a contact once, so a retry after a partial failure sends no duplicate.
  const introduceAll = useMutation({
    mutationFn: async () => {
      for (const { id } of contacts) {
        await introduceContact.mutateAsync({ lovedOneId: lovedOne.id, trustedContactId: id });
      }
    },
  });
  const names = formatTrustedNames({ trustedContacts: contacts });

  function finishIntroduction(): void {
    showToast({ message: t('introduce.sent', { names }) });
    onClose();
  }

  return (
    <ConfirmDialog
      visible
      icon="paper-plane-outline"
      title={t('introduce.title', { names })}
      message={t('introduce.message', { name: lovedOne.name })}
      confirmLabel={t('introduce.confirm')}
      cancelLabel={t('common:notNow')}
      loading={introduceAll.isPending}
      onConfirm={() => introduceAll.mutate(undefined, { onSuccess: finishIntroduction })}
      onDismiss={onClose}
    >
      <RequestError error={introduceAll.error} />
    </ConfirmDialog>
  );
}
