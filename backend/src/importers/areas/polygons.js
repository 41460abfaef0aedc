import { getBounds, isPointInBounds } from '@cavalcade/core/geometry/bounds';
import {
  getDistanceM,
  getMetersPerLonDegree,
  getPathLengthM,
  METERS_PER_DEGREE,
} from '@cavalcade/core/geometry/distance';
import { isClosed, joinWays } from './chains.js';

// The border of an extract cuts rings. One that lacks more than this share is not drawn.
const MAX_GAP_FRACTION = 0.2;
const MIN_RING_POINT_COUNT = 4;

function getRingAreaM2(ring) {
  let doubleArea = 0;
  for (let index = 1; index < ring.length; index++) {
    const [from, to] = [ring[index - 1], ring[index]];
    doubleArea += (to.lon - from.lon) * (to.lat + from.lat - 2 * ring[0].lat);
  }
  return Math.abs(doubleArea / 2) * METERS_PER_DEGREE * getMetersPerLonDegree(ring[0].lat);
}

/** Longitude at which the segment from `from` to `to` crosses the latitude `lat`. */
export function getCrossingLon(from, to, lat) {
  return from.lon + ((lat - from.lat) / (to.lat - from.lat)) * (to.lon - from.lon);
}

export function isPointInRing({ lat, lon }, ring) {
  let isInside = false;
  for (let index = 1; index < ring.length; index++) {
    const from = ring[index - 1];
    const to = ring[index];
    const isCrossing = from.lat > lat !== to.lat > lat;
    if (isCrossing && lon < getCrossingLon(from, to, lat)) isInside = !isInside;
  }
  return isInside;
}

/** Whether the ends of `points` are near enough to be joined into a ring. */
function isNearlyClosed(points) {
  if (isClosed(points)) return true;
  return getDistanceM(points[0], points.at(-1)) <= getPathLengthM(points) * MAX_GAP_FRACTION;
}

export function closeRing(points) {
  return isClosed(points) ? points : [...points, points[0]];
}

function buildRings(extract, ways) {
  return joinWays(extract, ways)
    .filter((points) => points.length >= MIN_RING_POINT_COUNT && isNearlyClosed(points))
    .map(closeRing);
}

/** Assembles `outerWays` and `innerWays` into `{ tags, rings: [outer, ...holes], areaM2, bounds }`. */
export function buildPolygons(extract, { tags, outerWays, innerWays = [] }) {
  const polygons = buildRings(extract, outerWays)
    .map((ring) => ({ tags, rings: [ring], areaM2: getRingAreaM2(ring), bounds: getBounds(ring) }))
    .sort((left, right) => left.areaM2 - right.areaM2);
  for (const hole of buildRings(extract, innerWays)) {
    const point = hole[Math.floor(hole.length / 2)];
    const smallestContainer = polygons.find(
      ({ bounds, rings }) => isPointInBounds(point, bounds) && isPointInRing(point, rings[0]),
    );
    smallestContainer?.rings.push(hole);
  }
  return polygons;
}

/** `{ tags, outerWays, innerWays }` for each area relation of `extract` that passes `isSelected(tags)`. */
export function listAreaRelations(extract, isSelected) {
  const relations = extract.relations.filter(
    ({ tags }) => ['multipolygon', 'boundary'].includes(tags.type) && isSelected(tags),
  );
  const memberIds = new Set(relations.flatMap(({ members }) => members.map(({ ref }) => ref)));
  const waysById = new Map(
    extract.ways.filter((way) => memberIds.has(way.id)).map((way) => [way.id, way]),
  );
  return relations.map(({ tags, members }) => {
    const wayMembers = members.filter(({ type, ref }) => type === 'way' && waysById.has(ref));
    const getWay = ({ ref }) => waysById.get(ref);
    return {
      tags,
      outerWays: wayMembers.filter(({ role }) => role !== 'inner').map(getWay),
      innerWays: wayMembers.filter(({ role }) => role === 'inner').map(getWay),
    };
  });
}
