import { mediaColors, radii, spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, StatusBar, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';

import { Button, IconButton, Text } from '../../components';

interface ViewerFrameProps {
  caption?: string;
  onClose(): void;
  children: ReactNode;
}

/** The full-screen dark surface of the photo and video viewers. */
export function ViewerFrame({ caption, onClose, children }: ViewerFrameProps): ReactElement {
  const { t } = useTranslation('playback');
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* A modal is a separate native root, with its own insets and gestures. */}
      <SafeAreaProvider style={styles.frame}>
        <GestureHandlerRootView>
          <SafeAreaView style={styles.frame}>
            <View style={styles.bar}>
              <IconButton icon="close" variant="overlay" label={t('close')} onPress={onClose} />
              {caption !== undefined && (
                <Text variant="label" accessibilityLiveRegion="polite" style={styles.caption}>
                  {caption}
                </Text>
              )}
            </View>
            {children}
          </SafeAreaView>
        </GestureHandlerRootView>
      </SafeAreaProvider>
    </Modal>
  );
}

export function ViewerError(props: { message: string; onRetry(): void }): ReactElement {
  const { t } = useTranslation('playback');
  return (
    <View style={styles.error}>
      <Text align="center" accessibilityRole="alert" style={styles.errorText}>
        {props.message}
      </Text>
      <Button variant="tonal" label={t('retry')} onPress={props.onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: mediaColors.background },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: spacing.sm,
  },
  caption: {
    color: mediaColors.text,
    backgroundColor: mediaColors.overlay,
    borderRadius: radii.pill,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  error: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xxl,
  },
  errorText: { color: mediaColors.text },
});
