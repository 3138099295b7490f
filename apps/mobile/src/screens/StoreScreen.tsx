import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCredits } from '../api/credits';
import { LargeHeader, Screen } from '../components';
import { usePullToRefresh } from '../components/usePullToRefresh';
import { StoreContent } from '../features/store/StoreContent';
import { useReceiptSync } from '../features/store/usePurchases';

export function StoreScreen(): ReactElement {
  const { t } = useTranslation('store');
  const credits = useCredits();
  const receiptSync = useReceiptSync();
  const pullToRefresh = usePullToRefresh(() =>
    Promise.all([credits.refetch(), receiptSync.refetch()]),
  );
  return (
    <Screen header={<LargeHeader title={t('title')} />} {...pullToRefresh}>
      <StoreContent />
    </Screen>
  );
}
