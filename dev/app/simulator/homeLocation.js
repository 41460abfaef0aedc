import { decodeLine } from '@cavalcade/core/geometry/line';

const RECORDING_LOOP_DISTANCE_M = 40_000;

/** A point on a road near the middle of the loaded region, or null without a server or a region. */
export async function findHomeLocation(api) {
  try {
    const regions = await api.get('/regions');
    const places = await api.get('/places', { query: { q: 'fuel', ...regions.items[0].center } });
    return { lat: places.items[0].lat, lon: places.items[0].lon };
  } catch {
    return null;
  }
}

/** A line from `start` for the car to drive while it records without a route. */
export async function planRecordingLine(api, { lat, lon }) {
  const request = { start: { lat, lon }, targetDistanceM: RECORDING_LOOP_DISTANCE_M, seed: 1 };
  return decodeLine((await api.post('/directions/loop', request)).geometry);
}
