import { projectPoint } from '@cavalcade/core/map/mercator';
import Flatbush from 'flatbush';

/** Indexes `items` (each with `lat` and `lon`) and returns `findNearest(point, count)`. */
export function createPointIndex(items) {
  if (items.length === 0) return () => [];
  const index = new Flatbush(items.length);
  for (const { x, y } of items.map(projectPoint)) index.add(x, y);
  index.finish();
  return function findNearest(point, count) {
    const { x, y } = projectPoint(point);
    return index.neighbors(x, y, count).map((itemIndex) => items[itemIndex]);
  };
}
