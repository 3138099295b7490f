import { MIN_TOUCH_TARGET, spacing, typography } from '@yearpost/theme';
import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';

import { FieldError, Text } from '../../components';
import { MAX_FONT_SCALE } from '../../components/Text';
import { i18n } from '../../i18n';
import { useTheme } from '../../theme';
import { countCharacters, normalizeLine } from '../../validation/text';
import { useDraftField, useDraftStore } from '../drafts/useDraftStore';
import { MAX_TITLE_LENGTH } from './limits';

/** Returns the reason that `title` cannot be scheduled, if there is one. */
export function getTitleError(title: string): string | undefined {
  const length = countCharacters(normalizeLine(title));
  if (length > MAX_TITLE_LENGTH) {
    return i18n.t('composer:title.tooLong', { max: MAX_TITLE_LENGTH, length });
  }
  return length === 0 ? i18n.t('composer:title.required') : undefined;
}

interface TitleFieldProps {
  ref: Ref<TextInput>;
  draftId: string;
  /** An empty title is an error only after an attempt to schedule. */
  isRequired: boolean;
  onSubmit(): void;
}

export function TitleField({ ref, draftId, isRequired, onSubmit }: TitleFieldProps): ReactElement {
  const { t } = useTranslation('composer');
  const { colors } = useTheme();
  const store = useDraftStore();
  const title = useDraftField(draftId, 'title') ?? '';

  return (
    <View>
      <View style={styles.stack}>
        {/* An invisible copy gives the input the height of its wrapped text. */}
        <Text aria-hidden variant="headline" style={[styles.layer, styles.sizer]}>
          {`${title} `}
        </Text>
        <TextInput
          ref={ref}
          accessibilityLabel={t('title.label')}
          placeholder={t('title.placeholder')}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          value={title}
          onChangeText={(text) => store.update(draftId, { title: text.replace(/[\r\n]+/g, ' ') })}
          multiline
          scrollEnabled={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={onSubmit}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={[typography.headline, styles.layer, styles.input, { color: colors.text }]}
        />
      </View>
      <FieldError message={isRequired || title.trim() ? getTitleError(title) : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { minHeight: MIN_TOUCH_TARGET },
  layer: { paddingHorizontal: 0, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  sizer: { opacity: 0, pointerEvents: 'none' },
  input: {
    ...StyleSheet.absoluteFill,
    outlineStyle: 'solid',
    outlineWidth: 0,
    textAlignVertical: 'top',
  },
});
