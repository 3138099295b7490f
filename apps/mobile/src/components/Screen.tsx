import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { spacing } from '@yearpost/theme';
import { useContext, type ReactElement, type ReactNode, type Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { FAB_CLEARANCE } from './Fab';

interface ScreenProps {
  children?: ReactNode;
  header?: ReactNode;
  /** Content of the action bar, which stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Drawn over the content, such as a `Fab`. */
  overlay?: ReactNode;
  /** Pass false when `children` is a list that scrolls itself. */
  scroll?: boolean;
  padded?: boolean;
  onRefresh?: () => void;
  refreshing?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollRef?: Ref<ScrollView>;
}

/** The layout of every screen. `AppFrame` provides the keyboard avoidance. */
export function Screen({
  children,
  header,
  footer,
  overlay,
  scroll = true,
  padded = true,
  onRefresh,
  refreshing = false,
  contentStyle,
  scrollRef,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = hasTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  const layout = padded && styles.padded;

  return (
    <View
      style={[
        styles.fill,
        {
          backgroundColor: colors.background,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {header}
      <View style={styles.fill}>
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            refreshControl={
              onRefresh && (
                <RefreshControl
                  refreshing={refreshing}
                  onRefresh={onRefresh}
                  tintColor={colors.textMuted}
                />
              )
            }
            contentContainerStyle={[
              styles.scrollContent,
              layout,
              { paddingBottom: contentInset + (overlay ? FAB_CLEARANCE : spacing.xl) },
              contentStyle,
            ]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, layout, { paddingBottom: contentInset }, contentStyle]}>
            {children}
          </View>
        )}
        {overlay ? <View style={[styles.overlay, { bottom: contentInset }]}>{overlay}</View> : null}
      </View>
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              backgroundColor: colors.surface,
              borderColor: colors.border,
              paddingBottom: Math.max(bottomInset, spacing.md),
            },
          ]}
        >
          {footer}
        </View>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'box-none' },
  scrollContent: { flexGrow: 1 },
  padded: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    borderTopWidth: 1,
  },
});
