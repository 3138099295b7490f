import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/errors';
import { useUpdateMemory } from '../../api/memoryMutations';
import type { Memory } from '../../api/types';
import { showToast } from '../../components';
import { formatDate } from '../../i18n/format';
import type { Schedule } from '../drafts/draft';
import { ScheduleSheet } from './ScheduleSheet';

interface RescheduleSheetProps {
  memory: Memory;
  visible: boolean;
  onDismiss(): void;
}

/** Moves a scheduled memory to another date, in the zone that it was scheduled in. */
export function RescheduleSheet({
  memory,
  visible,
  onDismiss,
}: RescheduleSheetProps): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useNavigation();
  const update = useUpdateMemory();
  const [chosenDateTime, setChosenDateTime] = useState<string>();

  function closeSheet(): void {
    setChosenDateTime(undefined);
    update.reset();
    onDismiss();
  }

  function moveMemory(schedule: Schedule): void {
    update.mutate(
      { memoryId: memory.id, ...schedule },
      {
        onSuccess: ({ localDateTime }) => {
          closeSheet();
          showToast({ message: t('moved', { date: formatDate(localDateTime, 'long') }) });
        },
        onError: (error) => {
          if (isApiError(error, 'credit_required')) {
            navigation.navigate('StoreModal', { missingKind: error.problem?.creditKind ?? 'long' });
          }
        },
      },
    );
  }

  return (
    <ScheduleSheet
      visible={visible}
      lovedOneId={memory.lovedOneId}
      timeZone={memory.timeZone}
      localDateTime={chosenDateTime ?? memory.localDateTime}
      movedMemory={memory}
      isConfirming={update.isPending}
      error={isApiError(update.error, 'credit_required') ? undefined : update.error}
      onChange={({ localDateTime }) => {
        setChosenDateTime(localDateTime);
        update.reset();
      }}
      onConfirm={moveMemory}
      onDismiss={closeSheet}
    />
  );
}
