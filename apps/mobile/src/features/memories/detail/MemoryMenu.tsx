import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memory } from '../../../api/types';
import { ActionSheet, IconButton, type SheetAction } from '../../../components';
import { openUrl } from '../../../navigation/openUrl';
import { CancelDialog } from './CancelDialog';

/** The header's button, with the sheet of actions that it opens. */
export function MemoryMenu({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const [isCancelling, setIsCancelling] = useState(false);

  const actions: SheetAction[] = [
    {
      icon: 'eye-outline',
      label: t(memory.status === 'delivered' ? 'actions.previewDelivered' : 'actions.preview'),
      subtitle: t('actions.previewDetail'),
      onPress: () => openUrl(memory.previewUrl),
    },
    {
      icon: 'qr-code-outline',
      label: t('actions.share'),
      subtitle: t('actions.shareDetail'),
      onPress: () => navigation.navigate('ShareLink', { memoryId: memory.id }),
    },
    {
      icon: 'download-outline',
      label: t('actions.download'),
      subtitle: t('actions.downloadDetail'),
      onPress: () => openUrl(memory.archiveUrl),
    },
  ];
  if (memory.status === 'scheduled') {
    actions.push({
      icon: 'close-circle-outline',
      label: t('actions.cancel'),
      destructive: true,
      onPress: () => setIsCancelling(true),
    });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('detail.more')}
        onPress={() => setIsOpen(true)}
      />
      <ActionSheet
        visible={isOpen}
        title={memory.title}
        actions={actions}
        onDismiss={() => setIsOpen(false)}
      />
      {isCancelling && <CancelDialog memory={memory} onDismiss={() => setIsCancelling(false)} />}
    </>
  );
}
