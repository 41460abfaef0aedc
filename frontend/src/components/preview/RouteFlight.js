import { getBounds } from '@cavalcade/core/geometry/bounds';
import { decodeLine, getPointAt } from '@cavalcade/core/geometry/line';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { createFlight, getFlightCamera } from '@cavalcade/core/preview/flight';
import { getAnnouncedStops } from '@cavalcade/core/route/stops';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useTheme } from '../../context/ThemeContext';
import { formatStopName, PURPOSE_ICONS } from '../../utils/stopDisplay';
import RouteMap from '../map/RouteMap';
import PlaybackControls from './PlaybackControls';
import PreviewIntro from './PreviewIntro';
import PreviewLayout from './PreviewLayout';
import PreviewStop from './PreviewStop';
import { usePlayback } from './usePlayback';

// The panel calls a stop the current one for this long before and after the camera passes it.
const STOP_DISPLAY_S = 1.5;

function prepareScene(route, markerColor) {
  const line = decodeLine(route.geometry);
  const stops = getAnnouncedStops(route.stops);
  const namedMarkers = stops.map((stop, index) => ({
    id: `named_${stop.id}`,
    kind: 'icon',
    lat: stop.lat,
    lon: stop.lon,
    icon: PURPOSE_ICONS[stop.purpose] ?? 'map-marker',
    color: markerColor,
    label: formatStopName(stop, index + 1),
  }));
  return { line, stops, namedMarkers, flight: createFlight(line) };
}

function getOverviewMapProps({ line, stops }) {
  const camera = { bounds: getBounds(line.points) };
  return { camera, markers: createStopMarkers(stops), isInteractive: false };
}

// Apple Maps ignores the duration of a camera animation, so every frame sets the camera directly.
function getFlightMapProps({ line, flight, namedMarkers }, { fraction, pausePlayback }) {
  const carPoint = getPointAt(line, fraction * line.lengthM);
  return {
    camera: { ...getFlightCamera(flight, fraction), durationMs: 0 },
    markers: [...namedMarkers, { ...carPoint, id: 'car', kind: 'icon', icon: 'steering' }],
    onUserPan: pausePlayback,
  };
}

/** One viewing of the 3D preview of `route`: an overview, then the flight with its controls. */
export default function RouteFlight({ route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const scene = useMemo(() => prepareScene(route, colors.brand), [route, colors.brand]);
  const { line, stops, flight } = scene;
  const playback = usePlayback(flight.durationS);
  const [hasStarted, setHasStarted] = useState(false);
  const mapProps = hasStarted ? getFlightMapProps(scene, playback) : getOverviewMapProps(scene);

  function startViewing() {
    setHasStarted(true);
    playback.startPlayback();
  }

  const renderMap = (padding) => (
    <RouteMap
      isSatellite
      accessibilityLabel={t('preview.map')}
      lines={[{ id: 'route', kind: hasStarted ? 'current' : 'route', points: line.points }]}
      padding={padding}
      {...mapProps}
    />
  );

  return (
    <PreviewLayout renderMap={renderMap}>
      {hasStarted ? (
        <PlaybackControls playback={playback} lengthM={line.lengthM}>
          <PreviewStop
            stops={stops}
            progressM={playback.fraction * line.lengthM}
            radiusM={(line.lengthM * STOP_DISPLAY_S) / flight.durationS}
          />
        </PlaybackControls>
      ) : (
        <PreviewIntro route={route} onStart={startViewing} />
      )}
    </PreviewLayout>
  );
}
