import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii } from '../../theme/tokens';
import { createRoadLines } from '../../utils/roadDisplay';
import RouteMap from '../map/RouteMap';
import Row from '../ui/Row';
import RowGroup from '../ui/RowGroup';

/** Where `road` runs, and where its listing comes from. */
export default function RoadFacts({ road }) {
  const { t } = useTranslation();
  const lines = useMemo(() => createRoadLines(road), [road]);
  const [start, end] = road.towns;
  return (
    <RowGroup>
      <View style={styles.map}>
        <RouteMap
          isInteractive={false}
          accessibilityLabel={t('discover.detail.map', { name: road.name })}
          lines={lines}
          camera={{ bounds: road.bounds }}
        />
      </View>
      {start && (
        <Row
          icon="map-marker-outline"
          title={t(end ? 'discover.detail.between' : 'discover.detail.near', { start, end })}
        />
      )}
      {lines.length > 1 && (
        <Row
          icon="map-marker-path"
          title={t('discover.detail.parts', { count: lines.length })}
          subtitle={t('discover.detail.partsDetail')}
        />
      )}
      {road.curated ? (
        <Row
          icon="book-open-outline"
          title={t('discover.detail.curatedTitle')}
          subtitle={road.source}
        />
      ) : (
        <Row
          icon="map-search-outline"
          title={t('discover.detail.computedTitle')}
          subtitle={t('discover.detail.computedDetail')}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  map: {
    height: 220,
    overflow: 'hidden',
    borderTopLeftRadius: radii.md,
    borderTopRightRadius: radii.md,
  },
});
