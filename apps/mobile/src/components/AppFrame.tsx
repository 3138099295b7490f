import { spacing } from '@yearpost/theme';
import { useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../api/connectivity';
import { useTheme } from '../theme';
import { Icon } from './Icon';
import { OverlayHost } from './Overlay';
import { Text } from './Text';
import { ToastHost } from './ToastHost';
import { useIsKeyboardVisible } from './useIsKeyboardVisible';

/**
 * Keeps every screen, sheet and dialog between the offline banner and the keyboard. An edge that
 * the banner or the keyboard covers reports a safe-area inset of 0 to `children`.
 */
export function AppFrame({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const windowInsets = useSafeAreaInsets();
  const isOffline = !useIsOnline();
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useMemo(
    () => ({
      ...windowInsets,
      top: isOffline ? 0 : windowInsets.top,
      bottom: isKeyboardVisible ? 0 : windowInsets.bottom,
    }),
    [windowInsets, isOffline, isKeyboardVisible],
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.background }]}
    >
      {isOffline && (
        <View
          aria-live="polite"
          style={[
            styles.banner,
            { backgroundColor: colors.surfaceMuted, paddingTop: windowInsets.top + spacing.sm },
          ]}
        >
          <Icon name="cloud-offline-outline" size={16} color="textMuted" />
          <Text variant="label" color="textMuted" style={styles.bannerText}>
            {t('offlineBanner')}
          </Text>
        </View>
      )}
      <SafeAreaInsetsContext.Provider value={insets}>
        <View style={styles.fill}>
          <OverlayHost>{children}</OverlayHost>
          <ToastHost />
        </View>
      </SafeAreaInsetsContext.Provider>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
  },
  bannerText: { flexShrink: 1 },
});
