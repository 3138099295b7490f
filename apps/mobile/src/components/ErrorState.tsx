import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  onRetry: () => void;
  title?: string;
}

export function ErrorState({ message, onRetry, title }: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="cloud-offline-outline"
      tone="neutral"
      title={title ?? t('loadFailed')}
      message={message}
    >
      <Button
        label={t('retry')}
        icon="refresh"
        variant="tonal"
        onPress={onRetry}
        style={styles.retry}
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  retry: { alignSelf: 'center' },
});
