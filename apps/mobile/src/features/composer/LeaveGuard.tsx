import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, showToast } from '../../components';
import { useDraftEntry, useDraftStore } from '../drafts/useDraftStore';

interface LeaveGuardProps {
  draftId: string;
  isImporting: boolean;
  onSave(): void;
}

/** Holds the screen during an import, and asks before leaving changes to a scheduled memory. */
export function LeaveGuard({ draftId, isImporting, onSave }: LeaveGuardProps): ReactElement | null {
  const { t } = useTranslation('composer');
  const navigation = useNavigation();
  const store = useDraftStore();
  const [leaveAction, setLeaveAction] = useState<NavigationAction>();
  const hasUnsentChanges = useDraftEntry(
    draftId,
    ({ draft, saveStatus }) => draft.serverState === 'scheduled' && saveStatus !== 'pristine',
  );

  usePreventRemove(isImporting || Boolean(hasUnsentChanges), ({ data }) =>
    isImporting ? showToast({ message: t('media.stillImporting') }) : setLeaveAction(data.action),
  );

  if (!leaveAction) {
    return null;
  }
  return (
    <ActionSheet
      visible
      title={t('leave.title')}
      actions={[
        {
          label: t('leave.save'),
          subtitle: t('leave.saveDetail'),
          icon: 'checkmark',
          onPress: onSave,
        },
        {
          label: t('leave.later'),
          subtitle: t('leave.laterDetail'),
          icon: 'document-text-outline',
          onPress: () => navigation.dispatch(leaveAction),
        },
        {
          label: t('leave.discard'),
          subtitle: t('leave.discardDetail'),
          icon: 'trash-outline',
          destructive: true,
          // The screen closes when its draft is gone.
          onPress: () => store.remove(draftId),
        },
      ]}
      onDismiss={() => setLeaveAction(undefined)}
    />
  );
}
