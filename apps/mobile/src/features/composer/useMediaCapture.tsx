import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, Dialog } from '../../components';
import { expireToast } from '../../components/toastStore';
import { DeviceError, useWakeLock, type PickRequest } from '../../services';
import { describeDeviceFailure, type MediaProblem } from './mediaProblems';
import { RecorderSheet } from './RecorderSheet';
import { useMediaImport, type ImportProgress } from './useMediaImport';
import { usePermissionGate } from './usePermissionGate';
import { useVoiceRecording } from './useVoiceRecording';

export interface MediaCapture {
  importProgress: ImportProgress | undefined;
  addPhotos(): void;
  takePhoto(): void;
  addVideo(): void;
  recordVoice(): void;
  /** The sheets and dialogs of these actions. */
  overlays: ReactElement;
}

function isPermissionDenied(error: unknown): boolean {
  return error instanceof DeviceError && error.code === 'permission_denied';
}

/** The ways to add media to a draft, with their limits, permissions and failures. */
export function useMediaCapture(draftId: string): MediaCapture {
  const { t } = useTranslation('composer');
  const mediaImport = useMediaImport(draftId);
  const voice = useVoiceRecording(draftId);
  const { runWithPermission, showDenied, dialog: permissionDialog } = usePermissionGate();
  const [problem, setProblem] = useState<MediaProblem>();
  const [isVideoSheetOpen, setIsVideoSheetOpen] = useState(false);
  useWakeLock(voice.meter !== undefined || mediaImport.progress !== undefined);

  function openPicker(kind: PickRequest['kind'], source: PickRequest['source']): void {
    mediaImport
      .pickAndImport({ kind, source })
      .then(setProblem, (error: unknown) =>
        isPermissionDenied(error) && source === 'camera'
          ? showDenied('camera')
          : setProblem(describeDeviceFailure('picker', error)),
      );
  }

  function openCamera(kind: PickRequest['kind']): void {
    runWithPermission('camera', () => openPicker(kind, 'camera'));
  }

  function openRecorder(): void {
    voice
      .record()
      .catch((error: unknown) =>
        isPermissionDenied(error)
          ? showDenied('microphone')
          : setProblem(describeDeviceFailure('recorder', error)),
      );
  }

  function runWithCapacity(kind: PickRequest['kind'] | 'voice', action: () => void): void {
    // An undo of an earlier removal could exceed the limit after this addition.
    expireToast();
    if (kind === 'voice' ? voice.checkCapacity() : mediaImport.checkCapacity(kind)) {
      action();
    }
  }

  const overlays = (
    <>
      {permissionDialog}
      {voice.meter && <RecorderSheet meter={voice.meter} onStop={voice.stop} />}
      <ActionSheet
        visible={isVideoSheetOpen}
        title={t('video.add')}
        actions={[
          {
            label: t('video.fromLibrary'),
            subtitle: t('video.sizeHint'),
            icon: 'film-outline',
            onPress: () => openPicker('video', 'library'),
          },
          {
            label: t('video.fromCamera'),
            icon: 'videocam-outline',
            onPress: () => openCamera('video'),
          },
        ]}
        onDismiss={() => setIsVideoSheetOpen(false)}
      />
      {problem && (
        <Dialog visible {...problem} onDismiss={() => setProblem(undefined)}>
          <Button label={t('failure.acknowledge')} onPress={() => setProblem(undefined)} />
        </Dialog>
      )}
    </>
  );

  return {
    importProgress: mediaImport.progress,
    addPhotos: () => runWithCapacity('photo', () => openPicker('photo', 'library')),
    takePhoto: () => runWithCapacity('photo', () => openCamera('photo')),
    addVideo: () => runWithCapacity('video', () => setIsVideoSheetOpen(true)),
    recordVoice: () =>
      runWithCapacity('voice', () => runWithPermission('microphone', openRecorder)),
    overlays,
  };
}
