import { mediaColors, MIN_TOUCH_TARGET, radii } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { useTheme } from '../theme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  /** `overlay` is for buttons drawn over a photo, a video or the sky. */
  variant?: 'plain' | 'tonal' | 'filled' | 'overlay';
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  disabled,
  style,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { backgroundColor, color } = {
    plain: { backgroundColor: colors.transparent, color: colors.text },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.primary },
    filled: { backgroundColor: colors.primary, color: colors.onPrimary },
    overlay: { backgroundColor: mediaColors.overlay, color: mediaColors.text },
  }[variant];
  return (
    <Touchable
      role="button"
      label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.button, { backgroundColor }, style]}
    >
      <Icon name={icon} size={variant === 'plain' ? 24 : 21} style={{ color }} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.pill,
  },
});
