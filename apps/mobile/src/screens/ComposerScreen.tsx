import { useIsFocused } from '@react-navigation/native';
import { radii } from '@yearpost/theme';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../api/errorText';
import { Button, EmptyState, ErrorState, Header, Screen, Skeleton } from '../components';
import { Composer } from '../features/composer/Composer';
import { useOpenDraft } from '../features/composer/useOpenDraft';
import { useDraftField } from '../features/drafts/useDraftStore';
import type { ScreenProps } from '../navigation/routes';

export function ComposerScreen({ navigation, route }: ScreenProps<'Composer'>): ReactElement {
  const { t } = useTranslation(['composer', 'drafts']);
  const state = useOpenDraft(route.params);
  const draftId = useDraftField(state.status === 'ready' ? state.draftId : '', 'id');
  const isFocused = useIsFocused();
  const wasRemoved = state.status === 'ready' && draftId === undefined;

  // The draft was scheduled or discarded while this screen was in the stack.
  useEffect(() => {
    if (wasRemoved && isFocused) {
      navigation.goBack();
    }
  }, [isFocused, navigation, wasRemoved]);

  if (draftId !== undefined) {
    return <Composer draftId={draftId} occasion={route.params?.occasion} />;
  }
  const title = t(route.params?.memoryId ? 'editTitle' : 'newTitle');
  return (
    <Screen header={<Header leading="close" title={title} />}>
      {state.status === 'loading' && (
        <>
          <Skeleton width={140} height={44} radius={radii.pill} />
          <Skeleton width="70%" height={30} />
          <Skeleton height={84} />
        </>
      )}
      {state.status === 'failed' && (
        <ErrorState message={getErrorText(state.error)} onRetry={state.retry} />
      )}
      {state.status === 'missing' && (
        <EmptyState
          icon="document-outline"
          title={t('drafts:missing.title')}
          message={t('drafts:missing.message')}
        >
          <Button variant="tonal" label={t('drafts:missing.action')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
