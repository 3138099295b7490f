import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../api/errors';
import { useMemory } from '../api/memories';
import { Header, Screen } from '../components';
import { usePullToRefresh } from '../components/usePullToRefresh';
import { EditActions } from '../features/memories/detail/EditActions';
import { MemoryContent } from '../features/memories/detail/MemoryContent';
import { MemoryMenu } from '../features/memories/detail/MemoryMenu';
import { MemoryPlaceholder } from '../features/memories/detail/MemoryPlaceholder';
import type { ScreenProps } from '../navigation/routes';

export function MemoryDetailScreen({ route }: ScreenProps<'MemoryDetail'>): ReactElement {
  const { memoryId } = route.params;
  const { t } = useTranslation('memories');
  const { data, dataUpdatedAt, error, refetch } = useMemory(memoryId);
  const pullToRefresh = usePullToRefresh(refetch);
  const memory = isApiError(error, 'not_found', 'memory_cancelled') ? undefined : data;
  const hasMenu = memory && memory.status !== 'cancelled';

  return (
    <Screen
      header={
        <Header title={t('detail.title')} trailing={hasMenu && <MemoryMenu memory={memory} />} />
      }
      footer={memory && memory.editableForSec > 0 && <EditActions memory={memory} />}
      {...pullToRefresh}
    >
      {memory ? (
        <MemoryContent memory={memory} fetchedAtMs={dataUpdatedAt} />
      ) : (
        <MemoryPlaceholder memoryId={memoryId} error={error} onRetry={refetch} />
      )}
    </Screen>
  );
}
