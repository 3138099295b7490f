import { spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components';

interface SendingStatusProps {
  title: string;
  message: string;
  /** Shown under the message. */
  detail?: ReactNode;
  /** The actions. */
  children: ReactNode;
}

/** The text and actions under the envelope. Its minimum height keeps the envelope still. */
export function SendingStatus({
  title,
  message,
  detail,
  children,
}: SendingStatusProps): ReactElement {
  return (
    <View style={styles.status}>
      <View aria-live="polite" style={styles.text}>
        <Text role="heading" variant="headline" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      <View style={styles.detail}>{detail}</View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { gap: spacing.xs, minHeight: 280, paddingTop: spacing.md },
  text: { gap: spacing.sm, paddingHorizontal: spacing.sm },
  detail: { flexGrow: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.sm },
});
