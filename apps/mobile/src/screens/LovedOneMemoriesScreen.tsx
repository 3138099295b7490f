import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useLovedOne } from '../api/lovedOnes';
import { useMemories } from '../api/memories';
import { EmptyState, Fab, Header, Screen } from '../components';
import { PagedList } from '../components/PagedList';
import { buildMemoryRows } from '../features/memories/list/memoryRows';
import { MemoryRowView } from '../features/memories/list/MemoryRowView';
import type { ScreenProps } from '../navigation/routes';

export function LovedOneMemoriesScreen(props: ScreenProps<'LovedOneMemories'>): ReactElement {
  const { navigation, route } = props;
  const { lovedOneId } = route.params;
  const { t } = useTranslation('memories');
  const name = useLovedOne(lovedOneId).data?.name;
  const failed = useMemories('failed', lovedOneId);
  const scheduled = useMemories('scheduled', lovedOneId);
  const delivered = useMemories('delivered', lovedOneId);
  const rows = buildMemoryRows([
    { view: 'failed', query: failed },
    { view: 'scheduled', query: scheduled },
    { view: 'delivered', query: delivered },
  ]);

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<Header title={name ? t('lovedOneTitle', { name }) : t('title')} />}
      overlay={
        <Fab label={t('create')} onPress={() => navigation.navigate('Composer', { lovedOneId })} />
      }
    >
      <PagedList
        queries={[failed, scheduled, delivered]}
        rows={rows}
        renderRow={(row) => <MemoryRowView row={row} />}
        empty={<EmptyState title={t('empty.lovedOne')} message={t('empty.lovedOneMessage')} />}
        skeletonLeading="stamp"
      />
    </Screen>
  );
}
