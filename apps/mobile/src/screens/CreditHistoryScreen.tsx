import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCreditHistory } from '../api/credits';
import { EmptyState, Header, Screen } from '../components';
import { PagedList } from '../components/PagedList';
import { CreditEntryRow } from '../features/store/CreditEntryRow';

export function CreditHistoryScreen(): ReactElement {
  const { t } = useTranslation('store');
  const history = useCreditHistory();
  return (
    <Screen header={<Header title={t('history.title')} />} scroll={false} padded={false}>
      <PagedList
        queries={[history]}
        rows={history.data ?? []}
        renderRow={(entry) => <CreditEntryRow entry={entry} />}
        skeletonLeading="avatar"
        empty={
          <EmptyState
            icon="receipt-outline"
            title={t('history.emptyTitle')}
            message={t('history.emptyMessage')}
          />
        }
      />
    </Screen>
  );
}
