import { useNavigation } from '@react-navigation/native';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../api/errorText';
import { isApiError, isTransientError } from '../../api/errors';
import { Button, Text } from '../../components';
import { detachDraft, omitMedia } from '../drafts/draft';
import { useDraftField, useDraftStore } from '../drafts/useDraftStore';
import { DraftScheduleSheet } from './DraftScheduleSheet';
import { SendingStatus } from './SendingStatus';
import { MissingMediaError } from './submitDraft';

interface Recovery {
  title: string;
  message: string;
  action: { label: string; onPress(): void };
}

interface SendingFailureProps {
  draftId: string;
  error: unknown;
  onRetry(): void;
}

/** Explains a failed submission and offers the step that resolves it. */
export function SendingFailure({ draftId, error, onRetry }: SendingFailureProps): ReactElement {
  const { t } = useTranslation(['schedule', 'common', 'drafts']);
  const navigation = useNavigation();
  const store = useDraftStore();
  const isEdit = useDraftField(draftId, 'serverState') === 'scheduled';
  const isDateRefused = isApiError(error, 'date_too_soon', 'date_too_far');
  const isCreditMissing = isApiError(error, 'credit_required');
  const [isSheetOpen, setIsSheetOpen] = useState(isCreditMissing);

  useEffect(() => {
    if (isApiError(error, 'credit_required')) {
      navigation.navigate('StoreModal', { missingKind: error.problem?.creditKind ?? 'long' });
    }
  }, [error, navigation]);

  // An upload also fails when the phone locks, so a return to the app resumes it like a reconnect.
  useEffect(() => {
    const resumeUpload = (isAvailable: boolean): void => {
      if (isAvailable && isTransientError(error)) {
        onRetry();
      }
    };
    const unsubscribers = [
      onlineManager.subscribe(resumeUpload),
      focusManager.subscribe(resumeUpload),
    ];
    return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
  }, [error, onRetry]);

  function removeMissingMedia(mediaIds: string[]): void {
    store.update(draftId, (draft) => omitMedia(draft, mediaIds));
    navigation.goBack();
  }

  function keepAsNewDraft(): void {
    store.update(draftId, detachDraft);
    navigation.goBack();
  }

  function getRecovery(): Recovery {
    const openSheet = (): void => setIsSheetOpen(true);
    if (isDateRefused) {
      return {
        title: t('sending.dateTitle'),
        message: t('sending.dateMessage'),
        action: { label: t('sending.chooseDate'), onPress: openSheet },
      };
    }
    if (isCreditMissing) {
      return {
        title: t('sending.creditTitle'),
        message: t('sending.creditMessage'),
        action: { label: t('common:continue'), onPress: openSheet },
      };
    }
    if (error instanceof MissingMediaError) {
      const count = error.mediaIds.length;
      return {
        title: t('sending.missingTitle', { count }),
        message: t('drafts:missingMedia.message', { count }),
        action: {
          label: t('drafts:missingMedia.remove', { count }),
          onPress: () => removeMissingMedia(error.mediaIds),
        },
      };
    }
    if (isApiError(error, 'memory_locked', 'memory_already_sent', 'memory_cancelled')) {
      return {
        title: t('sending.closedTitle'),
        message: t('sending.closedMessage', { reason: getErrorText(error) }),
        action: { label: t('drafts:closed.keepAsNew'), onPress: keepAsNewDraft },
      };
    }
    return {
      title: t(isEdit ? 'sending.editFailedTitle' : 'sending.failedTitle'),
      message: getErrorText(error),
      action: { label: t('common:retry'), onPress: onRetry },
    };
  }

  const { title, message, action } = getRecovery();
  return (
    <SendingStatus
      title={title}
      message={message}
      detail={
        <Text variant="caption" color="success" align="center">
          {t(isTransientError(error) ? 'sending.resumeHint' : 'sending.safeHint')}
        </Text>
      }
    >
      <Button variant="accent" {...action} />
      <Button variant="text" label={t('sending.back')} onPress={navigation.goBack} />
      <DraftScheduleSheet
        draftId={draftId}
        visible={isSheetOpen}
        onConfirm={onRetry}
        onDismiss={() => setIsSheetOpen(false)}
      />
    </SendingStatus>
  );
}
