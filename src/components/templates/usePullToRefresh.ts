import type { RefreshControlProps } from 'react-native';

import { useState } from 'react';

import { useTheme } from '@/assets/theme/useTheme';

/** Spins for the user's own pull only, and not for each refresh that an event causes. */
export function usePullToRefresh(refresh?: () => Promise<unknown>): RefreshControlProps {
  const [refreshing, setRefreshing] = useState(false);
  return {
    onRefresh() {
      setRefreshing(true);
      void refresh?.().finally(() => setRefreshing(false));
    },
    refreshing,
    tintColor: useTheme().colors.quiet,
  };
}
