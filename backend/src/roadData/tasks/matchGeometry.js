import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { matchLineToRoads } from '@cavalcade/core/routing/matching/matchLine';

export default function matchGeometry(graph, { geometry, ...options }) {
  return matchLineToRoads(graph, { ...options, points: decodePolyline(geometry) });
}
