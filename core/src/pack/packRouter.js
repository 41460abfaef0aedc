import { decodeLine } from '../geometry/line.js';
import { decodePolyline } from '../geometry/polyline.js';
import { findRejoinPath } from '../routing/rejoin.js';
import { isInCorridor } from './corridor.js';

/**
 * Loads the roads of the opened `pack`. Returns `planRejoin(request)`, which answers a rejoin
 * request for any version of the route with `{ path, isOutsideCorridor }`.
 */
export function createPackRouter(pack) {
  const graph = pack.readGraph();
  const line = decodeLine(pack.readRoute().geometry);

  function isCovered({ location, targetGeometry }) {
    if (!isInCorridor(line, location)) return false;
    const targetPoints = decodePolyline(targetGeometry);
    return isInCorridor(line, targetPoints[0]) || isInCorridor(line, targetPoints.at(-1));
  }

  return function planRejoin(request) {
    // Beyond the corridor the router would snap to the nearest road of the pack, a wrong one.
    if (!isCovered(request)) return { path: null, isOutsideCorridor: true };
    return { path: findRejoinPath(graph, request), isOutsideCorridor: false };
  };
}
