import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Entitlement } from '../../api/types';
import { Button, Hint, Text } from '../../components';
import { ChoiceCard } from '../../components/ChoiceCard';
import { PRODUCT_IDS, type Product, type ProductKind } from '../../services/billing';

const DISPLAY_ORDER: ProductKind[] = ['yearly', 'monthly', 'single'];

interface ProductPickerProps {
  products: Product[];
  currentPlan: Entitlement['plan'];
  isPurchasing: boolean;
  onPurchase(product: Product): void;
}

export function ProductPicker(props: ProductPickerProps): ReactElement {
  const { products, currentPlan, isPurchasing, onPurchase } = props;
  const { t } = useTranslation('store');
  const [chosenKind, setChosenKind] = useState<ProductKind>();
  // A store refuses a second purchase of an active subscription.
  const offers = DISPLAY_ORDER.filter((kind) => kind !== currentPlan).flatMap((kind) =>
    products.filter(({ id }) => id === PRODUCT_IDS[kind]).map((product) => ({ kind, product })),
  );
  const defaultOffer = currentPlan === 'none' ? offers[0] : offers[offers.length - 1];
  const selected = offers.find(({ kind }) => kind === chosenKind) ?? defaultOffer;

  return (
    <>
      <View role="radiogroup" aria-label={t('products.section')} style={styles.offers}>
        {offers.map(({ kind, product }) => (
          <ChoiceCard
            key={kind}
            title={t(`products.${kind}.name`)}
            value={t(`products.price.${product.renewalPeriod ?? 'once'}`, { price: product.price })}
            detail={t(`products.${kind}.detail`)}
            isSelected={kind === selected?.kind}
            onSelect={() => setChosenKind(kind)}
          />
        ))}
      </View>
      <Hint icon="checkmark-circle-outline" color="success" message={t('products.promise')} />
      {selected && (
        <>
          <Button
            variant="accent"
            label={t(`products.${selected.kind}.buy`)}
            loading={isPurchasing}
            onPress={() => onPurchase(selected.product)}
          />
          <Text variant="footnote" color="textMuted" align="center">
            {t(`products.terms.${selected.product.renewalPeriod ?? 'once'}`, {
              price: selected.product.price,
            })}
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  offers: { gap: spacing.sm },
});
