import { getBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { decodePolyline, encodePolyline } from '@cavalcade/core/geometry/polyline';
import { DAY_PALETTE, NIGHT_PALETTE } from '@cavalcade/core/map/palette';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { configureStore } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { encodeLayer, encodeTile } from '../../../backend/src/tiles/encodeTile';
import RouteCover from '../../src/components/map/RouteCover';
import RouteMap from '../../src/components/map/RouteMap';
import SvgMap from '../../src/components/map/SvgMap';
import { useRouteLines } from '../../src/components/map/useRouteLines';
import { ServicesProvider } from '../../src/context/ServicesContext';
import '../../src/i18n/i18n';
import {
  dragMarker,
  getMapCamera,
  getMapLines,
  getMapMarkers,
  getNativeProps,
  panMap,
  pressMap,
  pressMarker,
} from '../support/mapsMock';

const START = { id: 'start', ...createPoint(0, 0) };
const END = { id: 'end', ...createPoint(0, 10_000) };
const ROUTE = { geometry: encodePolyline([START, createPoint(0, 5000), END]) };
const OVERVIEW = { bounds: getBounds([START, END]) };
const FOLLOW = { center: createPoint(0, 0), zoom: 15, headingDeg: 40, pitchDeg: 30 };
const HIDDEN = { includeHiddenElements: true };

// Parallel roads across the whole tile, so that any view shows one.
const ROAD_ROWS = Array.from({ length: 16 }, (_, row) => [
  [0, row * 256],
  [4096, row * 256],
]);
const TILE = encodeTile([
  encodeLayer('roads', [
    { type: 2, tags: { class: 'primary', name: 'Elm Road' }, geometry: ROAD_ROWS },
  ]),
]);

function TestMap({ route = ROUTE, progressM, ...props }) {
  return <RouteMap lines={useRouteLines(route, { progressM })} camera={OVERVIEW} {...props} />;
}

function createCars(offsetM, label = 'Driver') {
  return Array.from({ length: 40 }, (_, index) => ({
    id: `car${index}`,
    kind: 'driver',
    label,
    ...createPoint(0, index * 100 + offsetM),
  }));
}

function countTrackedMarkers() {
  return getNativeProps('marker').filter((marker) => marker.tracksViewChanges).length;
}

/** Polylines whose props object is new, which means that they rendered again. */
function listRenderedPolylines(earlierPolylines) {
  return getNativeProps('polyline').filter((props) => !earlierPolylines.includes(props));
}

describe('lines', () => {
  test('gives the map the geometry of the route', () => {
    render(<TestMap />);

    expect(getMapLines()).toMatchObject([
      { points: decodePolyline(ROUTE.geometry), color: DAY_PALETTE.route },
    ]);
  });

  test('draws a coverage gap in dotted grey', () => {
    render(<TestMap route={{ ...ROUTE, coverageGaps: [{ startM: 2000, endM: 3000 }] }} />);

    expect(getMapLines()[1]).toMatchObject({ color: DAY_PALETTE.coverageGap, isDashed: true });
  });

  test('dims the driven road', () => {
    render(<TestMap progressM={1500} />);

    const driven = getMapLines().find((line) => line.color === DAY_PALETTE.driven);
    expect(getPathLengthM(driven.points)).toBeCloseTo(1500, 0);
  });

  test('redraws only the road near the driver as progress grows', () => {
    render(<TestMap progressM={5000} />);
    const polylines = getNativeProps('polyline');

    screen.rerender(<TestMap progressM={5030} />);

    const ids = listRenderedPolylines(polylines)
      .map((polyline) => polyline.testID)
      .filter(Boolean);
    expect(ids).toEqual(['driven_4000', 'current_6000']);
  });

  test('renders no polyline when 40 cars move', () => {
    render(<TestMap markers={createCars(0)} />);
    const polylines = getNativeProps('polyline');

    screen.rerender(<TestMap markers={createCars(60)} />);

    expect(listRenderedPolylines(polylines)).toEqual([]);
  });
});

describe('markers', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('gives the map a marker at each stop', () => {
    render(<TestMap markers={createStopMarkers([START, END])} />);

    expect(getMapMarkers()).toMatchObject([START, END]);
  });

  test('does not track view changes of drawn markers that move', () => {
    render(<TestMap markers={createCars(0)} />);
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(<TestMap markers={createCars(60).reverse()} />);

    expect(countTrackedMarkers()).toBe(0);
  });

  test('tracks view changes again when labels change', () => {
    render(<TestMap markers={createCars(0)} />);
    act(() => jest.runOnlyPendingTimers());

    screen.rerender(<TestMap markers={createCars(0, 'Mara')} />);

    expect(countTrackedMarkers()).toBe(40);
  });
});

