import 'maplibre-gl/dist/maplibre-gl.css';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { dispatchMapPress } from './dispatchMapPress';
import MapFrame from './MapFrame';
import MapUnavailable from './MapUnavailable';
import { useMapLayout } from './useMapLayout';
import { useStableCallback } from './useStableCallback';
import { toPoint } from './web/conversions';
import { useMapEvent } from './web/useMapEvent';
import { useMapLibre } from './web/useMapLibre';
import { useWebCamera } from './web/useWebCamera';
import WebLine from './web/WebLine';
import WebMarker from './web/WebMarker.web';

/** MapLibre over the server's own tiles. There is no imagery, so `isSatellite` has no effect. */
export default function RouteMap({
  lines = [],
  markers = [],
  camera,
  padding,
  isInteractive = true,
  onPress,
  onLinePress,
  onMarkerPress,
  onMarkerDragEnd,
  onUserPan,
  onViewportChange,
  style,
  accessibilityLabel,
  testID = 'route-map',
}) {
  const { t } = useTranslation();
  const [layout, handleLayout] = useMapLayout(padding);
  const { containerRef, map, hasFailed } = useMapLibre();
  const handleMarkerPress = useStableCallback(onMarkerPress);
  const handleMarkerDragEnd = useStableCallback(onMarkerDragEnd);

  useWebCamera(map, { camera, layout, onUserPan, onViewportChange });
  useMapEvent(map, 'click', ({ lngLat }) =>
    dispatchMapPress({ point: toPoint(lngLat), zoom: map.getZoom(), lines, onPress, onLinePress }),
  );

  return (
    <MapFrame
      testID={testID}
      accessibilityLabel={accessibilityLabel}
      padding={layout.padding}
      style={style}
      onLayout={handleLayout}
    >
      <View ref={containerRef} style={[styles.container, !isInteractive && styles.still]} />
      {hasFailed && <MapUnavailable message={t('map.noGraphics')} padding={layout.padding} />}
      {map &&
        lines.map(({ id, points, kind, color }) => (
          <WebLine key={id} map={map} points={points} kind={kind} color={color} />
        ))}
      {map &&
        markers.map((marker) => (
          <WebMarker
            key={marker.id}
            {...marker}
            map={map}
            onPress={handleMarkerPress}
            onDragEnd={handleMarkerDragEnd}
          />
        ))}
    </MapFrame>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  still: { pointerEvents: 'none' },
});
