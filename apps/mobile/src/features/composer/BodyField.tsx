import { spacing, typography } from '@yearpost/theme';
import { Suspense, useMemo, useState, type ReactElement, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Chip, SectionLabel } from '../../components';
import { MAX_FONT_SCALE } from '../../components/Text';
import { useServices } from '../../services';
import type { EditorAppearance, EditorHandle, EditorProps } from '../../services/editor';
import { useTheme } from '../../theme';
import { createBody, hasBodyText } from '../drafts/body';
import { useDraftEntry, useDraftStore } from '../drafts/useDraftStore';

const MIN_LINE_COUNT = 3;
const PROMPTS = [
  { key: 'today', icon: 'sunny-outline' },
  { key: 'hope', icon: 'sparkles-outline' },
  { key: 'admire', icon: 'heart-outline' },
  { key: 'story', icon: 'book-outline' },
] as const;

function useEditorAppearance(): EditorAppearance {
  const { colors } = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  return useMemo(() => {
    const lineHeight = typography.letter.lineHeight * fontScale;
    return {
      textColor: colors.text,
      placeholderColor: colors.textMuted,
      quoteBorderColor: colors.accent,
      caretColor: colors.primary,
      fontSize: typography.letter.fontSize * fontScale,
      lineHeight,
      minHeight: MIN_LINE_COUNT * lineHeight,
    };
  }, [colors, fontScale]);
}

interface BodyFieldProps extends Pick<EditorProps, 'onStateChange' | 'onCaretMove'> {
  draftId: string;
  editorRef: RefObject<EditorHandle | null>;
}

/** The rich-text editor, with writing prompts while it is blank. */
export function BodyField({ draftId, editorRef, ...editorProps }: BodyFieldProps): ReactElement {
  const { t } = useTranslation('composer');
  const { Editor } = useServices();
  const store = useDraftStore();
  const appearance = useEditorAppearance();
  const [initialContent] = useState(() => store.getDraft(draftId)?.body ?? createBody());
  const isBlank = useDraftEntry(draftId, ({ draft }) => !hasBodyText(draft.body));

  function startWith(text: string): void {
    editorRef.current?.setContent(createBody(text));
    editorRef.current?.focus();
  }

  return (
    <>
      <Suspense fallback={<View style={{ height: appearance.minHeight }} />}>
        <Editor
          {...editorProps}
          ref={editorRef}
          initialContent={initialContent}
          placeholder={t('body.placeholder')}
          accessibilityLabel={t('body.label')}
          appearance={appearance}
          onChange={(body) => store.update(draftId, { body })}
        />
      </Suspense>
      {isBlank && (
        <View style={styles.prompts}>
          <SectionLabel title={t('body.promptsTitle')} />
          <View style={styles.chips}>
            {PROMPTS.map(({ key, icon }) => (
              <Chip
                key={key}
                icon={icon}
                label={t(`prompts.${key}.label`)}
                onPress={() => startWith(t(`prompts.${key}.text`))}
              />
            ))}
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompts: { gap: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
