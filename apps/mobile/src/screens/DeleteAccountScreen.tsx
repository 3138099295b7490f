import { usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  useDeleteAccount,
  useDeletionSummary,
  useRequestDeletionCode,
  useUser,
} from '../api/account';
import { getErrorText } from '../api/errorText';
import type { CodeSent } from '../api/types';
import {
  Button,
  ErrorState,
  RequestError,
  Header,
  Notice,
  Screen,
  showToast,
  SkeletonList,
} from '../components';
import { useDraftActions } from '../features/drafts';
import { CodeStep } from '../features/settings/CodeStep';
import { DeletionOverview } from '../features/settings/DeletionOverview';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('settings');
  const { data: user } = useUser();
  const { data: summary, error, refetch } = useDeletionSummary();
  const codeRequest = useRequestDeletionCode();
  const deletion = useDeleteAccount();
  const { deleteAllDrafts } = useDraftActions();
  const [keepScheduled, setKeepScheduled] = useState(true);
  const [sentCode, setSentCode] = useState<CodeSent>();
  const [isEnteringCode, setIsEnteringCode] = useState(false);
  const header = <Header title={t('deletion.title')} />;

  // Android's back button and iOS's swipe return to the choices, as the header's button does.
  usePreventRemove(isEnteringCode, () => setIsEnteringCode(false));

  /** Going back to change the choice does not need a second code. */
  async function openCodeStep(): Promise<void> {
    const code = sentCode ?? (await codeRequest.mutateAsync().catch(() => undefined));
    setSentCode(code);
    setIsEnteringCode(code !== undefined);
  }

  async function deleteAccount(code: string): Promise<void> {
    await deletion.mutateAsync({ code, keepScheduled });
    showToast({ message: t('deletion.done') });
    await deleteAllDrafts();
  }

  if (!summary) {
    return (
      <Screen header={header}>
        {error ? (
          <ErrorState message={getErrorText(error)} onRetry={refetch} />
        ) : (
          <SkeletonList leading="avatar" />
        )}
      </Screen>
    );
  }
  if (isEnteringCode && sentCode) {
    const isKeeping = keepScheduled && summary.scheduledCount > 0;
    return (
      <CodeStep
        isDestructive
        title={t('deletion.title')}
        email={user?.email ?? ''}
        resendAfterSec={sentCode.resendAfterSec}
        confirmLabel={t('deletion.confirm')}
        onConfirm={deleteAccount}
        onResend={() => codeRequest.mutateAsync()}
        onBack={() => setIsEnteringCode(false)}
      >
        <Notice
          tone="neutral"
          icon="warning-outline"
          message={t(isKeeping ? 'deletion.confirmKeep' : 'deletion.confirmErase')}
        />
      </CodeStep>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestError error={codeRequest.error} />
          <Button
            variant="danger"
            label={t(sentCode ? 'deletion.enterCode' : 'deletion.request')}
            loading={codeRequest.isPending}
            onPress={openCodeStep}
          />
        </>
      }
    >
      <DeletionOverview
        summary={summary}
        keepScheduled={keepScheduled}
        onChangeKeepScheduled={setKeepScheduled}
      />
    </Screen>
  );
}
