import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { useRoutes } from '../../queries/routes';
import ListScreen from '../layout/ListScreen';
import PageTitle from '../layout/PageTitle';
import SyncNotice from '../layout/SyncNotice';
import PlanStarters from '../planner/PlanStarters';
import UnsavedPlanNotice from '../planner/UnsavedPlanNotice';
import Placeholder from '../ui/Placeholder';
import SearchField from '../ui/SearchField';
import Section from '../ui/Section';
import RouteCard from './RouteCard';

const MIN_SEARCHABLE_COUNT = 8;

export default function SavedRouteList() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const appliedSearchText = useDebouncedValue(searchText.trim());
  const query = useRoutes(appliedSearchText);
  const isSearchable =
    Boolean(searchText || appliedSearchText) || query.data?.length >= MIN_SEARCHABLE_COUNT;
  useRefetchOnFocus(query);

  return (
    <ListScreen
      query={query}
      renderItem={({ item }) => <RouteCard route={item} />}
      skeletonHeights={[104, 104, 104]}
      listHeader={
        <>
          <PageTitle overline={t('planner.list.overline')} title={t('planner.list.title')} />
          <SyncNotice hasContent={Boolean(query.data)} />
          <UnsavedPlanNotice />
          <PlanStarters />
          <Section title={t('planner.list.saved')}>
            {isSearchable && (
              <SearchField
                label={t('planner.list.search')}
                value={searchText}
                onChangeText={setSearchText}
              />
            )}
          </Section>
        </>
      }
      empty={
        appliedSearchText ? (
          <Placeholder
            icon="magnify"
            title={t('planner.list.noMatchTitle')}
            message={t('planner.list.noMatchMessage')}
          />
        ) : (
          <Placeholder
            icon="map-marker-path"
            title={t('planner.list.emptyTitle')}
            message={t('planner.list.emptyMessage')}
          />
        )
      }
    />
  );
}
