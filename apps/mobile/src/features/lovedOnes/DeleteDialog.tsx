import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/errors';
import { useDeleteLovedOne } from '../../api/lovedOnes';
import type { LovedOne } from '../../api/types';
import { ConfirmDialog, Notice, RequestError, showToast } from '../../components';

interface DeleteDialogProps {
  lovedOne: LovedOne;
  onDeleted: () => void;
  onDismiss: () => void;
}

/** Confirms a deletion, or leads to the scheduled memories that block it. */
export function DeleteDialog({ lovedOne, onDeleted, onDismiss }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation(['lovedOnes', 'common']);
  const navigation = useNavigation();
  const deletion = useDeleteLovedOne();
  const { id: lovedOneId, name, scheduledCount, heldCount } = lovedOne;

  function finishDeletion(): void {
    showToast({ message: t('deletion.done', { name }) });
    onDismiss();
    onDeleted();
  }

  if (scheduledCount > 0 || isApiError(deletion.error, 'loved_one_has_memories')) {
    return (
      <ConfirmDialog
        visible
        icon="time-outline"
        title={t('deletion.blockedTitle')}
        message={t('deletion.blockedMessage', { name })}
        confirmLabel={t('deletion.blockedAction')}
        cancelLabel={t('common:close')}
        onConfirm={() => {
          onDismiss();
          navigation.navigate('LovedOneMemories', { lovedOneId });
        }}
        onDismiss={onDismiss}
      />
    );
  }
  return (
    <ConfirmDialog
      visible
      destructive
      icon="trash-outline"
      title={t('deletion.title', { name })}
      message={t('deletion.message')}
      confirmLabel={t('common:delete')}
      loading={deletion.isPending}
      onConfirm={() => deletion.mutate({ lovedOneId }, { onSuccess: finishDeletion })}
      onDismiss={onDismiss}
    >
      {heldCount > 0 && (
        <Notice
          tone="accent"
          icon="archive-outline"
          message={t('deletion.held', { count: heldCount })}
        />
      )}
      <RequestError error={deletion.error} />
    </ConfirmDialog>
  );
}
