import { durations, MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { Text } from './Text';
import { expireToast, runToastAction, useToastStore } from './toastStore';
import { Touchable } from './Touchable';

const MESSAGE_TIMEOUT_MS = 4000;
const ACTION_TIMEOUT_MS = 8000;
/** Clears the tab bar and a screen's action bar. */
const BOTTOM_OFFSET = 88;

export function ToastHost(): ReactElement | null {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(expireToast, toast.action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View
      style={[
        styles.position,
        toast.action ? styles.interactive : styles.inert,
        { bottom: insets.bottom + BOTTOM_OFFSET },
      ]}
    >
      <Animated.View
        role="status"
        entering={FadeIn.duration(durations.fast)}
        style={[
          styles.toast,
          { backgroundColor: colors.inverseSurface, boxShadow: `0 6px 18px ${colors.shadow}` },
        ]}
      >
        <Text variant="caption" color="onInverseSurface" style={styles.message}>
          {toast.message}
        </Text>
        {toast.action && (
          <Touchable
            role="button"
            label={toast.action.label}
            onPress={runToastAction}
            style={styles.action}
          >
            <Text variant="label" color="inversePrimary">
              {toast.action.label}
            </Text>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  interactive: { pointerEvents: 'auto' },
  inert: { pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.md,
  },
  message: { flex: 1, paddingVertical: spacing.md },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    minHeight: MIN_TOUCH_TARGET,
  },
});
