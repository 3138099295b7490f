import { usePreventRemove } from '@react-navigation/native';
import { radii, spacing } from '@yearpost/theme';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useLovedOne } from '../api/lovedOnes';
import { Screen, showToast, Sky } from '../components';
import { useDraftStore } from '../features/drafts/useDraftStore';
import { AddressedEnvelope } from '../features/schedule/AddressedEnvelope';
import { CancelUploadButton } from '../features/schedule/CancelUploadButton';
import { SendingDone } from '../features/schedule/SendingDone';
import { SendingFailure } from '../features/schedule/SendingFailure';
import { SendingStatus } from '../features/schedule/SendingStatus';
import { UploadMeter } from '../features/schedule/UploadMeter';
import { useSubmission } from '../features/schedule/useSubmission';
import type { ScreenProps } from '../navigation/routes';

export function SendingScreen({ navigation, route }: ScreenProps<'Sending'>): ReactElement {
  const { draftId } = route.params;
  const { t } = useTranslation('schedule');
  const store = useDraftStore();
  // A snapshot, because a successful submission deletes the draft.
  const [draft] = useState(() => store.getDraft(draftId));
  const { data: lovedOne } = useLovedOne(draft?.lovedOneId);
  const { state, progress, retry } = useSubmission(draftId);
  const isEdit = draft?.serverState === 'scheduled';
  const isDone = state.phase === 'done';
  const memory = isDone && !isEdit ? state.memory : undefined;

  // The commit cannot be cancelled, and changes made to the draft meanwhile would be deleted with it.
  usePreventRemove(state.phase === 'committing', () => undefined);

  useEffect(() => {
    if (isDone && isEdit) {
      navigation.pop(2);
      showToast({ message: t('sending.saved') });
    }
  }, [isDone, isEdit, navigation, t]);

  function renderStatus(): ReactElement {
    if (memory) {
      return <SendingDone memory={memory} />;
    }
    if (state.phase === 'failed') {
      return <SendingFailure draftId={draftId} error={state.error} onRetry={retry} />;
    }
    const isUploading = state.phase === 'uploading';
    return (
      <SendingStatus
        title={t(isEdit ? 'sending.savingTitle' : 'sending.uploadingTitle')}
        message={t('sending.uploadingMessage')}
        detail={<UploadMeter progress={progress} isCommitting={!isUploading} />}
      >
        <CancelUploadButton disabled={!isUploading} onPress={navigation.goBack} />
      </SendingStatus>
    );
  }

  return (
    <Screen>
      <Sky variant="plain" style={styles.sky}>
        <AddressedEnvelope
          recipientName={lovedOne?.name}
          title={draft?.title ?? ''}
          stamp={memory && { localDateTime: memory.localDateTime, range: memory.creditKind }}
        />
      </Sky>
      {renderStatus()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  sky: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 240,
    marginTop: spacing.md,
    paddingBottom: spacing.xxl,
    borderRadius: radii.xl,
  },
});
