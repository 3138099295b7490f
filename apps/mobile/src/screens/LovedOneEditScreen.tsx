import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../api/errorText';
import { useLovedOne } from '../api/lovedOnes';
import { EmptyState, ErrorState, Header, Screen, SkeletonList } from '../components';
import { useDraftActions } from '../features/drafts';
import { LovedOneForm } from '../features/lovedOnes/LovedOneForm';
import type { ScreenProps } from '../navigation/routes';

export function LovedOneEditScreen({ route }: ScreenProps<'LovedOneEdit'>): ReactElement {
  const { lovedOneId, prefill, draftId } = route.params ?? {};
  const { t } = useTranslation('lovedOnes');
  const { setDraftRecipient } = useDraftActions();
  const query = useLovedOne(lovedOneId);
  // The last loaded value keeps the form on screen while it closes after a deletion.
  const [lovedOne, setLovedOne] = useState(query.data ?? undefined);
  if (query.data && query.data !== lovedOne) setLovedOne(query.data);

  if (lovedOne || lovedOneId === undefined) {
    return (
      <LovedOneForm
        lovedOne={lovedOne}
        prefill={prefill}
        onSaved={(savedId) => draftId && setDraftRecipient(draftId, savedId)}
      />
    );
  }
  return (
    <Screen header={<Header title={t('form.title')} />}>
      {query.isPending && <SkeletonList leading="avatar" />}
      {query.isError && <ErrorState message={getErrorText(query.error)} onRetry={query.refetch} />}
      {query.isSuccess && (
        <EmptyState
          icon="person-outline"
          tone="neutral"
          title={t('form.missingTitle')}
          message={t('form.missingMessage')}
        />
      )}
    </Screen>
  );
}
