import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { getTouchRadiusM } from '@cavalcade/core/map/hitTest';
import { useMemo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import MapView from 'react-native-maps';
import { useTheme } from '../../../context/ThemeContext';
import { dispatchMapPress } from '../dispatchMapPress';
import { useMapPalette } from '../useMapPalette';
import { useStableCallback } from '../useStableCallback';
import { toPoint } from './conversions';
import { createGoogleStyle } from './googleStyle';
import NativeLine from './NativeLine';
import NativeMarker from './NativeMarker';
import { useNativeCamera } from './useNativeCamera';

const ROAD_MAP_TYPE = Platform.select({ ios: 'mutedStandard', android: 'standard' });
const SATELLITE_MAP_TYPE = Platform.select({ ios: 'hybridFlyover', android: 'hybrid' });

export default function NativeMap({
  lines = [],
  markers = [],
  isInteractive = true,
  isSatellite = false,
  onPress,
  onLinePress,
  onMarkerPress,
  onMarkerDragEnd,
  ...cameraProps
}) {
  const { isNight } = useTheme();
  const palette = useMapPalette();
  const googleStyle = useMemo(() => createGoogleStyle(palette), [palette]);
  const { mapProps, headingDeg, getZoom } = useNativeCamera(cameraProps);
  const handleMarkerPress = useStableCallback(onMarkerPress);
  const handleMarkerDragEnd = useStableCallback(onMarkerDragEnd);

  function handlePress({ nativeEvent }) {
    if (nativeEvent.action === 'marker-press') return;
    const point = toPoint(nativeEvent.coordinate);
    const zoom = getZoom();
    // Apple Maps also reports a tap on a marker as a plain tap on the map.
    const isOnMarker = markers.some(
      (marker) =>
        getDistanceM(marker, point) < getTouchRadiusM(point, zoom) && marker.kind !== 'puck',
    );
    if (!(onMarkerPress && isOnMarker)) {
      dispatchMapPress({ point, zoom, lines, onPress, onLinePress });
    }
  }

  return (
    <View style={[StyleSheet.absoluteFill, !isInteractive && styles.still]}>
      <MapView
        {...mapProps}
        style={StyleSheet.absoluteFill}
        mapType={isSatellite ? SATELLITE_MAP_TYPE : ROAD_MAP_TYPE}
        customMapStyle={googleStyle}
        userInterfaceStyle={isNight ? 'dark' : 'light'}
        scrollEnabled={isInteractive}
        zoomEnabled={isInteractive}
        showsCompass={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onPress={handlePress}
      >
        {lines.map(({ id, points, kind, color }) => (
          <NativeLine key={id} id={id} points={points} kind={kind} color={color} />
        ))}
        {markers.map((marker) => (
          <NativeMarker
            key={marker.id}
            {...marker}
            mapHeadingDeg={marker.kind === 'puck' ? headingDeg : 0}
            onPress={handleMarkerPress}
            onDragEnd={handleMarkerDragEnd}
          />
        ))}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
});
