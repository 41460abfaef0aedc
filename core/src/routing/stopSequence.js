import { getArcLengthM, isArcDrivable, reversePosition } from '../graph/arcs.js';
import { findPaths } from './search.js';
import { MAX_SPUR_LENGTH_M } from './stopSnapping.js';

// An anchor is a stop as the search sees it: `{ positions, uTurnCostS }`.

/** `position` facing the other way at `uTurnCostS` more; an empty list on a one-way road. */
export function listUTurnPositions(graph, position, uTurnCostS) {
  const reversed = reversePosition(graph, position);
  if (!isArcDrivable(graph, reversed.arc)) return [];
  return [{ ...reversed, cost: (position.cost ?? 0) + uTurnCostS }];
}

/** The ways to leave the stop that `arrival` reaches: straight on, or by turning round. */
function listDepartures(graph, arrival, uTurnCostS) {
  const { path, cost, state } = arrival;
  const position = { arc: path.arcs.at(-1), offsetM: path.endOffsetM, cost, state };
  const minOffsetM = Math.min(MAX_SPUR_LENGTH_M, getArcLengthM(graph, position.arc));
  const isSpur = path.arcs.length > 1 && position.offsetM < minOffsetM;
  const uTurns = isSpur ? [] : listUTurnPositions(graph, position, uTurnCostS);
  return [position, ...uTurns].map((departure) => ({ ...departure, arrival }));
}

function listPaths(lastArrival) {
  const paths = [];
  for (let arrival = lastArrival; arrival; arrival = arrival.previous) paths.push(arrival.path);
  return paths.reverse();
}

/**
 * The cheapest `{ paths }` through `anchors` in order, or `{ unreachableIndex }`. Every direction
 * of arrival at a stop is carried on to the next, so a stop is approached in the direction that
 * also leads on well.
 */
export function connectAnchors(graph, anchors, costModel) {
  let sources = anchors[0].positions;
  let arrivals = [];
  for (let index = 1; index < anchors.length; index++) {
    const { positions: targets, uTurnCostS } = anchors[index];
    const costMargin = index < anchors.length - 1 ? uTurnCostS : 0;
    arrivals = findPaths(graph, { sources, targets, costModel, costMargin })
      .filter(Boolean)
      .map((result) => ({ ...result, previous: sources[result.sourceIndex].arrival }));
    if (arrivals.length === 0) return { unreachableIndex: index };
    sources = arrivals.flatMap((arrival) => listDepartures(graph, arrival, uTurnCostS));
  }
  return { paths: listPaths(arrivals[0]) };
}
