import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { getRoadColor } from '../../utils/roadDisplay';
import PagedList from '../layout/PagedList';
import { useMapSheetLayout } from '../map/MapSheet';
import SegmentPicker from '../ui/SegmentPicker';
import RoadCard from './RoadCard';
import RoadListStatus from './RoadListStatus';

/** The road that was tapped on the map comes first. */
function listEntries(roads, selectedRoadId) {
  return roads
    ?.map((road, index) => ({
      road,
      color: getRoadColor(index),
      isSelected: road.id === selectedRoadId,
    }))
    .sort((left, right) => right.isSelected - left.isSelected);
}

/** `search` is the result of `useRoadSearch`. */
export default function RoadList({ search, selectedRoadId }) {
  const { t } = useTranslation();
  const { List, contentStyle } = useMapSheetLayout();
  const listRef = useRef(null);
  const { query, searchKey, isCurated, isTextSearch } = search;
  const entries = useMemo(
    () => listEntries(query.data, selectedRoadId),
    [query.data, selectedRoadId],
  );

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchKey, selectedRoadId]);

  return (
    <PagedList
      ref={listRef}
      as={List}
      query={query}
      items={entries}
      keyExtractor={({ road }) => road.id}
      renderItem={({ item }) => <RoadCard {...item} />}
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      header={
        isTextSearch ? null : (
          <SegmentPicker
            label={t('discover.kinds.label')}
            options={[
              { value: false, label: t('discover.kinds.computed') },
              { value: true, label: t('discover.kinds.curated') },
            ]}
            value={isCurated}
            onChange={search.setIsCurated}
          />
        )
      }
      ListEmptyComponent={<RoadListStatus search={search} />}
    />
  );
}
