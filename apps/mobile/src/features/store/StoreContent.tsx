import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCredits } from '../../api/credits';
import { getErrorText } from '../../api/errorText';
import { getServerUrl } from '../../api/http';
import type { Credits } from '../../api/types';
import { Button, Hint, Notice } from '../../components';
import { openUrl } from '../../navigation/openUrl';
import { BalanceTiles } from './BalanceTiles';
import { Offers } from './Offers';
import { PlanSummary } from './PlanSummary';
import { useReceiptSync } from './usePurchases';

/** The body of the Store tab and of the Store that opens for a missing credit. */
export function StoreContent(props: { onGranted?(credits: Credits): boolean }): ReactElement {
  const { t } = useTranslation(['store', 'common']);
  const credits = useCredits();
  const receiptSync = useReceiptSync();
  const currentPlan = credits.data?.entitlement.plan ?? 'none';
  const planSummary = credits.data && <PlanSummary credits={credits.data} />;

  return (
    <>
      {credits.isLoadingError ? (
        <Notice
          tone="neutral"
          icon="cloud-offline-outline"
          message={getErrorText(credits.error)}
          action={{ label: t('common:retry'), onPress: credits.refetch }}
        />
      ) : (
        <>
          <BalanceTiles credits={credits.data} />
          <Hint icon="ticket-outline" message={t('balance.explanation')} />
        </>
      )}
      {Boolean(receiptSync.data) && (
        <Notice
          tone="primary"
          icon="shield-checkmark-outline"
          title={t('unsent.title')}
          message={t('unsent.message')}
          action={{ label: t('unsent.action'), onPress: receiptSync.refetch }}
        />
      )}
      {currentPlan !== 'none' && planSummary}
      <Offers currentPlan={currentPlan} onGranted={props.onGranted} />
      {currentPlan === 'none' && planSummary}
      <View style={styles.links}>
        {(['terms', 'privacy'] as const).map((page) => (
          <Button
            key={page}
            compact
            variant="text"
            label={t(`${page}Link`)}
            onPress={() => openUrl(getServerUrl(`/${page}`))}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
