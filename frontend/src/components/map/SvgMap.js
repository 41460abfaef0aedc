import { projectPoint } from '@cavalcade/core/map/mercator';
import { createViewport, getScreenPosition, isOnScreen } from '@cavalcade/core/map/viewport';
import { useMemo, useState } from 'react';
import { Animated, StyleSheet } from 'react-native';
import { ThemeProvider, useTheme } from '../../context/ThemeContext';
import MapFrame from './MapFrame';
import SvgMarker from './svg/SvgMarker';
import SvgScene from './svg/SvgScene';
import { OVERSCAN_PX, useGlideStyle } from './svg/useGlideStyle';
import { DEFAULT_CAMERA } from './useCamera';
import { useMapLayout } from './useMapLayout';
import { useStableValue } from './useStableValue';

/** The viewport of the latest `camera` that was not null. */
function useViewport(camera, layout) {
  const stableCamera = useStableValue(camera);
  const [lastCamera, setLastCamera] = useState(stableCamera ?? DEFAULT_CAMERA);
  if (stableCamera && stableCamera !== lastCamera) setLastCamera(stableCamera);
  return useMemo(() => createViewport(lastCamera, layout), [lastCamera, layout]);
}

/** Draws the tiles of `loadTile` without a map provider, for offline navigation and the car display. */
export default function SvgMap({
  lines = [],
  markers = [],
  camera,
  padding,
  loadTile,
  isNight,
  width,
  height,
  style,
  accessibilityLabel,
  testID = 'svg-map',
}) {
  const theme = useTheme();
  const fixedSize = width && height ? { width, height } : null;
  const [layout, handleLayout] = useMapLayout(padding, fixedSize);
  const viewport = useViewport(camera, layout);
  const glideStyle = useGlideStyle(viewport, camera?.durationMs);

  const placements = markers
    .map((marker) => ({ marker, ...getScreenPosition(viewport, projectPoint(marker)) }))
    .filter((placement) => isOnScreen(viewport, placement, OVERSCAN_PX));
  const renderMarker = (placement) => (
    <SvgMarker key={placement.marker.id} {...placement} mapHeadingDeg={viewport.headingDeg} />
  );

  // The puck stays still while the map glides beneath it.
  return (
    <ThemeProvider isNight={isNight ?? theme.isNight}>
      <MapFrame
        testID={testID}
        accessibilityLabel={accessibilityLabel}
        padding={layout.padding}
        style={[fixedSize, style]}
        onLayout={handleLayout}
      >
        <Animated.View style={[StyleSheet.absoluteFill, glideStyle]}>
          <SvgScene viewport={viewport} lines={lines} obstacles={placements} loadTile={loadTile} />
          {placements.filter(({ marker }) => marker.kind !== 'puck').map(renderMarker)}
        </Animated.View>
        {placements.filter(({ marker }) => marker.kind === 'puck').map(renderMarker)}
      </MapFrame>
    </ThemeProvider>
  );
}
