import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/** The pull-to-refresh control for `onRefresh`. It spins for a pull, not for a background refresh. */
export function useRefreshControl(onRefresh) {
  const { colors } = useTheme();
  const [isRefreshing, setIsRefreshing] = useState(false);
  if (!onRefresh) return undefined;

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.textSecondary}
      colors={[colors.brand]}
    />
  );
}
