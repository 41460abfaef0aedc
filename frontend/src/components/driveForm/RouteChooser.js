import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useUnits } from '../../hooks/useUnits';
import { useRoutes } from '../../queries/routes';
import { formatRouteTotals } from '../../utils/driveDisplay';
import ThumbnailCard from '../route/ThumbnailCard';
import QueryState from '../ui/QueryState';
import SearchField from '../ui/SearchField';
import Text from '../ui/Text';

const MAX_OPTION_COUNT = 10;
const SKELETON_HEIGHTS = [104, 104, 104];

/** The user's latest routes, with a search once there are more. `onChoose` receives a summary. */
export default function RouteChooser({ onChoose }) {
  const { t } = useTranslation();
  const units = useUnits();
  const [searchText, setSearchText] = useState('');
  const isSearchable = useRoutes().data?.length > MAX_OPTION_COUNT;
  const query = useRoutes(useDebouncedValue(searchText.trim()));

  function renderRoutes(routes) {
    if (routes.length === 0) {
      return (
        <Text color="textSecondary" align="center">
          {t('drives.form.noMatchingRoutes')}
        </Text>
      );
    }
    return routes
      .slice(0, MAX_OPTION_COUNT)
      .map((route) => (
        <ThumbnailCard
          key={route.id}
          geometry={route.coverGeometry}
          title={route.title}
          subtitle={formatRouteTotals(route, units)}
          onPress={() => onChoose(route)}
        />
      ));
  }

  return (
    <>
      {isSearchable && (
        <SearchField
          label={t('drives.form.searchRoutes')}
          value={searchText}
          onChangeText={setSearchText}
        />
      )}
      <QueryState query={query} skeletonHeights={SKELETON_HEIGHTS}>
        {renderRoutes}
      </QueryState>
    </>
  );
}
