import { getBounds } from '../../src/geometry/bounds.js';
import { listCorridorTiles, listTilesInBounds } from '../../src/map/tileGrid.js';
import { createPoint, ORIGIN } from '../support/drafts.js';

function getTileAt(point) {
  return listTilesInBounds(getBounds([point]), 13)[0];
}

test('numbers tiles as other web maps do', () => {
  expect(getTileAt({ lat: 51.5074, lon: -0.1278 })).toEqual({ z: 13, x: 4093, y: 2724 });
});

test('includes the tile at the edge of a corridor', () => {
  const addresses = listCorridorTiles([ORIGIN, createPoint(40_000, 40_000)], 5000);

  expect(addresses).toContainEqual(getTileAt(createPoint(23_500, 16_500)));
});

test('leaves out tiles far from a diagonal corridor', () => {
  const addresses = listCorridorTiles([ORIGIN, createPoint(40_000, 40_000)], 5000);

  expect(addresses).not.toContainEqual(getTileAt(createPoint(40_000, 0)));
});
