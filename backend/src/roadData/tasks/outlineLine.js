import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { buildOutline } from '../../importers/outline/buildOutline.js';

export default function outlineLine(_graph, { geometry, ...source }) {
  return buildOutline({ ...source, points: decodePolyline(geometry) });
}
