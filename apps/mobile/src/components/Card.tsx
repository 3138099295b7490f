import { radii, spacing } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, useTheme, type Tone } from '../theme';
import { Touchable } from './Touchable';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  /** Accessible name of a pressable card. */
  label?: string;
  tone?: Tone;
  /** When defined, a pressable card is a radio button. */
  selected?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Card({
  children,
  onPress,
  onLongPress,
  label,
  tone,
  selected,
  style,
}: CardProps): ReactElement {
  const { colors } = useTheme();
  const toneColor = tone && colors[TONES[tone].background];
  const cardStyle = [
    styles.card,
    { backgroundColor: toneColor ?? colors.surface, borderColor: toneColor ?? colors.border },
    selected && {
      backgroundColor: colors.primaryContainer,
      borderColor: colors.primary,
      boxShadow: `inset 0 0 0 1px ${colors.primary}`,
    },
    style,
  ];
  if (!onPress) return <View style={cardStyle}>{children}</View>;
  return (
    <Touchable
      label={label}
      role={selected === undefined ? 'button' : 'radio'}
      aria-checked={selected}
      onPress={() => onPress()}
      onLongPress={onLongPress}
      style={cardStyle}
    >
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md + 2, borderWidth: 1, borderRadius: radii.lg },
});
