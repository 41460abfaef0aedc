import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import { spacing } from '../../theme/tokens';
import ErrorNotice from '../ui/ErrorNotice';
import QueryState from '../ui/QueryState';

/**
 * A virtualized list of a `query` whose data is an array, with its loading, failed and `empty`
 * states. It fetches the next page near the end. `as` replaces FlatList inside a sheet.
 */
export default function PagedList({
  query,
  items = query.data,
  header,
  listFooter,
  empty,
  skeletonHeights,
  as: List = FlatList,
  contentContainerStyle,
  ...listProps
}) {
  const { colors } = useTheme();

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetching && !query.isFetchNextPageError) {
      query.fetchNextPage();
    }
  }

  function renderFooter() {
    if (query.isFetchingNextPage) return <ActivityIndicator color={colors.textSecondary} />;
    if (!query.isFetchNextPageError) return listFooter;
    return <ErrorNotice error={query.error} onRetry={query.fetchNextPage} />;
  }

  return (
    <List
      data={items}
      keyExtractor={(item) => item.id}
      keyboardShouldPersistTaps="handled"
      initialNumToRender={6}
      windowSize={7}
      onEndReached={fetchNextPage}
      contentContainerStyle={[styles.stack, contentContainerStyle]}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.stack}
      ListEmptyComponent={
        <QueryState query={query} skeletonHeights={skeletonHeights}>
          {() => empty}
        </QueryState>
      }
      ListFooterComponent={renderFooter()}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
});
