import { radii, spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../api/connectivity';
import { getErrorText } from '../../api/errorText';
import type { Credits, Entitlement } from '../../api/types';
import {
  Button,
  Card,
  ErrorState,
  IconWell,
  SectionLabel,
  showToast,
  Skeleton,
  Text,
} from '../../components';
import { OutcomeDialog } from './OutcomeDialog';
import { ProductPicker } from './ProductPicker';
import type { StoreOutcome } from './purchases';
import { useProducts, usePurchase, useRestore } from './usePurchases';

const OFFER_HEIGHT = 96;

function UnavailableCard(): ReactElement {
  const { t } = useTranslation('store');
  return (
    <Card style={styles.unavailable}>
      <IconWell icon="storefront-outline" tone="accent" size={56} />
      <Text variant="title" align="center" role="heading" style={styles.unavailableTitle}>
        {t('unavailable.title')}
      </Text>
      <Text color="textMuted" align="center">
        {t('unavailable.message')}
      </Text>
    </Card>
  );
}

interface OffersProps {
  currentPlan: Entitlement['plan'];
  /** Called after a purchase or a restore. Returning true replaces the confirmation dialog. */
  onGranted?(credits: Credits): boolean;
}

/** The products with their purchase and restore actions, and the outcome of each. */
export function Offers({ currentPlan, onGranted }: OffersProps): ReactElement {
  const { t } = useTranslation(['store', 'errors']);
  const isOnline = useIsOnline();
  const products = useProducts();
  const purchase = usePurchase();
  const restore = useRestore();
  const [dialog, setDialog] = useState<{ outcome: StoreOutcome; visible: boolean }>();

  function showOutcome(outcome: StoreOutcome): void {
    if (outcome.kind === 'cancelled') {
      showToast({ message: t('cancelled') });
    } else if (!('credits' in outcome && onGranted?.(outcome.credits))) {
      setDialog({ outcome, visible: true });
    }
  }

  const callbacks = {
    onSuccess: showOutcome,
    onError: (error: Error) => showToast({ message: getErrorText(error) }),
  };

  function renderProducts(): ReactElement {
    if (products.isPending) {
      return (
        <View style={styles.skeletons}>
          {[0, 1, 2].map((index) => (
            <Skeleton key={index} width="100%" height={OFFER_HEIGHT} radius={radii.lg} />
          ))}
        </View>
      );
    }
    if (!products.data?.length) {
      return isOnline ? (
        <UnavailableCard />
      ) : (
        <ErrorState message={t('errors:problem.offline')} onRetry={products.refetch} />
      );
    }
    return (
      <>
        <ProductPicker
          products={products.data}
          currentPlan={currentPlan}
          isPurchasing={purchase.isPending}
          onPurchase={(product) => purchase.mutate(product, callbacks)}
        />
        <Button
          variant="text"
          label={t('restore')}
          loading={restore.isPending}
          onPress={() => restore.mutate(undefined, callbacks)}
        />
      </>
    );
  }

  return (
    <>
      <SectionLabel title={t('products.section')} />
      {renderProducts()}
      {dialog && (
        <OutcomeDialog {...dialog} onDismiss={() => setDialog({ ...dialog, visible: false })} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.sm },
  unavailableTitle: { maxWidth: 220 },
  unavailable: { alignItems: 'center', gap: spacing.md, padding: spacing.xl },
});
