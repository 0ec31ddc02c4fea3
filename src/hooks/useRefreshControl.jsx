import { Platform, RefreshControl } from 'react-native';
import { useTheme } from '../theme/ThemeProvider';

// On Android the control wraps the scroll view, which arrives in `props`. iOS ignores `enabled`.
function OptionalRefreshControl({ refreshState, ...props }) {
  const { colors } = useTheme();
  if (!refreshState && Platform.OS === 'ios') {
    return null;
  }
  return (
    <RefreshControl
      {...props}
      enabled={Boolean(refreshState)}
      refreshing={Boolean(refreshState?.isRefreshing)}
      onRefresh={refreshState?.refresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}

/**
 * Returns a list's themed `refreshControl` for `{ isRefreshing, refresh }`, and an inert one for
 * null. A ScrollView remounts its content when it gains or loses the element.
 */
export function useRefreshControl(refreshState) {
  return <OptionalRefreshControl refreshState={refreshState} />;
}
