import { expandBounds, isPointInBounds } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { interpolatePoint } from '@cavalcade/core/geometry/line';
import { closeRing } from '../areas/polygons.js';

const SEA_MARGINS_M = [150_000, 75_000, 25_000, 10_000, 2000];
const MAX_ISLAND_GAP_M = 200;
const SIDE_COUNT = 4;
const BISECTION_COUNT = 20;

function isIsland(points) {
  return getDistanceM(points[0], points.at(-1)) <= MAX_ISLAND_GAP_M;
}

/** Corners counterclockwise from the southwest. Corner `index` is at frame position `index`. */
function listCorners({ south, west, north, east }) {
  return [
    { lat: south, lon: west },
    { lat: south, lon: east },
    { lat: north, lon: east },
    { lat: north, lon: west },
  ];
}

/** The nearest `point` on `frame`, and its counterclockwise `position` from 0 to 4. */
function projectOntoFrame({ lat, lon }, { south, west, north, east }) {
  const eastFraction = (lon - west) / (east - west);
  const northFraction = (lat - south) / (north - south);
  const projections = [
    { point: { lat: south, lon }, position: eastFraction, gap: northFraction },
    { point: { lat, lon: east }, position: 1 + northFraction, gap: 1 - eastFraction },
    { point: { lat: north, lon }, position: 3 - eastFraction, gap: 1 - northFraction },
    { point: { lat, lon: west }, position: 4 - northFraction, gap: eastFraction },
  ];
  return projections.sort((left, right) => left.gap - right.gap)[0];
}

function getFrameDistance(fromPosition, toPosition) {
  return (toPosition - fromPosition + SIDE_COUNT) % SIDE_COUNT;
}

function listCornersBetween(fromPosition, toPosition, frame) {
  const endPosition = fromPosition + getFrameDistance(fromPosition, toPosition);
  const corners = [];
  for (let position = Math.ceil(fromPosition); position < endPosition; position++) {
    corners.push(listCorners(frame)[position % SIDE_COUNT]);
  }
  return corners;
}

function findNextShore(shore, shores) {
  const distances = shores.map(({ start }) => getFrameDistance(shore.end.position, start.position));
  return shores[distances.indexOf(Math.min(...distances))];
}

/** Land lies left of a coastline, so following the frame counterclockwise from its end encloses it. */
function closeMainland(openCoastlines, frame) {
  const shores = openCoastlines.map((points) => ({
    points,
    start: projectOntoFrame(points[0], frame),
    end: projectOntoFrame(points.at(-1), frame),
  }));
  const unusedShores = new Set(shores);
  const rings = [];
  for (const firstShore of unusedShores) {
    const sections = [];
    let shore = firstShore;
    while (unusedShores.delete(shore)) {
      const nextShore = findNextShore(shore, shores);
      const corners = listCornersBetween(shore.end.position, nextShore.start.position, frame);
      sections.push([shore.start.point], shore.points, [shore.end.point], corners);
      shore = nextShore;
    }
    rings.push(closeRing(sections.flat()));
  }
  return rings;
}

function findFrameCrossing(insidePoint, outsidePoint, frame) {
  let [inside, outside] = [insidePoint, outsidePoint];
  for (let step = 0; step < BISECTION_COUNT; step++) {
    const middle = interpolatePoint(inside, outside, 0.5);
    if (isPointInBounds(middle, frame)) inside = middle;
    else outside = middle;
  }
  return inside;
}

/** The runs of `points` that lie inside `frame`, cut where they cross it. */
function clipCoastline(points, frame) {
  const runs = isPointInBounds(points[0], frame) ? [[points[0]]] : [];
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const wasInside = isPointInBounds(from, frame);
    const isInside = isPointInBounds(to, frame);
    if (isInside && !wasInside) runs.push([findFrameCrossing(to, from, frame)]);
    if (isInside) runs.at(-1).push(to);
    if (wasInside && !isInside) runs.at(-1).push(findFrameCrossing(from, to, frame));
  }
  return runs;
}

/** The widest frame around `bounds` in which no coastline breaks off, so that the sea is known. */
function chooseFrame(openCoastlines, bounds) {
  const ends = openCoastlines.flatMap((points) => [points[0], points.at(-1)]);
  const frames = SEA_MARGINS_M.map((marginM) => expandBounds(bounds, marginM));
  return frames.find((frame) => !ends.some((end) => isPointInBounds(end, frame))) ?? bounds;
}

/** `seaRings` around the region in `bounds`, and the `landRings` that `coastlines` enclose on top. */
export function buildCoast(coastlines, bounds) {
  const openCoastlines = coastlines.filter((points) => !isIsland(points));
  const frame = chooseFrame(openCoastlines, bounds);
  const shorelines = openCoastlines.flatMap((points) => clipCoastline(points, frame));
  const islands = coastlines.filter(
    (points) => isIsland(points) && points.some((point) => isPointInBounds(point, frame)),
  );
  const landRings = [...islands.map(closeRing), ...closeMainland(shorelines, frame)];
  return { seaRings: landRings.length > 0 ? [closeRing(listCorners(frame))] : [], landRings };
}
