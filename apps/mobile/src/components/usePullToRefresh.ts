import { useState } from 'react';

interface PullToRefresh {
  refreshing: boolean;
  onRefresh(): void;
}

/** Shows the spinner for a pull only, and not for refetches in the background. */
export function usePullToRefresh(refresh: () => Promise<unknown>): PullToRefresh {
  const [refreshing, setRefreshing] = useState(false);
  return {
    refreshing,
    onRefresh: () => {
      setRefreshing(true);
      refresh().finally(() => setRefreshing(false));
    },
  };
}
