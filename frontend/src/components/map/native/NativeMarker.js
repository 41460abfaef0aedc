import { memo, useEffect, useRef } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '../../../context/ThemeContext';
import { MARKER_KINDS } from '../markerKinds';
import MarkerView from '../MarkerView';
import { useLayoutSize } from '../useLayoutSize';
import { toPoint } from './conversions';
import { useMarkerGlide } from './useMarkerGlide';

/** Android shows a bitmap of the marker, and `tracksViewChanges` misses a change that keeps its size. */
function useRedraw(markerRef, appearance) {
  const appearanceKey = JSON.stringify(appearance);
  useEffect(() => {
    markerRef.current.redraw();
  }, [markerRef, appearanceKey]);
}

function NativeMarker({
  id,
  lat,
  lon,
  headingDeg,
  mapHeadingDeg,
  opacity = 1,
  isDraggable = false,
  onPress,
  onDragEnd,
  ...appearance
}) {
  const { isNight } = useTheme();
  const { boxSize, zIndex, glideMs } = MARKER_KINDS[appearance.kind];
  const markerRef = useRef(null);
  const coordinate = useMarkerGlide(markerRef, { lat, lon, glideMs });
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? boxSize;
  const hasHeading = appearance.kind === 'puck' && headingDeg != null;
  useRedraw(markerRef, [appearance, hasHeading, width, isNight]);
  // Google Maps rotates a flat marker itself. On Apple Maps the view has to turn.
  const viewHeadingDeg = Platform.OS === 'android' ? 0 : headingDeg - mapHeadingDeg;

  return (
    <Marker
      ref={markerRef}
      identifier={id}
      coordinate={coordinate}
      anchor={{ x: boxSize / 2 / width, y: 0.5 }}
      centerOffset={{ x: (width - boxSize) / 2, y: 0 }}
      flat={hasHeading}
      rotation={hasHeading ? headingDeg : 0}
      opacity={opacity}
      zIndex={zIndex}
      draggable={isDraggable}
      tracksViewChanges={false}
      stopPropagation
      onPress={() => onPress(id)}
      onDragEnd={(event) => onDragEnd(id, toPoint(event.nativeEvent.coordinate))}
    >
      <MarkerView
        {...appearance}
        headingDeg={hasHeading ? viewHeadingDeg : null}
        onLayout={handleLayout}
      />
    </Marker>
  );
}

export default memo(NativeMarker);
