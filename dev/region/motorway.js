import { MOTORWAY, TOWNS } from './plan.js';
import { sampleNoise } from './terrain.js';
import { findNearestPosition, getSeparationM, interpolatePosition } from './vectors.js';

const STEP_M = 100;
const MEDIAN_HALF_WIDTH_M = 18;
const RAMP_STEP_COUNT = 5;
const RAMP_TERMINAL_OFFSET_M = 130;
const RAMP_POINT_COUNT = 8;
const MIN_INTERCHANGE_SPACING_M = 2500;
const MOTORWAY_TAGS = { highway: 'motorway', ref: MOTORWAY.ref, oneway: 'yes', maxspeed: '65 mph' };
const RAMP_TAGS = { highway: 'motorway_link', oneway: 'yes' };

function getCenterLineY(x) {
  const { from, to } = MOTORWAY;
  return (
    interpolatePosition(from, to, (x - from.x) / (to.x - from.x)).y +
    2200 * sampleNoise(x / 9000, 3.5)
  );
}

function findCrossing({ positions }) {
  const offsetsM = positions.map(({ x, y }) => y - getCenterLineY(x));
  const isCrossing =
    Math.min(...offsetsM) < -RAMP_TERMINAL_OFFSET_M &&
    Math.max(...offsetsM) > RAMP_TERMINAL_OFFSET_M;
  if (!isCrossing) return null;
  const startsNorth = offsetsM[0] > 0;
  const index = offsetsM.findIndex((offsetM) => (startsNorth ? offsetM <= 0 : offsetM > 0));
  return { position: positions[index], positions };
}

/** The crossings of `roads` that become interchanges, west to east. Earlier roads take precedence. */
function chooseInterchanges(roads) {
  const interchanges = [];
  for (const crossing of roads.map(findCrossing).filter(Boolean)) {
    const isTooClose = interchanges.some(
      ({ position }) => getSeparationM(position, crossing.position) < MIN_INTERCHANGE_SPACING_M,
    );
    if (!isTooClose) interchanges.push(crossing);
  }
  return interchanges.sort((left, right) => left.position.x - right.position.x);
}

/** A quadratic curve that leaves `gore` along the carriageway, toward `control`, and ends at `terminal`. */
function traceRamp(gore, control, terminal) {
  const curve = Array.from({ length: RAMP_POINT_COUNT - 1 }, (_, index) => {
    const fraction = (index + 1) / RAMP_POINT_COUNT;
    return interpolatePosition(
      interpolatePosition(gore, control, fraction),
      interpolatePosition(control, terminal, fraction),
      fraction,
    );
  });
  return [gore, ...curve, terminal];
}

function buildRamps(carriageway, side, { position, positions }) {
  const index = carriageway.indexOf(findNearestPosition(carriageway, position));
  const isBesideMotorway = ({ x, y }) => (y - getCenterLineY(x)) * side > RAMP_TERMINAL_OFFSET_M;
  const terminal = findNearestPosition(positions.filter(isBesideMotorway), position);
  return {
    offRamp: traceRamp(
      carriageway[index - RAMP_STEP_COUNT],
      carriageway[index - RAMP_STEP_COUNT + 1],
      terminal,
    ),
    onRamp: traceRamp(
      carriageway[index + RAMP_STEP_COUNT],
      carriageway[index + RAMP_STEP_COUNT - 1],
      terminal,
    ).reverse(),
  };
}

/** `side` is -1 for the southern, eastbound carriageway and 1 for the northern, westbound one. */
function writeCarriageway(writer, interchanges, side) {
  const startX = interchanges[0].position.x - 2 * RAMP_STEP_COUNT * STEP_M;
  const stepCount =
    Math.ceil((interchanges.at(-1).position.x - startX) / STEP_M) + 2 * RAMP_STEP_COUNT;
  const carriageway = Array.from({ length: stepCount }, (_, step) => {
    const x = startX + step * STEP_M;
    return { x, y: getCenterLineY(x) + side * MEDIAN_HALF_WIDTH_M };
  });
  if (side > 0) carriageway.reverse();
  const exits = interchanges.map((interchange, index) => ({
    ...interchange,
    ...buildRamps(carriageway, side, interchange),
    ref: String(index + 1),
  }));
  if (side > 0) exits.reverse();

  for (const { offRamp, position, ref } of exits.slice(1)) {
    writer.addNode(offRamp[0], { highway: 'motorway_junction', ref });
    writer.addWay(offRamp, {
      ...RAMP_TAGS,
      destination: findNearestPosition(TOWNS, position).name,
    });
  }
  for (const { onRamp } of exits.slice(0, -1)) {
    writer.addWay(onRamp, { ...RAMP_TAGS, 'destination:ref': MOTORWAY.ref });
  }
  const firstIndex = carriageway.indexOf(exits[0].onRamp.at(-1));
  const lastIndex = carriageway.indexOf(exits.at(-1).offRamp[0]);
  writer.addWay(carriageway.slice(firstIndex, lastIndex + 1), MOTORWAY_TAGS);
}

/** Writes a divided motorway with a diamond interchange where each of `highways` crosses it. */
export function writeMotorway({ writer }, highways) {
  const interchanges = chooseInterchanges(highways);
  writeCarriageway(writer, interchanges, -1);
  writeCarriageway(writer, interchanges, 1);
}
