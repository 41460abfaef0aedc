import { getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { keepPreviousData } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import EventFilterChips from '../components/events/EventFilterChips';
import EventMapList from '../components/events/EventMapList';
import BackButton from '../components/layout/BackButton';
import ScreenStatusBar from '../components/layout/ScreenStatusBar';
import MapSheet, { useMapSheetLayout } from '../components/map/MapSheet';
import RouteMap from '../components/map/RouteMap';
import { createPuckMarker } from '../components/map/puckMarker';
import { useCurrentLocation } from '../hooks/useCurrentLocation';
import { useDebouncedValue } from '../hooks/useDebouncedValue';
import { useEvents } from '../queries/events';
import { spacing } from '../theme/tokens';
import { EVENT_ICONS } from '../utils/eventDisplay';
import { buildFilterQuery } from '../utils/eventFilters';
import { formatBounds } from '../utils/mapBounds';

const CONTIGUOUS_US_BOUNDS = { south: 25, west: -124, north: 49, east: -67 };
const NEARBY_RADIUS_M = 30_000;
const MAP_PAGE_SIZE = 60;

function getVenueId({ lat, lon }) {
  return `${lat},${lon}`;
}

/** One marker for each venue, which shows the soonest of its `events`. */
function createVenueMarkers(events, selectedVenueId) {
  const venueIds = events.map(getVenueId);
  return events
    .filter((_event, index) => venueIds.indexOf(venueIds[index]) === index)
    .map((event) => ({
      id: getVenueId(event),
      kind: 'icon',
      icon: EVENT_ICONS[event.kind],
      lat: event.lat,
      lon: event.lon,
      isSelected: getVenueId(event) === selectedVenueId,
      accessibilityLabel: event.title,
    }));
}

export default function EventMapScreen({ route: { params } }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { mapInsets } = useMapSheetLayout();
  const { location } = useCurrentLocation();
  const [initialBounds] = useState(
    location ? getBoundsAround(location, NEARBY_RADIUS_M) : CONTIGUOUS_US_BOUNDS,
  );
  const [filters, setFilters] = useState(params);
  const [viewportBounds, setViewportBounds] = useState(formatBounds(initialBounds));
  const [venueId, setVenueId] = useState(null);
  const bounds = useDebouncedValue(viewportBounds);
  const query = useEvents(
    { ...buildFilterQuery(filters), bounds, limit: MAP_PAGE_SIZE },
    { placeholderData: keepPreviousData },
  );
  const events = query.data ?? [];
  const locationMarkers = location ? [createPuckMarker(location)] : [];

  return (
    <View style={styles.screen}>
      <ScreenStatusBar />
      <RouteMap
        accessibilityLabel={t('events.map.label')}
        markers={[...locationMarkers, ...createVenueMarkers(events, venueId)]}
        camera={{ bounds: initialBounds }}
        padding={mapInsets}
        onPress={() => setVenueId(null)}
        onMarkerPress={setVenueId}
        onViewportChange={(viewport) => setViewportBounds(formatBounds(viewport.bounds))}
      />
      <View
        style={[styles.controls, { top: insets.top, left: mapInsets.left, right: mapInsets.right }]}
      >
        <BackButton variant="raised" />
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
        >
          <EventFilterChips
            filters={filters}
            onChange={(changes) => setFilters({ ...filters, ...changes })}
          />
        </ScrollView>
      </View>
      <MapSheet>
        <EventMapList
          query={query}
          venueEvents={events.filter((event) => getVenueId(event) === venueId)}
          onShowAll={() => setVenueId(null)}
        />
      </MapSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    flexDirection: 'row',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    pointerEvents: 'box-none',
  },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.sm },
});
