import { MIN_TOUCH_TARGET, radii, spacing, typography } from '@yearpost/theme';
import type { ReactElement } from 'react';

import type { DateTimePickerProps } from '../../../src/services';
import { useTheme } from '../../../src/theme';

export function HtmlDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  onChange,
}: DateTimePickerProps): ReactElement {
  const { colors, isDark } = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      value={value}
      min={minimumDate}
      max={maximumDate}
      required
      // The value is empty while a part of it is being typed.
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        boxSizing: 'border-box',
        minWidth: 0,
        minHeight: MIN_TOUCH_TARGET,
        padding: `0 ${spacing.md}px`,
        border: 0,
        borderRadius: radii.sm,
        background: colors.primaryContainer,
        color: colors.text,
        colorScheme,
        fontFamily: typography.bodyStrong.fontFamily,
        fontSize: typography.bodyStrong.fontSize,
      }}
    />
  );
}
