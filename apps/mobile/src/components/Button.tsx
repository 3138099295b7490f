import { MIN_TOUCH_TARGET, radii, spacing, type ColorName } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const BUTTON_VARIANTS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  accent: { background: 'accent', foreground: 'onAccent' },
  tonal: { background: 'primaryContainer', foreground: 'primary' },
  outline: { background: 'surface', foreground: 'primary' },
  text: { background: 'transparent', foreground: 'primary' },
  danger: { background: 'danger', foreground: 'onDanger' },
  dangerText: { background: 'transparent', foreground: 'danger' },
} satisfies Record<string, { background: ColorName; foreground: ColorName }>;

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  disabled?: boolean;
  compact?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  compact = false,
  accessibilityLabel = label,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { background, foreground } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      role="button"
      label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={[
        styles.button,
        (compact || background === 'transparent') && styles.compact,
        loading && styles.loading,
        { backgroundColor: colors[background] },
        variant === 'outline' && [styles.outline, { borderColor: colors.border }],
        style,
      ]}
    >
      {loading && <ActivityIndicator aria-hidden size="small" color={colors[foreground]} />}
      {!loading && icon && <Icon name={icon} size={compact ? 17 : 20} color={foreground} />}
      <Text
        variant={compact ? 'label' : 'button'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: 52,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
  },
  compact: { minHeight: MIN_TOUCH_TARGET, paddingHorizontal: spacing.lg },
  loading: { opacity: 1 },
  outline: { borderWidth: 1 },
  label: { flexShrink: 1 },
});
