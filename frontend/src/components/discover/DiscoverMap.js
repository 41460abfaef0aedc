import { getBounds } from '@cavalcade/core/geometry/bounds';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBottomInset } from '../../hooks/useBottomInset';
import { useCurrentLocation } from '../../hooks/useCurrentLocation';
import { shadows, sizes, spacing } from '../../theme/tokens';
import { createRoadLines, getRoadColor } from '../../utils/roadDisplay';
import { useMapSheetLayout } from '../map/MapSheet';
import RouteMap from '../map/RouteMap';
import { createPuckMarker } from '../map/puckMarker';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';

const FRAMED_ROAD_COUNT = 5;
const ORIGIN_ZOOM = 9;

function createLines(roads = []) {
  return roads.flatMap((road, index) =>
    createRoadLines(road).map((line) => ({ ...line, color: getRoadColor(index) })),
  );
}

/** Frames the first results, except in an area that the user has framed. */
function getCamera({ query, filters, origin, isFiltered }) {
  if (filters.bounds) return null;
  const corners = (query.data ?? []).slice(0, FRAMED_ROAD_COUNT).flatMap(({ bounds }) => [
    { lat: bounds.south, lon: bounds.west },
    { lat: bounds.north, lon: bounds.east },
  ]);
  if (corners.length > 0) return { bounds: getBounds(corners) };
  return origin && !isFiltered ? { center: origin, zoom: ORIGIN_ZOOM } : null;
}

/** `search` is the result of `useRoadSearch`. `onSelectRoad` receives a road's id, or null. */
export default function DiscoverMap({ search, selectedRoadId, onSelectRoad }) {
  const { t } = useTranslation();
  const { mapInsets } = useMapSheetLayout();
  // The filter chips lie below the search field, and beside a side panel the tab bar is on the map.
  const padding = {
    ...mapInsets,
    top: mapInsets.top + sizes.touchTarget,
    bottom: Math.max(mapInsets.bottom, useBottomInset()),
  };
  const { location } = useCurrentLocation();
  const { query, searchKey } = search;
  const lines = useMemo(() => createLines(query.data), [query.data]);
  // Where the user has moved the map. It applies only until the search changes.
  const [pan, setPan] = useState(null);
  const pannedBounds = pan?.searchKey === searchKey ? pan.bounds : null;

  function handleViewportChange({ bounds, isUserGesture }) {
    if (isUserGesture) setPan({ searchKey, bounds });
  }

  function searchPannedArea() {
    setPan(null);
    search.searchArea(pannedBounds);
  }

  function searchNearby() {
    setPan(null);
    search.searchNearby();
  }

  return (
    <>
      <RouteMap
        accessibilityLabel={t('discover.map')}
        lines={lines.map((line) => ({
          ...line,
          kind: line.roadId === selectedRoadId ? 'selectedRoad' : 'road',
        }))}
        markers={location ? [createPuckMarker(location)] : []}
        camera={pannedBounds ? null : getCamera(search)}
        padding={padding}
        onPress={() => onSelectRoad(null)}
        onLinePress={(lineId) => onSelectRoad(lines.find(({ id }) => id === lineId).roadId)}
        onViewportChange={handleViewportChange}
      />
      <View
        style={[
          styles.buttons,
          { left: padding.left, right: padding.right, bottom: padding.bottom + spacing.xxl },
        ]}
      >
        {pannedBounds && (
          <Button
            isCompact
            icon="refresh"
            label={t('discover.searchArea')}
            onPress={searchPannedArea}
            style={shadows.raised}
          />
        )}
        <IconButton
          icon="crosshairs-gps"
          label={t('discover.locate')}
          onPress={searchNearby}
          style={styles.locateButton}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  locateButton: { position: 'absolute', right: spacing.lg, bottom: 0 },
});
