import { EQUATOR_LENGTH_M, projectPoint } from '@cavalcade/core/map/mercator';

/** `point` as a PostgreSQL point literal in Web Mercator meters. */
export function formatPoint(point) {
  const { x, y } = projectPoint(point);
  return `(${Math.round(x * EQUATOR_LENGTH_M)},${Math.round(y * EQUATOR_LENGTH_M)})`;
}
