import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCancelMemory } from '../../../api/memoryMutations';
import type { Memory } from '../../../api/types';
import { Button, Dialog, RequestError, showToast } from '../../../components';

export function CancelDialog(props: { memory: Memory; onDismiss(): void }): ReactElement {
  const { memory, onDismiss } = props;
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const cancellation = useCancelMemory();
  const refund = t(`cancel.refund.${memory.isRefundable ? memory.creditKind : 'none'}`);

  function renderChoice(keepContent: boolean): ReactElement {
    function finish(): void {
      showToast({ message: t(keepContent ? 'cancel.kept' : 'cancel.erased') });
      onDismiss();
      navigation.goBack();
    }
    const isChosen = cancellation.variables?.keepContent === keepContent;
    return (
      <Button
        variant={keepContent ? 'primary' : 'dangerText'}
        label={t(keepContent ? 'cancel.keep' : 'cancel.erase')}
        loading={cancellation.isPending && isChosen}
        disabled={cancellation.isPending}
        onPress={() =>
          cancellation.mutate({ memoryId: memory.id, keepContent }, { onSuccess: finish })
        }
      />
    );
  }

  return (
    <Dialog
      visible
      icon="close-circle-outline"
      tone="danger"
      title={t('cancel.title')}
      message={t('cancel.message', { name: memory.lovedOneName, refund })}
      // A request in flight cannot be withdrawn, so the dialog stays until its outcome is known.
      onDismiss={() => !cancellation.isPending && onDismiss()}
    >
      <RequestError error={cancellation.error} />
      {renderChoice(true)}
      {renderChoice(false)}
      <Button
        variant="text"
        label={t('cancel.dismiss')}
        disabled={cancellation.isPending}
        onPress={onDismiss}
      />
    </Dialog>
  );
}
