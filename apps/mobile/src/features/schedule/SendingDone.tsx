import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Memory } from '../../api/types';
import { Button, Text } from '../../components';
import { formatDate, formatTime, formatTimeZone } from '../../i18n/format';
import { SendingStatus } from './SendingStatus';

export function SendingDone({ memory }: { memory: Memory }): ReactElement {
  const { t } = useTranslation(['schedule', 'common']);
  const navigation = useNavigation();

  function showScheduledMemories(): void {
    navigation.navigate(
      'Tabs',
      { screen: 'Memories', params: { view: 'scheduled' } },
      { pop: true },
    );
  }

  function showMemory(): void {
    showScheduledMemories();
    navigation.navigate('MemoryDetail', { memoryId: memory.id });
  }

  return (
    <SendingStatus
      title={t('sending.doneTitle')}
      message={t('sending.doneMessage', {
        name: memory.lovedOneName,
        date: formatDate(memory.localDateTime, 'full'),
        time: formatTime(memory.localDateTime),
        zone: formatTimeZone(memory.timeZone),
      })}
      detail={
        <Text variant="caption" color="success" align="center">
          {t('sending.donePromise')}
        </Text>
      }
    >
      <Button label={t('common:done')} onPress={showScheduledMemories} />
      <Button variant="text" label={t('sending.view')} onPress={showMemory} />
    </SendingStatus>
  );
}
