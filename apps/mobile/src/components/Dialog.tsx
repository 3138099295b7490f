import { radii, spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useTheme, type Tone } from '../theme';
import type { IconName } from './Icon';
import { IconWell } from './IconWell';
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

export function Dialog({
  visible,
  title,
  message,
  icon,
  tone,
  onDismiss,
  children,
}: DialogProps): ReactElement | null {
  const { t } = useTranslation();
  const { colors } = useTheme();
  // Portals stack in mount order. Mounting on demand puts the dialog above an open sheet.
  if (!visible) return null;
  return (
    <Portal>
      <Modal
        visible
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
    </Portal>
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
