import { StyleSheet, View } from 'react-native';
import { CARD_GAP, GUTTER } from '../theme/metrics';
import { ErrorNotice } from './ErrorNotice';
import { QueryFallback } from './QueryFallback';
import { VirtualList } from './VirtualList';

const getItemId = item => item.id;

function CardGap() {
  return <View style={styles.gap} />;
}

/**
 * A list over the RTK infinite query `query`, with its loading, error and empty states.
 * `data` defaults to the rows of the loaded pages. Other props go to VirtualList.
 */
export function PagedList({ query, data, emptyState, ...listProps }) {
  const items = data ?? query.data?.pages.flat() ?? [];

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isError) {
      query.fetchNextPage();
    }
  }

  return (
    <>
      {query.data && (
        <ErrorNotice
          error={query.error}
          action={{ label: 'Try again', onPress: query.refetch }}
          style={styles.error}
        />
      )}
      <VirtualList
        data={items}
        keyExtractor={getItemId}
        ItemSeparatorComponent={CardGap}
        ListEmptyComponent={query.data ? emptyState : <QueryFallback query={query} />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1}
        {...listProps}
      />
    </>
  );
}

const styles = StyleSheet.create({
  gap: { height: CARD_GAP },
  error: { marginHorizontal: GUTTER, marginBottom: CARD_GAP },
});
