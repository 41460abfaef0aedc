import fc from 'fast-check';
import { createLine } from '../../src/geometry/line.js';
import { encodePolyline } from '../../src/geometry/polyline.js';
import { findNearestEdge } from '../../src/graph/snapping.js';
import { extractCorridorGraph } from '../../src/pack/corridor.js';
import { openPack, writePack } from '../../src/pack/format.js';
import { createPackRouter } from '../../src/pack/packRouter.js';
import { buildGraphFromAscii } from '../support/asciiGraph.js';

const FUZZ_OPTIONS = { seed: 7, numRuns: 500 };
const INVALID_PACK = expect.objectContaining({ code: 'invalidPack' });

// The route is ABC, and one character is 1 km.
const { graph, points } = buildGraphFromAscii(
  `
  A-B-C
    | |
    D-E
    |
    F
    |
    G
    |
    H-I
  `,
  { ways: { ABC: {}, BDFGH: {}, CED: {}, HI: {} }, gridSizeM: 1000 },
);
const routePoints = [points.A, points.B, points.C];
const route = { title: 'Côte d’Azur 🏁', version: 3, geometry: encodePolyline(routePoints) };
const corridorGraph = extractCorridorGraph(graph, createLine(routePoints));
const tile = { address: { z: 13, x: 2441, y: 2962 }, bytes: Uint8Array.of(1, 2, 3) };
const packBytes = writePack({ route, graph: corridorGraph, tiles: [tile] });

function planRejoin(location, targetPoints) {
  const targetGeometry = encodePolyline(targetPoints);
  const request = { location, headingDeg: null, targetGeometry, targetStartM: 0 };
  return createPackRouter(openPack(packBytes))(request);
}

describe('the corridor', () => {
  test('holds the whole of a road that leaves it', () => {
    expect(findNearestEdge(corridorGraph, points.G, 10)).not.toBeNull();
  });

  test('leaves out a road that never enters it', () => {
    expect(findNearestEdge(corridorGraph, points.I, 10)).toBeNull();
  });
});

describe('an opened pack', () => {
  test('returns its route', () => {
    expect(openPack(packBytes).readRoute()).toEqual(route);
  });

  test('returns its graph', () => {
    const { buffer } = openPack(packBytes).readGraph();

    expect(new Uint8Array(buffer)).toEqual(new Uint8Array(corridorGraph.buffer));
  });

  test('returns a tile by its address', () => {
    expect(openPack(packBytes).readTile(tile.address)).toEqual(tile.bytes);
  });

  test('returns null for a tile that it lacks', () => {
    expect(openPack(packBytes).readTile({ z: 13, x: 0, y: 0 })).toBeNull();
  });

  test('can start at an unaligned offset of a larger buffer', () => {
    const bytes = Buffer.concat([Buffer.of(0), packBytes]).subarray(1);

    expect(openPack(bytes).readGraph().edgeCount).toBe(corridorGraph.edgeCount);
  });
});

describe('rejoining', () => {
  test('finds a path inside the corridor', () => {
    expect(planRejoin(points.F, routePoints).path.distanceM).toBeCloseTo(4000, -1);
  });

  test('reaches a newer version of the route on other roads of the corridor', () => {
    expect(planRejoin(points.F, [points.D, points.E]).path.distanceM).toBeCloseTo(2000, -1);
  });

  test.each([
    ['a car', points.G, routePoints],
    ['a target', points.F, [points.H, points.I]],
  ])('reports %s outside the corridor', (_name, location, targetPoints) => {
    expect(planRejoin(location, targetPoints)).toEqual({ path: null, isOutsideCorridor: true });
  });
});

describe('the parser', () => {
  const byteIndex = fc.nat(packBytes.length - 1);
  const byteIndexes = fc.uniqueArray(byteIndex, { minLength: 1 });

  function flipBits([indexes, mask]) {
    const bytes = packBytes.slice();
    for (const index of indexes) bytes[index] ^= mask;
    return bytes;
  }

  function insertBytes([index, extraBytes]) {
    return Buffer.concat([packBytes.subarray(0, index), extraBytes, packBytes.subarray(index)]);
  }

  test.each([
    ['random bytes', fc.uint8Array({ maxLength: 200, size: 'max' })],
    ['a truncated pack', byteIndex.map((byteCount) => packBytes.subarray(0, byteCount))],
    ['changed bytes', fc.tuple(byteIndexes, fc.integer({ min: 1, max: 255 })).map(flipBits)],
    ['inserted bytes', fc.tuple(byteIndex, fc.uint8Array({ minLength: 1 })).map(insertBytes)],
  ])('refuses %s', (_name, damagedBytes) => {
    const property = fc.property(damagedBytes, (bytes) => {
      expect(() => openPack(bytes)).toThrow(INVALID_PACK);
    });

    fc.assert(property, FUZZ_OPTIONS);
  });

  test('names a format version that it cannot read', () => {
    const bytes = packBytes.slice();
    bytes[4] = 2;

    expect(() => openPack(bytes)).toThrow('format version 2, expected 1');
  });
});
