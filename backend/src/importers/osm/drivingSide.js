import { driveSide } from '@rapideditor/country-coder';

// The country lookup is too slow to repeat for every edge, so cells of about 2 km share one.
const CELLS_PER_DEGREE = 50;

/** Returns `isLeftHandTraffic(point)`. */
export function createDrivingSideIndex() {
  const sidesByCell = new Map();
  return function isLeftHandTraffic({ lat, lon }) {
    const key = `${Math.round(lat * CELLS_PER_DEGREE)},${Math.round(lon * CELLS_PER_DEGREE)}`;
    if (!sidesByCell.has(key)) sidesByCell.set(key, driveSide([lon, lat]));
    return sidesByCell.get(key) === 'left';
  };
}
