import { useState } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/useTheme';

/** Returns the props of a `RefreshControl` that spins until `refresh` settles. */
export function usePullToRefresh(refresh: () => Promise<unknown>): RefreshControlProps {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function startRefresh(): void {
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return { refreshing: isRefreshing, tintColor: colors.textMuted, onRefresh: startRefresh };
}
