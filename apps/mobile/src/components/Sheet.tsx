import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { durations, radii, spacing } from '@yearpost/theme';
import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, Platform, Pressable, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../theme';
import { IconButton } from './IconButton';
import { EXIT_DURATION_MS, Overlay } from './Overlay';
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
  return <Overlay>{(isOpen) => <SheetContent {...props} isOpen={isOpen} />}</Overlay>;
}

function SheetContent({
  isOpen,
  title,
  onDismiss,
  footer,
  children,
}: Omit<SheetProps, 'visible'> & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const [swipeDownCount, setSwipeDownCount] = useState(0);

  // Back handlers run newest first. Subscribing only once lets a later dialog take precedence.
  const onDismissRef = useRef(onDismiss);
  useEffect(() => {
    onDismissRef.current = onDismiss;
  });

  useEffect(() => Keyboard.dismiss(), []);
  useEffect(() => {
    if (Platform.OS !== 'android' || !isOpen) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismissRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isOpen]);

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.close({ duration: EXIT_DURATION_MS });
      return undefined;
    }
    if (swipeDownCount === 0) return undefined;
    // The parent may keep the sheet open after a swipe, for example to ask about unsaved text.
    // If it closes the sheet, `isOpen` changes before this timer fires.
    const timer = setTimeout(() => sheetRef.current?.expand());
    return () => clearTimeout(timer);
  }, [isOpen, swipeDownCount]);

  function handleClose(): void {
    if (!isOpen) return;
    onDismiss();
    setSwipeDownCount((count) => count + 1);
  }

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      <Backdrop isOpen={isOpen} onPress={onDismiss} />
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        enablePanDownToClose
        onClose={handleClose}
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

function Backdrop({ isOpen, onPress }: { isOpen: boolean; onPress: () => void }): ReactElement {
  const { colors } = useTheme();
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.value }), [opacity]);
  useEffect(() => {
    opacity.value = withTiming(isOpen ? 1 : 0, { duration: EXIT_DURATION_MS });
  }, [isOpen, opacity]);
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <Pressable
        aria-hidden
        role="none"
        tabIndex={-1}
        onPress={onPress}
        style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
      />
    </Animated.View>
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
