import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memory } from '../../../api/types';
import { Notice } from '../../../components';
import { ResendCard } from './ResendCard';

/** Explains a state in which the memory cannot be edited, or needs the sender. */
export function StatusNotice({ memory }: { memory: Memory }): ReactElement | null {
  const { t } = useTranslation('memories');
  const navigation = useNavigation();
  switch (memory.status) {
    case 'failed':
      return <ResendCard memory={memory} />;
    case 'delivering':
      return (
        <Notice
          tone="accent"
          icon="paper-plane-outline"
          title={t('state.deliveringTitle')}
          message={t('state.deliveringMessage')}
        />
      );
    case 'cancelled':
      return (
        <Notice
          tone="neutral"
          title={t('state.cancelledTitle')}
          message={t('state.cancelledMessage')}
          action={{
            label: t('state.openDraft'),
            onPress: () => navigation.navigate('Composer', { memoryId: memory.id }),
          }}
        />
      );
    case 'scheduled':
      return memory.editableForSec > 0 ? null : (
        <Notice
          icon="lock-closed-outline"
          title={t('state.lockedTitle')}
          message={t('state.lockedMessage')}
        />
      );
    default:
      return null;
  }
}
