import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { NIGHT_PALETTE } from '@cavalcade/core/map/palette';
import { createPoint } from '@cavalcade/core/test/support/drafts';
import { configureStore } from '@reduxjs/toolkit';
import { QueryClient } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { encodeLayer, encodeTile } from '../../../backend/src/tiles/encodeTile';
import RouteCover from '../../src/components/map/RouteCover';
import SvgMap from '../../src/components/map/SvgMap';
import { ServicesProvider } from '../../src/context/ServicesContext';
import '../../src/i18n/i18n';

const POINTS = [createPoint(0, 0), createPoint(0, 10_000)];
const FOLLOW = { center: POINTS[0], zoom: 15, headingDeg: 40 };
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

describe('SvgMap', () => {
  const loadTile = async () => TILE;
  const lines = [{ id: 'route', points: POINTS }];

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
        <RouteCover geometry={encodePolyline(POINTS)} />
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
