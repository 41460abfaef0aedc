import { getArcEdge, getArcsLengthM, getTurnAngleDeg, isOneWayEdge } from '../../graph/arcs.js';
import { isSameRoad } from './junction.js';
import { getTurnModifier } from './modifiers.js';

/** The longest distance between two junctions that can be announced as one. */
export const MAX_MEDIAN_WIDTH_M = 40;
const MAX_JUNCTION_WIDTH_M = 12;
const U_TURN_MIN_DEG = 150;
const MERGEABLE_TYPES = ['turn', 'continue', 'fork'];

/** The one instruction that replaces `first` and `second`, or null if a driver needs both. */
function mergeInstructions(graph, arcs, first, second) {
  if (!MERGEABLE_TYPES.includes(first.type) || !MERGEABLE_TYPES.includes(second.type)) return null;
  const gapM = getArcsLengthM(graph, arcs.slice(first.arcIndex, second.arcIndex));
  const fromArc = arcs[first.arcIndex - 1];
  const toArc = arcs[second.arcIndex];
  const angleDeg = getTurnAngleDeg(graph, fromArc, toArc);
  const indexes = { arcIndex: first.arcIndex, roadIndex: second.roadIndex };

  const isAcrossMedian =
    gapM <= MAX_MEDIAN_WIDTH_M &&
    isOneWayEdge(graph, getArcEdge(fromArc)) &&
    isSameRoad(graph, fromArc, toArc);
  if (isAcrossMedian && Math.abs(angleDeg) >= U_TURN_MIN_DEG) {
    const isRight = getTurnAngleDeg(graph, fromArc, arcs[first.arcIndex]) > 0;
    return { type: 'uTurn', modifier: isRight ? 'sharpRight' : 'sharpLeft', ...indexes };
  }
  if (gapM > MAX_JUNCTION_WIDTH_M) return null;
  const modifier = getTurnModifier(angleDeg);
  return { type: modifier === 'straight' ? 'continue' : 'turn', modifier, ...indexes };
}

/** Joins the `instructions` along `arcs` that a driver makes as one movement. */
export function mergeCompoundTurns(graph, arcs, instructions) {
  const merged = [];
  for (const instruction of instructions) {
    const compound =
      merged.length > 0 && mergeInstructions(graph, arcs, merged.at(-1), instruction);
    if (compound) merged.pop();
    merged.push(compound || instruction);
  }
  return merged;
}
