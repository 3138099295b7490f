import { fonts } from '@yearpost/theme';
import { useState, type ReactElement, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useTheme } from '../theme';
import { FieldFrame, useFieldPadding, type FieldFrameProps } from './FieldFrame';
import { MAX_FONT_SCALE } from './Text';

export interface TextFieldProps extends TextInputProps, FieldFrameProps {
  ref?: Ref<TextInput>;
}

/** Keyboard settings for an email address. */
export const EMAIL_INPUT_PROPS = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
} satisfies TextInputProps;

export function TextField({
  label,
  error,
  hint,
  trailing,
  containerStyle,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, isDark } = useTheme();
  const padding = useFieldPadding();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FieldFrame
      {...{ label, error, hint, trailing, containerStyle, isFocused }}
      isEmpty={inputProps.value === '' && !inputProps.placeholder}
    >
      <TextInput
        aria-label={label}
        accessibilityHint={error ?? hint}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textMuted}
        cursorColor={colors.primary}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, padding, { color: colors.text }, style]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: fonts.sans, fontSize: 17 },
});
