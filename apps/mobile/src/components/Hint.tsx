import { spacing, type ColorName } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface HintProps {
  message: string;
  icon?: IconName;
  color?: ColorName;
}

/** One line of help with a small icon. The `danger` color makes it an alert. */
export function Hint({
  message,
  icon = 'information-circle-outline',
  color = 'textMuted',
}: HintProps): ReactElement {
  return (
    <View style={styles.hint}>
      <Icon name={icon} size={16} color={color} style={styles.icon} />
      <Text
        role={color === 'danger' ? 'alert' : undefined}
        aria-live={color === 'danger' ? 'polite' : undefined}
        variant="caption"
        color={color}
        style={styles.message}
      >
        {message}
      </Text>
    </View>
  );
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  return message ? <Hint message={message} icon="alert-circle" color="danger" /> : null;
}

const styles = StyleSheet.create({
  hint: { flexDirection: 'row', gap: spacing.sm },
  icon: { marginTop: 2 },
  message: { flex: 1 },
});
