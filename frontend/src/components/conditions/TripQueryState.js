import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import ErrorNotice from '../ui/ErrorNotice';
import QueryState from '../ui/QueryState';

/** `QueryState` for one section of a screen. The reply for an earlier departure time is dimmed. */
export default function TripQueryState({ query, skeletonHeight, children }) {
  if (query.isError && !query.data) {
    return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  }
  const isOutdated = query.isPlaceholderData;
  return (
    <View aria-busy={isOutdated} style={[styles.content, isOutdated && styles.outdated]}>
      <QueryState query={query} skeletonHeights={[skeletonHeight]}>
        {children}
      </QueryState>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
  outdated: { opacity: 0.4 },
});
