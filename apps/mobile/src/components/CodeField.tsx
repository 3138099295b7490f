import { fonts, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CodeField as BaseCodeField } from 'react-native-confirmation-code-field';

import { useTheme } from '../theme';
import { FieldError } from './Hint';
import { Text } from './Text';

export const CODE_LENGTH = 6;

/** Returns the code in typed or pasted text, such as "123 456" or "Your code is 123456". */
function extractCode(text: string): string {
  const normalized = text.normalize('NFKC');
  const completeCode = /\b\d{3}[\s-]?\d{3}\b/.exec(normalized)?.[0];
  return (completeCode ?? normalized).replace(/\D/g, '').slice(0, CODE_LENGTH);
}

interface CodeFieldProps {
  value: string;
  onChange: (code: string) => void;
  error?: string;
  editable?: boolean;
}

export function CodeField({ value, onChange, error, editable }: CodeFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.field}>
      <BaseCodeField
        aria-label={t('codeLabel')}
        value={value}
        onChangeText={(text) => onChange(extractCode(text))}
        cellCount={CODE_LENGTH}
        // The default of `cellCount` would truncate pasted text before `extractCode` reads it.
        maxLength={200}
        editable={editable}
        autoFocus
        keyboardType="number-pad"
        textContentType="oneTimeCode"
        autoComplete="one-time-code"
        rootStyle={styles.cells}
        renderCell={({ index, symbol, isFocused }) => {
          const idleColor = error ? colors.danger : colors.outline;
          const borderColor = isFocused && !error ? colors.primary : idleColor;
          return (
            <View
              key={index}
              aria-hidden
              style={[
                styles.cell,
                isFocused && styles.focusedCell,
                { backgroundColor: colors.surface, borderColor },
              ]}
            >
              <Text maxFontSizeMultiplier={1.4} style={styles.digit}>
                {symbol}
              </Text>
            </View>
          );
        }}
      />
      <FieldError message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.md },
  cells: { gap: spacing.sm },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 60,
    borderWidth: 1,
    borderRadius: radii.md,
  },
  focusedCell: { borderWidth: 2 },
  digit: { fontFamily: fonts.sansSemiBold, fontSize: 26, lineHeight: 32 },
});
