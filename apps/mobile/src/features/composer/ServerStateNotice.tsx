import { useIsFocused } from '@react-navigation/native';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { isApiError } from '../../api/errors';
import { useMemory } from '../../api/memories';
import { Hint, Notice } from '../../components';
import { formatDate } from '../../i18n/format';
import { detachDraft, getServerState } from '../drafts/draft';
import { useDraftField, useDraftStore } from '../drafts/useDraftStore';

/**
 * Keeps the draft's `serverState` current and explains it. The state changes outside the Composer
 * when the response to a confirm is lost, or when the memory is cancelled or delivered.
 */
export function ServerStateNotice({ draftId }: { draftId: string }): ReactElement | null {
  const { t } = useTranslation('drafts');
  const store = useDraftStore();
  const memoryId = useDraftField(draftId, 'memoryId');
  const serverState = useDraftField(draftId, 'serverState');
  const lovedOneId = useDraftField(draftId, 'lovedOneId');
  // While the Sending screen is on top, it owns the draft.
  const isFocused = useIsFocused();
  const query = useMemory(isFocused && serverState !== 'none' ? memoryId : undefined);
  const memory = query.isError ? undefined : query.data;
  const actualState = memory && !query.isFetching ? getServerState(memory) : undefined;

  useEffect(() => {
    if (actualState && actualState !== serverState) {
      store.update(draftId, { serverState: actualState, schedule: undefined });
    }
  }, [actualState, draftId, serverState, store]);

  const isDeleted = serverState !== 'unconfirmed' && isApiError(query.error, 'not_found');
  const isSent = memory !== undefined && memory.status !== 'cancelled' && !memory.editableForSec;
  if (isDeleted || isSent) {
    return (
      <Notice
        tone="accent"
        icon="lock-closed-outline"
        title={t('closed.title')}
        message={t(isSent ? 'closed.sent' : 'closed.deleted')}
        action={{ label: t('closed.keepAsNew'), onPress: () => store.update(draftId, detachDraft) }}
      />
    );
  }
  if (memory?.status === 'scheduled') {
    const date = formatDate(memory.localDateTime, 'long');
    return (
      <>
        <Hint icon="time-outline" message={t('editing', { date })} />
        {lovedOneId !== memory.lovedOneId && (
          <Hint icon="link-outline" message={t('newRecipient')} />
        )}
      </>
    );
  }
  return null;
}
