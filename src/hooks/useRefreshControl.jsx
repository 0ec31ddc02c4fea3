import { RefreshControl } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

/** Returns a list's themed `refreshControl` for `{ isRefreshing, refresh }`, or none for null. */
export function useRefreshControl(refreshState) {
  const { colors } = useTheme();
  return refreshState ? (
    <RefreshControl
      refreshing={refreshState.isRefreshing}
      onRefresh={refreshState.refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  ) : undefined;
}
