import { useNavigation } from '@react-navigation/native';
import { spacing } from '@yearpost/theme';
import { useCallback, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { createStore } from 'zustand';

import { useLovedOne } from '../../api/lovedOnes';
import type { ScheduleOption } from '../../api/types';
import { Header, Hint, Screen, showToast } from '../../components';
import { expireToast } from '../../components/toastStore';
import type { EditorHandle, EditorState } from '../../services/editor';
import { useDraftEntry, useDraftField, useDraftStore } from '../drafts/useDraftStore';
import { DraftScheduleSheet } from '../schedule/DraftScheduleSheet';
import { BodyField } from './BodyField';
import { ComposerFooter } from './ComposerFooter';
import { LeaveGuard } from './LeaveGuard';
import { MediaSections } from './MediaSections';
import { RecipientField } from './RecipientField';
import { RecipientSheet } from './RecipientSheet';
import { SaveFailureNotice, SaveIndicator } from './SaveStatus';
import { ServerStateNotice } from './ServerStateNotice';
import { getTitleError, TitleField } from './TitleField';
import { useCaretScrolling } from './useCaretScrolling';
import { useImportScrolling } from './useImportScrolling';
import { useMediaCapture } from './useMediaCapture';

interface ComposerProps {
  draftId: string;
  /** The quick option that the schedule sheet preselects. */
  occasion: ScheduleOption['kind'] | undefined;
}

/** Lays out a draft's fields. Each field subscribes to its own value, so typing renders only it. */
export function Composer({ draftId, occasion }: ComposerProps): ReactElement {
  const { t } = useTranslation(['composer', 'common']);
  const navigation = useNavigation();
  const store = useDraftStore();
  const lovedOneId = useDraftField(draftId, 'lovedOneId');
  const isEdit = useDraftField(draftId, 'serverState') === 'scheduled';
  const hasMedia = useDraftEntry(draftId, ({ draft }) => draft.media.length > 0);
  const { data: lovedOne } = useLovedOne(lovedOneId);
  const capture = useMediaCapture(draftId);
  const [openSheet, setOpenSheet] = useState<'recipient' | 'schedule'>();
  const [wasSubmitted, setWasSubmitted] = useState(false);

  const scrollRef = useRef<ScrollView>(null);
  const titleRef = useRef<TextInput>(null);
  const editorRef = useRef<EditorHandle>(null);
  const { scrollProps, onEditorLayout, setCaretBottom } = useCaretScrolling(scrollRef);
  const onMediaLayout = useImportScrolling(scrollRef, capture.importProgress);
  const [editorState] = useState(() =>
    createStore<EditorState>(() => ({ isFocused: false, activeFormats: [] })),
  );

  const handleEditorState = useCallback(
    (state: EditorState) => {
      editorState.setState(state);
      if (!state.isFocused) {
        setCaretBottom(undefined);
      }
    },
    [editorState, setCaretBottom],
  );

  const focusEditor = (): void => editorRef.current?.focus();

  // `Keyboard.dismiss` does not reach the editor's WebView.
  function blurEditor(): void {
    if (editorState.getState().isFocused) {
      editorRef.current?.blur();
    }
  }

  // `lovedOne` is null for a deleted recipient, and undefined while the list is unknown.
  const isRecipientMissing = lovedOneId === undefined || lovedOne === null;

  function startSending(): void {
    setOpenSheet(undefined);
    navigation.navigate('Sending', { draftId });
  }

  function submitForm(): void {
    if (capture.importProgress) {
      showToast({ message: t('media.stillImporting') });
      return;
    }
    expireToast();
    setWasSubmitted(true);
    if (getTitleError(store.getDraft(draftId)?.title ?? '')) {
      scrollRef.current?.scrollTo({ y: 0 });
      titleRef.current?.focus();
    } else if (isRecipientMissing) {
      setOpenSheet('recipient');
    } else if (isEdit) {
      startSending();
    } else {
      setOpenSheet('schedule');
    }
  }

  return (
    <Screen
      scroll={false}
      padded={false}
      header={
        <View onTouchStart={blurEditor}>
          <Header
            leading="close"
            title={t(isEdit ? 'editTitle' : 'newTitle')}
            trailing={<SaveIndicator draftId={draftId} />}
          />
        </View>
      }
      footer={
        <ComposerFooter
          editorRef={editorRef}
          editorState={editorState}
          submitLabel={isEdit ? t('common:save') : t('schedule')}
          capture={capture}
          onSubmit={submitForm}
        />
      }
    >
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        {...scrollProps}
      >
        <View onTouchStart={blurEditor} style={styles.group}>
          <SaveFailureNotice draftId={draftId} />
          <ServerStateNotice draftId={draftId} />
          <RecipientField
            lovedOne={lovedOne ?? undefined}
            error={wasSubmitted && isRecipientMissing ? t('recipient.required') : undefined}
            onPress={() => setOpenSheet('recipient')}
          />
        </View>
        <TitleField
          ref={titleRef}
          draftId={draftId}
          isRequired={wasSubmitted}
          onSubmit={focusEditor}
        />
        <View onLayout={onEditorLayout}>
          <BodyField
            draftId={draftId}
            editorRef={editorRef}
            onStateChange={handleEditorState}
            onCaretMove={setCaretBottom}
          />
        </View>
        {hasMedia || capture.importProgress ? (
          <View
            onLayout={onMediaLayout}
            onTouchStart={blurEditor}
            style={[styles.group, styles.media]}
          >
            <MediaSections draftId={draftId} capture={capture} />
          </View>
        ) : (
          <Pressable
            accessible={false}
            tabIndex={-1}
            onPress={focusEditor}
            style={styles.blankPage}
          >
            <Hint icon="attach" message={t('media.hint')} />
          </Pressable>
        )}
      </ScrollView>

      {capture.overlays}
      <RecipientSheet
        draftId={draftId}
        visible={openSheet === 'recipient'}
        onDismiss={() => setOpenSheet(undefined)}
      />
      <DraftScheduleSheet
        draftId={draftId}
        visible={openSheet === 'schedule'}
        occasion={occasion}
        onConfirm={startSending}
        onDismiss={() => setOpenSheet(undefined)}
      />
      <LeaveGuard
        draftId={draftId}
        isImporting={Boolean(capture.importProgress)}
        onSave={submitForm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.md,
  },
  group: { gap: spacing.md },
  media: { paddingTop: spacing.md, paddingBottom: spacing.md },
  blankPage: { flexGrow: 1, justifyContent: 'flex-end', paddingTop: spacing.lg },
});
