import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodeLine, getPointAt, sliceLine } from '@cavalcade/core/geometry/line';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import RouteMap from '../map/RouteMap';
import Card from '../ui/Card';
import { FLAG_ICONS } from './conditionsDisplay';

/** `route` with the stretch of each of `flags` marked. It zooms in on `selectedFlag`, if any. */
export default function FlagMap({ route, flags, selectedFlag }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const line = useMemo(() => decodeLine(route.geometry), [route.geometry]);
  const flagLines = useMemo(
    () =>
      flags.map(({ kind, startM, endM }) => ({
        id: `${kind}_${startM}`,
        kind: 'current',
        color: colors.star,
        points: sliceLine(line, startM, endM),
      })),
    [line, flags, colors],
  );
  const flagMarkers = flags.map(({ kind, startM, endM }) => ({
    ...getPointAt(line, (startM + endM) / 2),
    id: `${kind}_${startM}`,
    kind: 'icon',
    icon: FLAG_ICONS[kind],
    accessibilityLabel: t(`conditions.flags.kinds.${kind}`),
  }));
  const [startMarker] = createStopMarkers(route.stops);
  const selectedIndex = flags.indexOf(selectedFlag);
  const isShown = (_item, index) => selectedIndex < 0 || index === selectedIndex;

  return (
    <Card isPadded={false}>
      <RouteMap
        isInteractive={false}
        accessibilityLabel={t('conditions.flags.map')}
        lines={[{ id: 'route', points: line.points }, ...flagLines.filter(isShown)]}
        markers={[startMarker, ...flagMarkers.filter(isShown)]}
        camera={{ bounds: getBounds(flagLines[selectedIndex]?.points ?? line.points) }}
        style={styles.map}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  map: { height: 240 },
});
