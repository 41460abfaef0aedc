import { getBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { decodePolyline, encodePolyline } from '@cavalcade/core/geometry/polyline';
import { DAY_PALETTE } from '@cavalcade/core/map/palette';
import { createStopMarkers } from '@cavalcade/core/map/stopMarkers';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { render, screen } from '@testing-library/react-native';
import RouteMap from '../../src/components/map/RouteMap';
import { useRouteLines } from '../../src/components/map/useRouteLines';
import '../../src/i18n/i18n';
import {
  dragMarker,
  getMapCamera,
  getMapLines,
  getMapMarkers,
  getNativeProps,
  listRenderedPolylines,
  panMap,
  pressMap,
  pressMarker,
} from '../support/mapsMock';

const START = { id: 'start', ...createPoint(0, 0) };
const END = { id: 'end', ...createPoint(0, 10_000) };
const ROUTE = { geometry: encodePolyline([START, createPoint(0, 5000), END]) };
const OVERVIEW = { bounds: getBounds([START, END]) };
const FOLLOW = { center: createPoint(0, 0), zoom: 15, headingDeg: 40, pitchDeg: 30 };

function TestMap({ route = ROUTE, progressM, ...props }) {
  const currentLeg = progressM ? { startM: 0, endM: 10_000 } : null;
  const lines = useRouteLines(route, { currentLeg, progressM });
  return <RouteMap lines={lines} camera={OVERVIEW} {...props} />;
}

function createCars(offsetM, label = 'Driver') {
  return Array.from({ length: 40 }, (_, index) => ({
    id: `car${index}`,
    kind: 'driver',
    label,
    ...createPoint(0, index * 100 + offsetM),
  }));
}

function countRedraws() {
  return getNativeProps('marker').flatMap(({ redraw }) => redraw.mock.calls).length;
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

    const driven = getMapLines().filter((line) => line.color === DAY_PALETTE.driven);
    expect(getPathLengthM(driven.flatMap((line) => line.points))).toBeCloseTo(1500, 0);
  });

  test('redraws only the last kilometer of the driven overlay as progress grows', () => {
    render(<TestMap progressM={5500} />);
    const polylines = getNativeProps('polyline');

    screen.rerender(<TestMap progressM={5530} />);

    const ids = listRenderedPolylines(polylines)
      .map((polyline) => polyline.testID)
      .filter(Boolean);
    expect(ids).toEqual(['drivenOverlay_5000']);
  });

  test('renders no polyline when 40 cars move', () => {
    render(<TestMap markers={createCars(0)} />);
    const polylines = getNativeProps('polyline');

    screen.rerender(<TestMap markers={createCars(60)} />);

    expect(listRenderedPolylines(polylines)).toEqual([]);
  });
});

describe('markers', () => {
  test('gives the map a marker at each stop', () => {
    render(<TestMap markers={createStopMarkers([START, END])} />);

    expect(getMapMarkers()).toMatchObject([START, END]);
  });

  test('does not redraw markers that only move', () => {
    render(<TestMap markers={createCars(0)} />);
    const initialCount = countRedraws();

    screen.rerender(<TestMap markers={createCars(60).reverse()} />);

    expect(countRedraws()).toBe(initialCount);
  });

  test('redraws markers whose labels change', () => {
    render(<TestMap markers={createCars(0)} />);
    const initialCount = countRedraws();

    screen.rerender(<TestMap markers={createCars(0, 'Mara')} />);

    expect(countRedraws()).toBe(initialCount + 40);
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

  test.each([
    [1, 0],
    [2, 1],
  ])('reports a touch with %i fingers as %i user gestures', (fingerCount, expected) => {
    const onUserPan = jest.fn();
    render(<TestMap onUserPan={onUserPan} />);

    getNativeProps('map')[0].onTouchStart({ nativeEvent: { touches: Array(fingerCount) } });

    expect(onUserPan).toHaveBeenCalledTimes(expected);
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
