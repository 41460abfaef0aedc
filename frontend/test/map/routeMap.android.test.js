import { createPoint } from '@cavalcade/core/test/support/drafts';
import { render, screen, waitFor } from '@testing-library/react-native';
import Constants from 'expo-constants';
import RouteMap from '../../src/components/map/RouteMap';
import '../../src/i18n/i18n';
import { getMapMarkers, getNativeProps } from '../support/mapsMock';

const PUCK = { id: 'puck', kind: 'puck', headingDeg: 70, ...createPoint(0, 0) };

describe('without a Google Maps key', () => {
  beforeEach(() => {
    jest.replaceProperty(Constants.expoConfig.extra, 'hasAndroidMapKey', false);
  });
  afterEach(() => jest.restoreAllMocks());

  test('says why there is no map', () => {
    render(<RouteMap />);

    expect(screen.getByText(/built without a Google Maps key/)).toBeOnTheScreen();
  });

  test('does not start the native map', () => {
    render(<RouteMap />);

    expect(screen.queryByTestId('native-map')).toBeNull();
  });
});

test('rotates the puck natively', () => {
  render(<RouteMap markers={[PUCK]} />);

  expect(getNativeProps('marker')).toMatchObject([{ flat: true, rotation: 70 }]);
});

test('moves the puck to each new position', async () => {
  render(<RouteMap markers={[PUCK]} />);

  screen.rerender(<RouteMap markers={[{ ...PUCK, ...createPoint(0, 25) }]} />);

  await waitFor(() => expect(getMapMarkers()).toMatchObject([createPoint(0, 25)]));
});
