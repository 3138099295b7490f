import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Fab, LargeHeader, Screen, SegmentedControl } from '../components';
import { PagedList } from '../components/PagedList';
import { DetailsCheckPrompt } from '../features/lovedOnes/DetailsCheckPrompt';
import { CreditsBanner } from '../features/memories/list/CreditsBanner';
import { EmptyTab } from '../features/memories/list/EmptyTab';
import { FailedBanner } from '../features/memories/list/FailedBanner';
import { MemoryRowView } from '../features/memories/list/MemoryRowView';
import { UnreadableDraftsNotice } from '../features/memories/list/UnreadableDraftsNotice';
import { HOME_TABS, useHomeList, type HomeTab } from '../features/memories/list/useHomeList';
import type { TabScreenProps } from '../navigation/routes';

export function MemoriesScreen({ navigation, route }: TabScreenProps<'Memories'>): ReactElement {
  const { t } = useTranslation('memories');
  const tab = route.params?.view ?? 'scheduled';
  const list = useHomeList(tab);
  const { counts, unreadableDraftIds } = list;
  const hasUnreadableDrafts = tab === 'drafts' && unreadableDraftIds.length > 0;
  const selectTab = (view: HomeTab): void => navigation.setParams({ view });

  const tabOptions = HOME_TABS.map((value) => {
    const name = t(`tabs.${value}`);
    const count = value === 'delivered' ? 0 : counts[value];
    return { value, label: count > 0 ? t('tabs.withCount', { name, count }) : name };
  });

  const header = (
    <>
      <CreditsBanner />
      <SegmentedControl options={tabOptions} value={tab} onChange={selectTab} />
      {counts.failed > 0 && tab !== 'delivered' && (
        <FailedBanner
          count={counts.failed}
          memories={list.failedMemories}
          onShowAll={() => selectTab('delivered')}
        />
      )}
      {tab === 'scheduled' && <DetailsCheckPrompt />}
      {hasUnreadableDrafts && <UnreadableDraftsNotice draftIds={unreadableDraftIds} />}
    </>
  );

  return (
    <Screen
      scroll={false}
      padded={false}
      header={<LargeHeader title={t('title')} />}
      overlay={<Fab label={t('create')} onPress={() => navigation.navigate('Composer')} />}
    >
      <PagedList
        queries={list.queries}
        rows={list.rows}
        renderRow={(row) => <MemoryRowView row={row} />}
        header={header}
        empty={
          hasUnreadableDrafts ? (
            <></>
          ) : (
            <EmptyTab tab={tab} hasSentMemories={counts.delivered + counts.failed > 0} />
          )
        }
        skeletonLeading="stamp"
        onRefresh={list.refetchHeader}
      />
    </Screen>
  );
}
