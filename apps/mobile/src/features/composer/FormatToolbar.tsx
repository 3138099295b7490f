import { fonts, MIN_TOUCH_TARGET, radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View, type TextStyle } from 'react-native';

import { Icon, IconButton, Text, Touchable } from '../../components';
import { BODY_FORMATS, type BodyFormat } from '../../services/editor';
import { useTheme } from '../../theme';

/** Ionicons has no formatting icons except the bulleted list, so these are set in type. */
const GLYPHS: Partial<Record<BodyFormat, { text: string; style: TextStyle }>> = {
  bold: { text: 'B', style: { fontFamily: fonts.sansBold } },
  italic: { text: 'I', style: { fontFamily: fonts.serifItalic, fontSize: 21, paddingTop: 6 } },
  underline: { text: 'U', style: { textDecorationLine: 'underline' } },
  heading: { text: 'Aa', style: { fontFamily: fonts.sansSemiBold } },
  blockquote: {
    text: '“',
    style: { fontFamily: fonts.serifBold, fontSize: 34, lineHeight: 34, paddingTop: 20 },
  },
  orderedList: { text: '1.', style: { fontFamily: fonts.sansSemiBold } },
};

interface FormatToolbarProps {
  activeFormats: BodyFormat[];
  onToggle(format: BodyFormat): void;
  onDone(): void;
}

export function FormatToolbar({
  activeFormats,
  onToggle,
  onDone,
}: FormatToolbarProps): ReactElement {
  const { t } = useTranslation('composer');
  const { colors } = useTheme();

  return (
    <View role="toolbar" aria-label={t('format.toolbar')} style={styles.toolbar}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
      >
        {BODY_FORMATS.map((format) => {
          const glyph = GLYPHS[format];
          const isActive = activeFormats.includes(format);
          const color = isActive ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={format}
              role="checkbox"
              aria-checked={isActive}
              label={t(`format.${format}`)}
              onPress={() => onToggle(format)}
              style={[styles.button, isActive && { backgroundColor: colors.primary }]}
            >
              {glyph ? (
                <Text color={color} allowFontScaling={false} style={[styles.glyph, glyph.style]}>
                  {glyph.text}
                </Text>
              ) : (
                <Icon name="list" size={22} color={color} />
              )}
            </Touchable>
          );
        })}
      </ScrollView>
      <IconButton icon="checkmark" variant="tonal" label={t('format.done')} onPress={onDone} />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: 2, marginTop: -spacing.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  glyph: { fontSize: 18 },
});
