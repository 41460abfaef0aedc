import { memo, useEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { useTheme } from '../../../context/ThemeContext';
import { MARKER_KINDS } from '../markerKinds';
import MarkerView from '../MarkerView';
import { useLayoutSize } from '../useLayoutSize';
import { toCoordinate, toPoint } from './conversions';

const DRAWING_TIME_MS = 400;

/** Android copies a tracked marker to a bitmap continuously, so track only after `appearance` changes. */
function useIsDrawing(appearance) {
  const appearanceKey = JSON.stringify(appearance);
  const [drawnKey, setDrawnKey] = useState(null);
  useEffect(() => {
    const timer = setTimeout(() => setDrawnKey(appearanceKey), DRAWING_TIME_MS);
    return () => clearTimeout(timer);
  }, [appearanceKey]);
  return drawnKey !== appearanceKey;
}

/**
 * Returns the `coordinate` prop, which stays fixed for a marker that native animations move. Apple
 * Maps discards a move that arrives during an animation, so its markers do not glide.
 */
function useGlide(markerRef, { lat, lon, glideMs }) {
  const isGliding = glideMs > 0 && Platform.OS === 'android';
  const [initialCoordinate] = useState(() => toCoordinate({ lat, lon }));
  useEffect(() => {
    if (isGliding) markerRef.current.animateMarkerToCoordinate(toCoordinate({ lat, lon }), glideMs);
  }, [markerRef, isGliding, lat, lon, glideMs]);
  return isGliding ? initialCoordinate : toCoordinate({ lat, lon });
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
  const coordinate = useGlide(markerRef, { lat, lon, glideMs });
  const [size, handleLayout] = useLayoutSize();
  const width = size?.width ?? boxSize;
  const hasHeading = appearance.kind === 'puck' && headingDeg != null;
  const isDrawing = useIsDrawing([appearance, hasHeading, width, isNight]);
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
      tracksViewChanges={isDrawing}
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
