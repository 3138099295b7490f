import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { durations, radii, spacing } from '@yearpost/theme';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

export interface SheetProps {
  visible: boolean;
  title: string;
  /** Called for the close button, the backdrop, a swipe down and the Android back button. */
  onDismiss: () => void;
  /** The actions, after the content. */
  footer?: ReactNode;
  children: ReactNode;
}

const ANIMATION = { duration: durations.slow };

/** A bottom sheet that fits its content and scrolls when the content is taller than the screen. */
export function Sheet({ visible, ...props }: SheetProps): ReactElement | null {
  if (!visible) return null;
  return (
    <Portal>
      <SheetContent {...props} />
    </Portal>
  );
}

function SheetContent({
  title,
  onDismiss,
  footer,
  children,
}: Omit<SheetProps, 'visible'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);

  // Back handlers run newest first. Subscribing only once lets a later dialog take precedence.
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismissRef.current();
      return true;
    });
    return () => subscription.remove();
  }, []);

  function handleSwipeDown(): void {
    onDismiss();
    // The parent may keep the sheet visible, for example to ask about unsaved text.
    sheetRef.current?.expand();
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Pressable
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={onDismiss}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={handleSwipeDown}
        topInset={insets.top + spacing.xl}
        animationConfigs={ANIMATION}
        backgroundComponent={null}
        handleComponent={SheetHandle}
        style={[
          styles.sheet,
          { backgroundColor: colors.background, boxShadow: `0 -1px 0 ${colors.border}` },
        ]}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View style={[styles.content, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>
            <View style={styles.header}>
              <Text role="heading" variant="title" style={styles.title}>
                {title}
              </Text>
              <IconButton icon="close" label={t('close')} onPress={onDismiss} />
            </View>
            {children}
            {footer}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

function SheetHandle(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.handleArea}>
      <View style={[styles.handle, { backgroundColor: colors.outline }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: { borderTopLeftRadius: radii.xl, borderTopRightRadius: radii.xl },
  handleArea: { alignItems: 'center', paddingTop: 10, paddingBottom: spacing.xs },
  handle: { width: 38, height: 4, borderRadius: radii.pill },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
});