describe('camera', () => {
  test('centers on the bounds', () => {
    render(<TestMap />);

    expect(getDistanceM(getMapCamera().center, createPoint(0, 5000))).toBeLessThan(5);
  });

  test('follows a new camera', () => {
    render(<TestMap />);

    screen.rerender(<TestMap camera={FOLLOW} />);

    expect(getMapCamera()).toEqual(FOLLOW);
  });

  test('zooms out when a sheet covers more of the map', () => {
    render(<TestMap />);
    const { zoom } = getMapCamera();

    screen.rerender(<TestMap padding={{ bottom: 600 }} />);

    expect(getMapCamera().zoom).toBeLessThan(zoom);
  });

  test('leaves a panned map alone when the sheet moves', () => {
    render(<TestMap />);
    const camera = getMapCamera();
    panMap();

    screen.rerender(<TestMap camera={{ ...OVERVIEW }} padding={{ bottom: 600 }} />);

    expect(getMapCamera()).toEqual(camera);
  });
});

describe('gestures', () => {
  test('reports a tap away from the line as a map press', () => {
    const onPress = jest.fn();
    render(<TestMap onPress={onPress} onLinePress={jest.fn()} />);

    pressMap(createPoint(2000, 3000));

    expect(onPress).toHaveBeenCalledWith(createPoint(2000, 3000));
  });

  test('snaps a tap beside the line onto it', () => {
    const onLinePress = jest.fn();
    render(<TestMap onLinePress={onLinePress} />);

    pressMap(createPoint(60, 3000));

    expect(getDistanceM(onLinePress.mock.calls[0][1], createPoint(0, 3000))).toBeLessThan(1);
  });

  test('reports a pressed marker', () => {
    const onMarkerPress = jest.fn();
    render(<TestMap markers={createStopMarkers([START, END])} onMarkerPress={onMarkerPress} />);

    pressMarker('end');

    expect(onMarkerPress).toHaveBeenCalledWith('end');
  });

  test('reports where a pin was dropped', () => {
    const onMarkerDragEnd = jest.fn();
    render(
      <TestMap
        markers={createStopMarkers([START, END], { isDraggable: true })}
        onMarkerDragEnd={onMarkerDragEnd}
      />,
    );

    dragMarker('end', createPoint(500, 500));

    expect(onMarkerDragEnd).toHaveBeenCalledWith('end', createPoint(500, 500));
  });

  test('reports the viewport after a pan', () => {
    const onViewportChange = jest.fn();
    render(<TestMap onViewportChange={onViewportChange} />);

    panMap(createPoint(900, 0));

    expect(onViewportChange.mock.calls).toMatchObject([
      [{ center: createPoint(900, 0), isUserGesture: true }],
    ]);
  });
});

describe('SvgMap', () => {
  const loadTile = async () => TILE;
  const lines = [{ id: 'route', points: [START, END] }];

  test('draws the roads of its tiles in the night palette', async () => {
    render(<SvgMap camera={FOLLOW} loadTile={loadTile} isNight />);

    await screen.findByTestId('map-layer-primary');

    expect(screen.UNSAFE_getByProps({ testID: 'map-layer-primary' }).props.stroke).toBe(
      NIGHT_PALETTE.majorRoad,
    );
  });

  test('names the roads of its tiles', async () => {
    render(<SvgMap camera={FOLLOW} loadTile={loadTile} />);

    expect(await screen.findByTestId('map-label-Elm Road')).toBeOnTheScreen();
  });

  test('loads no tile again for the next fix', async () => {
    const loadTileSpy = jest.fn(loadTile);
    render(<SvgMap camera={FOLLOW} loadTile={loadTileSpy} />);
    await screen.findByTestId('map-layer-primary');
    loadTileSpy.mockClear();

    await screen.rerenderAsync(
      <SvgMap
        camera={{ ...FOLLOW, center: createPoint(0, 20), headingDeg: 90 }}
        loadTile={loadTileSpy}
      />,
    );

    expect(loadTileSpy).not.toHaveBeenCalled();
  });

  test('draws the route over a corrupt tile', async () => {
    render(<SvgMap camera={FOLLOW} lines={lines} loadTile={async () => TILE.subarray(0, 12)} />);

    await act(async () => {});

    expect(screen.getByTestId('map-line-route')).toBeOnTheScreen();
  });
});

describe('RouteCover', () => {
  async function renderCover(get) {
    const services = {
      api: { get },
      store: configureStore({ reducer: () => ({ connection: { isOnline: true } }) }),
      queryClient: new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } }),
    };
    render(
      <ServicesProvider services={services}>
        <RouteCover geometry={ROUTE.geometry} />
      </ServicesProvider>,
    );
    await act(async () =>
      fireEvent(screen.getByTestId('route-cover'), 'layout', {
        nativeEvent: { layout: { width: 350, height: 176 } },
      }),
    );
  }

  test('draws the roads around the route', async () => {
    await renderCover(async () => TILE);

    expect(await screen.findByTestId('map-layer-primary', HIDDEN)).toBeOnTheScreen();
  });

  test('draws the line alone without signal', async () => {
    await renderCover(() => Promise.reject(new TypeError('Network request failed')));

    const layerIds = screen.getAllByTestId(/^map-layer/, HIDDEN).map((path) => path.props.testID);
    expect(layerIds).toEqual(['map-layer-routeCasing', 'map-layer-route']);
  });
});
