import { spacing } from '@yearpost/theme';
import type { ReactElement, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { Button, IconButton, useIsKeyboardVisible } from '../../components';
import type { EditorHandle, EditorState } from '../../services/editor';
import { FormatToolbar } from './FormatToolbar';
import type { MediaCapture } from './useMediaCapture';

interface ComposerFooterProps {
  editorRef: RefObject<EditorHandle | null>;
  editorState: StoreApi<EditorState>;
  submitLabel: string;
  capture: Pick<MediaCapture, 'addPhotos' | 'takePhoto' | 'recordVoice' | 'addVideo'>;
  onSubmit(): void;
}

/** The action bar. While the keyboard is open for the text, the formatting toolbar replaces it. */
export function ComposerFooter({
  editorRef,
  editorState,
  submitLabel,
  capture,
  onSubmit,
}: ComposerFooterProps): ReactElement {
  const { t } = useTranslation('composer');
  const { isFocused, activeFormats } = useStore(editorState);
  const isKeyboardVisible = useIsKeyboardVisible();
  const mediaButtons = [
    { icon: 'image-outline', label: t('photo.add'), onPress: capture.addPhotos },
    { icon: 'camera-outline', label: t('photo.take'), onPress: capture.takePhoto },
    { icon: 'mic-outline', label: t('voice.add'), onPress: capture.recordVoice },
    { icon: 'videocam-outline', label: t('video.add'), onPress: capture.addVideo },
  ] as const;

  return (
    <>
      {isFocused && (
        <FormatToolbar
          activeFormats={activeFormats}
          onToggle={(format) => editorRef.current?.toggleFormat(format)}
          onDone={() => editorRef.current?.blur()}
        />
      )}
      {!(isFocused && isKeyboardVisible) && (
        <View style={styles.actions}>
          {mediaButtons.map((button) => (
            <IconButton key={button.icon} variant="tonal" {...button} />
          ))}
          <Button variant="accent" label={submitLabel} onPress={onSubmit} style={styles.submit} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
  submit: { flexGrow: 1, paddingHorizontal: spacing.sm - 2 },
});
