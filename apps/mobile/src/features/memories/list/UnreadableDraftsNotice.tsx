import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '../../../components';
import { useDraftActions } from '../../drafts';
import { DeleteDraftDialog } from './DeleteDraftDialog';

export function UnreadableDraftsNotice({ draftIds }: { draftIds: string[] }): ReactElement {
  const { t } = useTranslation('memories');
  const { deleteDraft } = useDraftActions();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Notice
        tone="danger"
        message={t('draft.unreadable', { count: draftIds.length })}
        action={{ label: t('draft.removeUnreadable'), onPress: () => setIsConfirming(true) }}
      />
      {isConfirming && (
        <DeleteDraftDialog
          message={t('draft.removeUnreadableMessage')}
          onDelete={() => Promise.all(draftIds.map((draftId) => deleteDraft(draftId)))}
          onDismiss={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
