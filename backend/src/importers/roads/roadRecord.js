import { getBounds } from '@cavalcade/core/geometry/bounds';
import { getCoordinateDistanceM, getPathLengthM } from '@cavalcade/core/geometry/distance';
import { encodePolyline } from '@cavalcade/core/geometry/polyline';
import { simplifyPoints } from '@cavalcade/core/geometry/simplify';
import { sumValues } from '@cavalcade/core/sums';
import { buildTerms } from '../../places/terms.js';

const OVERVIEW_TOLERANCE_PER_DIAGONAL = 1 / 1500;
const OUTLINE_TOLERANCE_PER_DIAGONAL = 1 / 50;

/**
 * The stored form of a road whose `parts` are arrays of points in driving order. `aliases` are
 * further names that find it; the other `fields` are stored as they are.
 */
export function createRoadRecord({ parts, aliases = [], towns = [], ...fields }) {
  const points = parts.flat();
  const bounds = getBounds(points);
  const diagonalM = getCoordinateDistanceM(bounds.south, bounds.west, bounds.north, bounds.east);
  const lengthsM = parts.map(getPathLengthM);
  const names = [fields.name, ...aliases, ...towns, ...fields.regions];
  return {
    ...fields,
    towns,
    bounds,
    parts: parts.map(encodePolyline),
    overviewParts: parts.map((part) =>
      encodePolyline(simplifyPoints(part, diagonalM * OVERVIEW_TOLERANCE_PER_DIAGONAL)),
    ),
    longestPartIndex: lengthsM.indexOf(Math.max(...lengthsM)),
    lengthM: Math.round(sumValues(lengthsM)),
    outline: simplifyPoints(points, diagonalM * OUTLINE_TOLERANCE_PER_DIAGONAL),
    terms: buildTerms({ names }),
  };
}
