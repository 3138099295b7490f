import { useNavigation } from '@react-navigation/native';
import { radii, spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isApiError } from '../../../api/errors';
import { getErrorText } from '../../../api/errorText';
import { useCachedMemorySummary } from '../../../api/memories';
import { Button, EmptyState, ErrorState, Skeleton } from '../../../components';
import { MemoryHeading } from './MemoryHeading';

const COLLAGE_HEIGHT = 196;

interface MemoryPlaceholderProps {
  memoryId: string;
  /** Null while the memory is loading. */
  error: Error | null;
  onRetry(): void;
}

/** Stands in for a memory that is not loaded, with as much as the lists know about it. */
export function MemoryPlaceholder(props: MemoryPlaceholderProps): ReactElement {
  const { memoryId, error, onRetry } = props;
  const { t } = useTranslation(['memories', 'common']);
  const navigation = useNavigation();
  const summary = useCachedMemorySummary(memoryId);

  if (isApiError(error, 'not_found', 'memory_cancelled')) {
    return (
      <EmptyState
        icon="mail-open-outline"
        tone="neutral"
        title={t('detail.goneTitle')}
        message={t('detail.goneMessage')}
      >
        <Button variant="tonal" label={t('detail.goBack')} onPress={navigation.goBack} />
      </EmptyState>
    );
  }
  const heading = summary && <MemoryHeading memory={summary} />;
  if (error) {
    return (
      <>
        {heading}
        <ErrorState message={getErrorText(error)} onRetry={onRetry} />
      </>
    );
  }
  return (
    <>
      {summary?.photoCount !== 0 && <Skeleton height={COLLAGE_HEIGHT} radius={radii.md} />}
      {heading ?? <Skeleton width="70%" height={32} />}
      <View accessible role="progressbar" aria-label={t('common:loading')} style={styles.lines}>
        <Skeleton height={16} />
        <Skeleton height={16} />
        <Skeleton height={16} width="60%" />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  lines: { gap: spacing.md, marginTop: spacing.sm },
});
