import { spacing } from '@yearpost/theme';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { getErrorText } from '../api/errorText';
import { useLovedOnes } from '../api/lovedOnes';
import {
  Button,
  EmptyState,
  ErrorState,
  Fab,
  FAB_CLEARANCE,
  LargeHeader,
  Screen,
  SkeletonList,
} from '../components';
import { AddLovedOneSheet } from '../features/lovedOnes/AddLovedOneSheet';
import { DetailsCheckPrompt } from '../features/lovedOnes/DetailsCheckPrompt';
import { LovedOneCard } from '../features/lovedOnes/LovedOneCard';
import type { TabScreenProps } from '../navigation/routes';

export function LovedOnesScreen({ navigation }: TabScreenProps<'LovedOnes'>): ReactElement {
  const { t } = useTranslation('lovedOnes');
  const { data: lovedOnes, error, refetch } = useLovedOnes();
  const [isAddVisible, setIsAddVisible] = useState(false);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const hasLovedOnes = lovedOnes !== undefined && lovedOnes.length > 0;
  const showAddSheet = (): void => setIsAddVisible(true);

  async function refreshList(): Promise<void> {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  function renderPlaceholder(): ReactElement {
    if (lovedOnes) {
      return (
        <EmptyState title={t('empty.title')} message={t('empty.message')}>
          <Button
            label={t('add.title')}
            icon="person-add-outline"
            style={styles.add}
            onPress={showAddSheet}
          />
        </EmptyState>
      );
    }
    if (error) return <ErrorState message={getErrorText(error)} onRetry={refetch} />;
    return <SkeletonList leading="avatar" />;
  }

  return (
    <Screen
      scroll={!hasLovedOnes}
      padded={!hasLovedOnes}
      header={<LargeHeader title={t('title')} />}
      overlay={
        hasLovedOnes && (
          <Fab label={t('add.title')} icon="person-add-outline" onPress={showAddSheet} />
        )
      }
    >
      {hasLovedOnes ? (
        <FlatList
          data={lovedOnes}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => (
            <LovedOneCard
              lovedOne={item}
              onPress={() => navigation.navigate('LovedOneEdit', { lovedOneId: item.id })}
            />
          )}
          ListHeaderComponent={
            lovedOnes.some(({ needsDetailsCheck }) => needsDetailsCheck) ? DetailsCheckPrompt : null
          }
          refreshing={isRefreshing}
          onRefresh={refreshList}
          contentContainerStyle={styles.list}
        />
      ) : (
        renderPlaceholder()
      )}
      <AddLovedOneSheet visible={isAddVisible} onDismiss={() => setIsAddVisible(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: FAB_CLEARANCE,
  },
  add: { alignSelf: 'center' },
});
