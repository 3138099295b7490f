import { lightColors, MIN_TOUCH_TARGET, radii, spacing, typography } from '@yearpost/theme';
import { Fragment, type ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Text, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';
import { create } from 'zustand';

import type { Product } from '../src/services/billing';
import { createFakeBilling, type PurchaseOutcome } from './billing.fake';

const CHOICES: { outcome: PurchaseOutcome; label: string }[] = [
  { outcome: 'success', label: 'Pay' },
  { outcome: 'pending', label: 'Wait for approval' },
  { outcome: 'renewal', label: 'Pay, then renew' },
  { outcome: 'expired', label: 'Pay for a period that has ended' },
  { outcome: 'failed', label: 'Decline the payment' },
  { outcome: 'unavailable', label: 'Close the store, as in the release app' },
  { outcome: 'cancelled', label: 'Cancel the purchase' },
];

interface PaymentRequest {
  product: Product;
  resolve(outcome: PurchaseOutcome): void;
}

const useSandbox = create<{ request: PaymentRequest | null }>(() => ({ request: null }));

/** The fake store, with each purchase's outcome picked in `SandboxSheet`. */
export const sandboxBilling = createFakeBilling({
  chooseOutcome: (product) =>
    new Promise((resolve) => useSandbox.setState({ request: { product, resolve } })),
});

// On iOS a native modal screen covers ordinary views.
const Overlay = Platform.OS === 'ios' ? FullWindowOverlay : Fragment;

/** Stands in for the platform's payment sheet. A dev entry renders it after `App`. */
export function SandboxSheet(): ReactElement | null {
  const request = useSandbox((state) => state.request);
  if (!request) {
    return null;
  }

  function selectOutcome(outcome: PurchaseOutcome): void {
    useSandbox.setState({ request: null });
    request?.resolve(outcome);
  }

  return (
    <Overlay>
      <View style={styles.backdrop}>
        <View style={styles.sheet}>
          <Text style={styles.title}>Sandbox store · {request.product.price}</Text>
          <Text style={styles.caption}>Development only. Nobody is charged.</Text>
          {CHOICES.map(({ outcome, label }) => (
            <Pressable
              key={outcome}
              accessibilityRole="button"
              onPress={() => selectOutcome(outcome)}
              style={styles.choice}
            >
              <Text style={styles.label}>{label}</Text>
            </Pressable>
          ))}
        </View>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    backgroundColor: lightColors.scrim,
  },
  sheet: {
    gap: spacing.xs,
    padding: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: lightColors.surface,
  },
  title: { ...typography.heading, color: lightColors.text },
  caption: { ...typography.caption, color: lightColors.textMuted, marginBottom: spacing.sm },
  choice: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.md,
    borderRadius: radii.sm,
    backgroundColor: lightColors.surfaceMuted,
  },
  label: { ...typography.label, color: lightColors.primary },
});
