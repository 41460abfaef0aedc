import { findTappedLine } from '@cavalcade/core/map/hitTest';

/** Sends a tap at `point` to `onLinePress` if it touches one of `lines`, and otherwise to `onPress`. */
export function dispatchMapPress({ point, zoom, lines, onPress, onLinePress }) {
  const hit = onLinePress && findTappedLine(lines, point, zoom);
  if (hit) onLinePress(hit.id, hit.point);
  else onPress?.(point);
}
