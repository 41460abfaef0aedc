import { useTranslation } from 'react-i18next';
import ErrorNotice from '../ui/ErrorNotice';
import Notice from '../ui/Notice';
import QueryState from '../ui/QueryState';

const SKELETON_HEIGHTS = [106, 106, 106];

/** Why the list has no roads. It is compact, so that its action is in view in the half-open sheet. */
export default function RoadListStatus({ search: { query, isCurated, isFiltered, resetSearch } }) {
  const { t } = useTranslation();
  if (query.isError) return <ErrorNotice error={query.error} onRetry={query.refetch} />;
  const kind = isCurated ? 'curated' : 'computed';
  const textKey = `discover.empty.${isFiltered ? 'filtered' : kind}`;
  return (
    <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
      {() => (
        <Notice
          icon="road-variant"
          title={t(`${textKey}.title`)}
          message={t(`${textKey}.message`)}
          action={isFiltered && { label: t('discover.empty.reset'), onPress: resetSearch }}
        />
      )}
    </QueryState>
  );
}
