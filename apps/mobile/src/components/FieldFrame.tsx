import { radii, spacing, typography } from '@yearpost/theme';
import type { ReactElement, ReactNode } from 'react';
import {
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useTheme } from '../theme';
import { FieldError } from './Hint';
import { MAX_FONT_SCALE, Text } from './Text';

export interface FieldFrameProps {
  label: string;
  error?: string;
  hint?: string;
  trailing?: ReactNode;
  containerStyle?: StyleProp<ViewStyle>;
}

const FIELD_PADDING = spacing.md + spacing.xs;

/** Padding for the control that fills the frame. The label is drawn over its top padding. */
export function useFieldPadding(): Pick<
  ViewStyle,
  'paddingTop' | 'paddingBottom' | 'paddingHorizontal' | 'minHeight'
> {
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return {
    paddingTop: spacing.sm + typography.footnote.lineHeight * fontScale,
    paddingBottom: spacing.sm,
    paddingHorizontal: FIELD_PADDING,
    minHeight: 58,
  };
}

/** The outline, label and message that text fields and select fields share. */
export function FieldFrame({
  label,
  error,
  hint,
  trailing,
  containerStyle,
  isFocused = false,
  isEmpty = false,
  children,
}: FieldFrameProps & {
  isFocused?: boolean;
  isEmpty?: boolean;
  children: ReactNode;
}): ReactElement {
  const { colors } = useTheme();
  const emphasisColor = error ? 'danger' : 'primary';
  const isEmphasized = isFocused || Boolean(error);
  const isLabelCentered = isEmpty && !isFocused;
  return (
    <View style={[styles.field, containerStyle]}>
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: colors.outline },
          isEmphasized && {
            borderColor: colors[emphasisColor],
            boxShadow: `0 0 0 1px ${colors[emphasisColor]}`,
          },
        ]}
      >
        <View style={styles.control}>
          {children}
          <View aria-hidden style={[styles.label, isLabelCentered && styles.centeredLabel]}>
            <Text
              variant={isLabelCentered ? 'body' : 'footnote'}
              color={isEmphasized ? emphasisColor : 'textMuted'}
              numberOfLines={1}
            >
              {label}
            </Text>
          </View>
        </View>
        {trailing ? <View style={styles.trailing}>{trailing}</View> : null}
      </View>
      <FieldError message={error} />
      {hint && !error ? (
        <Text variant="footnote" color="textMuted" style={styles.hint}>
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  frame: { flexDirection: 'row', alignItems: 'center', borderWidth: 1, borderRadius: radii.md },
  control: { flex: 1 },
  label: {
    position: 'absolute',
    top: spacing.sm,
    left: FIELD_PADDING,
    right: spacing.xs,
    pointerEvents: 'none',
  },
  centeredLabel: { bottom: spacing.sm, justifyContent: 'center' },
  trailing: { paddingRight: spacing.xs },
  hint: { paddingHorizontal: FIELD_PADDING },
});
