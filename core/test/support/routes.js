import { getDistanceM } from '../../src/geometry/distance.js';
import { assembleDraft } from '../../src/route/assembleDraft.js';
import { createLeg, createPoint, SPEED_MPS } from './drafts.js';

/** The points of `vertices`, each `[eastM, northM]`. */
export function createPoints(vertices) {
  return vertices.map(([eastM, northM]) => createPoint(eastM, northM));
}

function createManeuver(turn, pointIndex) {
  const fields = typeof turn === 'string' ? { modifier: turn } : turn;
  return { type: 'turn', modifier: 'straight', pointIndex, ...fields };
}

function createAnnotatedLeg(nodes) {
  const maneuvers = nodes
    .slice(0, -1)
    .flatMap(({ turn }, index) => (turn ? [createManeuver(turn, index)] : []));
  const spans = nodes.slice(0, -1).map(({ point, span }, index) => ({
    endIndex: index + 1,
    durationS: getDistanceM(point, nodes[index + 1].point) / SPEED_MPS,
    ...span,
  }));
  const points = nodes.map((node) => node.point);
  return createLeg(points, { maneuvers, spans });
}

/**
 * A route through `vertices`, each `[eastM, northM, { stop, turn, span }]`. `stop` is a name or a
 * stop's fields, `turn` a modifier or a maneuver's fields, and `span` describes the next segment.
 */
export function createRoute(vertices, overrides = {}) {
  const nodes = vertices.map(([eastM, northM, fields]) => ({
    point: createPoint(eastM, northM),
    ...fields,
  }));
  nodes[0].stop ??= 'Start';
  nodes.at(-1).stop ??= 'Finish';
  const stopIndexes = nodes.flatMap((node, index) => (node.stop ? [index] : []));
  const stops = stopIndexes.map((index) => {
    const { point, stop } = nodes[index];
    return { ...point, ...(typeof stop === 'string' ? { name: stop } : stop) };
  });
  const legs = stopIndexes
    .slice(1)
    .map((endIndex, index) => createAnnotatedLeg(nodes.slice(stopIndexes[index], endIndex + 1)));
  return { ...assembleDraft({ mode: 'balanced', stops, legs }), version: 1, ...overrides };
}

/** A route that runs `lengthM` due north. */
export function createStraightRoute({ lengthM, ...overrides }) {
  return createRoute(
    [
      [0, 0],
      [0, lengthM],
    ],
    overrides,
  );
}

/** The fields of the stop `name` whose marker lies at `eastM`, `northM`. */
export function createMarkedStop(name, eastM, northM) {
  const { lat, lon } = createPoint(eastM, northM);
  return { name, markerLat: lat, markerLon: lon };
}
