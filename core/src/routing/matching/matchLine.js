import { InputError } from '../../errors.js';
import { createLine } from '../../geometry/line.js';
import { selectEvenly } from '../../geometry/sampling.js';
import { assembleDraft } from '../../route/assembleDraft.js';
import { locateStopsOnLine } from '../../route/lineDraft.js';
import { createCandidateFinder } from './candidates.js';
import { getDistinctPoints } from './distinctPoints.js';
import { buildFixedLegs } from './fixedLegs.js';
import { createMatchingCostModel } from './matchingCosts.js';
import { matchSamples } from './matchSamples.js';
import { buildPieces } from './pieces.js';
import { selectSamples } from './samples.js';

// `offsetWeight` is the cost of a meter between a sample and its road. Cutting a corner saves at
// most twice the offset that it causes, so with a greater weight the match keeps to the line.
const EXACT_LINE = { radiusM: 50, spacingM: 2, offsetWeight: 10 };
const PLANNED_LINE = { ...EXACT_LINE, radiusM: 15 };
const RECORDED_LINE = { radiusM: 50, spacingM: 30, offsetWeight: 3 };
const COARSE_LINE = { radiusM: 150, spacingM: 150, offsetWeight: 3 };

const PROBE_COUNT = 30;
const EXACT_TOLERANCE_M = 1;
const MIN_EXACT_FRACTION = 0.9;

/** Whether `line` was planned on the roads of `graph`, so that its smallest bends are not noise. */
function isExactLine(graph, line) {
  const findCandidates = createCandidateFinder(graph, EXACT_TOLERANCE_M);
  const probes = selectEvenly(line.points, PROBE_COUNT);
  const exactProbes = probes.filter((point) => findCandidates(point).length > 0);
  return exactProbes.length >= probes.length * MIN_EXACT_FRACTION;
}

function createMatcher(graph, profile) {
  return {
    ...profile,
    graph,
    costModel: createMatchingCostModel(graph),
    findCandidates: createCandidateFinder(graph, profile.radiusM),
  };
}

/** The pieces (see `buildPieces`) under `points`, which are part of a leg of a route on `graph`. */
export function matchPlannedLine(graph, points) {
  const line = createLine(points);
  const matcher = createMatcher(graph, PLANNED_LINE);
  const samples = selectSamples(line, [0, line.lengthM], matcher.spacingM);
  return buildPieces(matcher, matchSamples(matcher, samples));
}

/**
 * Builds a draft of fixed legs on the roads of `graph` that lie under `points`. A stretch with no
 * legal road under it stays as drawn, in `isUnmatched` spans; so does all of it if `graph` is null.
 * `stops` are in driving order, and the first and last stand for the ends of the line.
 * `isCoarse` is for generalized lines, which can lie tens of meters from their road.
 */
export function matchLineToRoads(graph, { points, stops, isCoarse = false }) {
  const line = createLine(getDistinctPoints(points));
  if (line.points.length < 2) {
    throw new InputError('lineTooShort', 'points must hold at least 2 distinct points');
  }
  const lineStops = stops ?? [line.points[0], line.points.at(-1)];
  const fineProfile = isExactLine(graph, line) ? EXACT_LINE : RECORDED_LINE;
  const matcher = createMatcher(graph, isCoarse ? COARSE_LINE : fineProfile);

  const samples = selectSamples(line, locateStopsOnLine(line, lineStops), matcher.spacingM);
  const legs = buildFixedLegs(graph, buildPieces(matcher, matchSamples(matcher, samples)));
  const allowUnpaved = legs.some((leg) => leg.spans.some((span) => span.isUnpaved));
  return assembleDraft({ mode: 'balanced', allowUnpaved, stops: lineStops, legs });
}
