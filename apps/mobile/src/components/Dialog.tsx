import { radii, spacing } from '@yearpost/theme';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal } from 'react-native-paper';
import { useReducedMotion } from 'react-native-reanimated';

import { useTheme, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
import { Overlay } from './Overlay';
import { Text } from './Text';

export interface DialogProps {
  visible: boolean;
  title: string;
  message?: string;
  icon?: IconName;
  tone?: Tone;
  /** Called for the backdrop and the Android back button. */
  onDismiss: () => void;
  children?: ReactNode;
}

export function Dialog({ visible, ...props }: DialogProps): ReactElement | null {
  if (!visible) return null;
  return <Overlay>{(isOpen) => <DialogContent {...props} visible={isOpen} />}</Overlay>;
}

function DialogContent({
  visible,
  title,
  message,
  icon,
  tone,
  onDismiss,
  children,
}: DialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // PaperProvider replaces the animation scale of a custom theme with 1.
  const animation = { scale: useReducedMotion() ? 0 : 1 };
  // Paper's Modal fades in only when `visible` changes after it has mounted.
  const [isMounted, setIsMounted] = useState(false);
  useEffect(() => setIsMounted(true), []);
  return (
    <Modal
      visible={visible && isMounted}
      theme={{ animation }}
      onDismiss={onDismiss}
      overlayAccessibilityLabel={t('dismiss')}
      contentContainerStyle={[styles.dialog, { backgroundColor: colors.surface }]}
    >
      <ScrollView
        role="dialog"
        aria-label={title}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.text}>
          {icon && <IconWell icon={icon} tone={tone} size={56} />}
          <Text role="heading" variant="title" align="center" style={styles.line}>
            {title}
          </Text>
          {message ? (
            <Text color="textMuted" align="center" style={styles.line}>
              {message}
            </Text>
          ) : null}
        </View>
        {children}
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    width: '88%',
    maxWidth: 380,
    maxHeight: '90%',
    borderRadius: radii.xl,
  },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  text: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.md },
  line: { alignSelf: 'stretch' },
});
