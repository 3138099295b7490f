import { spacing } from '@yearpost/theme';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, RefreshControl, StyleSheet, View } from 'react-native';

import { useIsOnline } from '../api/connectivity';
import { getErrorText } from '../api/errorText';
import type { ListQuery } from '../api/hookTypes';
import { useTheme } from '../theme';
import { ErrorState } from './ErrorState';
import { FAB_CLEARANCE } from './Fab';
import { Notice } from './Notice';
import { SkeletonList } from './Skeleton';
import { usePullToRefresh } from './usePullToRefresh';

interface PagedListProps<Row> {
  /** The queries behind `rows`, in display order. Each is loaded to its end before the next. */
  queries: ListQuery<unknown>[];
  rows: Row[];
  renderRow(row: Row): ReactElement;
  header?: ReactElement;
  empty: ReactElement;
  skeletonLeading: 'stamp' | 'avatar';
  /** Refetches what `header` shows. */
  onRefresh?(): Promise<unknown>;
}

/** A virtualized list with pull to refresh, paging, and the loading, empty and error states. */
export function PagedList<Row extends { id: string }>(props: PagedListProps<Row>): ReactElement {
  const { queries, rows, renderRow, header, empty, skeletonLeading, onRefresh } = props;
  const { t } = useTranslation();
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const refetch = (): Promise<unknown> =>
    Promise.all([...queries.map((query) => query.refetch()), onRefresh?.()]);
  const pullToRefresh = usePullToRefresh(refetch);
  const failedQuery = queries.find((query) => query.isError);
  const unfinishedQuery = queries.find((query) => query.hasNextPage);

  function loadNextPage(): void {
    // `cancelRefetch: false` lets a running refetch finish, so changed rows are not left stale.
    unfinishedQuery?.fetchNextPage({ cancelRefetch: false });
  }

  function renderEmpty(): ReactElement {
    const unloadedQuery = queries.find((query) => query.data === undefined);
    if (!unloadedQuery) {
      return empty;
    }
    return unloadedQuery.isError ? (
      <ErrorState message={getErrorText(unloadedQuery.error)} onRetry={refetch} />
    ) : (
      <SkeletonList count={4} leading={skeletonLeading} />
    );
  }

  function renderError(retry: () => void): ReactElement {
    return (
      <Notice
        tone="neutral"
        icon="cloud-offline-outline"
        message={getErrorText(failedQuery?.error)}
        action={{ label: t('retry'), onPress: retry }}
      />
    );
  }

  function renderFooter(): ReactElement | null {
    if (unfinishedQuery?.isFetchingNextPage) {
      return <ActivityIndicator color={colors.primary} accessibilityLabel={t('loading')} />;
    }
    return unfinishedQuery?.isFetchNextPageError ? renderError(loadNextPage) : null;
  }

  // While the device is offline, the app's banner already explains why the rows are not fresh.
  const isStale = isOnline && rows.length > 0 && failedQuery?.isFetchNextPageError === false;

  return (
    <FlatList
      data={rows}
      keyExtractor={(row) => row.id}
      renderItem={({ item }) => <View style={styles.row}>{renderRow(item)}</View>}
      ListHeaderComponent={
        <View style={styles.header}>
          {header}
          {isStale && renderError(refetch)}
        </View>
      }
      ListEmptyComponent={renderEmpty()}
      ListFooterComponent={renderFooter()}
      onEndReached={() => !unfinishedQuery?.isFetchNextPageError && loadNextPage()}
      windowSize={7}
      refreshControl={
        <RefreshControl
          {...pullToRefresh}
          tintColor={colors.primary}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.lg, paddingBottom: FAB_CLEARANCE },
  header: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.md },
  row: { paddingBottom: spacing.md },
});
