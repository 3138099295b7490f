import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, useToneColors, type Tone } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
}

export function Pill({ label, icon, tone = 'primary' }: PillProps): ReactElement {
  const { background } = useToneColors(tone);
  const color = TONES[tone].foreground;
  return (
    <View style={styles.bounds}>
      <View style={[styles.pill, { backgroundColor: background }]}>
        {icon && <Icon name={icon} size={13} color={color} />}
        <Text variant="badge" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  // Keeps the pill at its content width in both row and column parents.
  bounds: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.md,
  },
  label: { flexShrink: 1 },
});
