import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { getErrorText } from '../../i18n/errorText';
import LoadingState from './LoadingState';
import Placeholder from './Placeholder';

/** Calls `children(data)` once `query` has data, even after a failed refresh. */
export default function QueryState({ query, skeletonHeights, children }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();

  // `refetch` joins a first load that is in progress, so stalled loads are reset instead.
  function restartStalledQueries() {
    queryClient.resetQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'pending',
    });
  }

  if (query.data !== undefined) return children(query.data);
  if (!query.isError) {
    return <LoadingState skeletonHeights={skeletonHeights} onRetry={restartStalledQueries} />;
  }
  const isUnreachable = query.error.code === 'network';
  return (
    <Placeholder
      icon={isUnreachable ? 'signal-off' : 'alert-circle-outline'}
      title={t(isUnreachable ? 'noSignal' : 'loadFailed')}
      message={getErrorText(query.error)}
      action={{ label: t('retry'), icon: 'refresh', onPress: () => query.refetch() }}
    />
  );
}
