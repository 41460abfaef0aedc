import { usePagePadding } from '../../hooks/usePagePadding';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { spacing } from '../../theme/tokens';
import PagedList from './PagedList';
import ScreenFrame, { useScrollEndPadding } from './ScreenFrame';

/** A screen that is one `PagedList` with pull to refresh. `listHeader` scrolls with the items. */
export default function ListScreen({
  header,
  footer,
  floatingAction,
  listHeader,
  query,
  onRefresh = query.refetch,
  ...listProps
}) {
  const pagePadding = usePagePadding();
  const paddingBottom = useScrollEndPadding({ footer, floatingAction });
  const refreshControl = useRefreshControl(onRefresh);
  return (
    <ScreenFrame header={header} footer={footer} floatingAction={floatingAction}>
      <PagedList
        query={query}
        header={listHeader}
        refreshControl={refreshControl}
        contentContainerStyle={{ ...pagePadding, paddingTop: spacing.lg, paddingBottom }}
        {...listProps}
      />
    </ScreenFrame>
  );
}
