import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { signOut } from '../../api/session';
import { ConfirmDialog, Row } from '../../components';
import { useDrafts } from '../drafts';

export function SignOutRow(): ReactElement {
  const { t } = useTranslation('settings');
  const count = useDrafts().drafts.length;
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Row
        icon="log-out-outline"
        tone="neutral"
        title={t('signOut.action')}
        trailing={null}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmDialog
        visible={isConfirming}
        icon="log-out-outline"
        title={t('signOut.title')}
        message={count > 0 ? t('signOut.withDrafts', { count }) : t('signOut.message')}
        confirmLabel={t('signOut.action')}
        onConfirm={signOut}
        onDismiss={() => setIsConfirming(false)}
      />
    </>
  );
}
