import {
  getArcHead,
  getArcTail,
  getEdgeArcs,
  getNodeArcs,
  isArcDrivable,
  reverseArc,
} from '@cavalcade/core/graph/arcs';
import { includesCars } from './access.js';

// A route is planned long before it is driven, so a restriction for some hours always applies.
const RESTRICTION_KEYS = [
  'restriction:motorcar',
  'restriction:motor_vehicle',
  'restriction',
  'restriction:motorcar:conditional',
  'restriction:conditional',
];

/** The value that applies to cars, such as `no_left_turn`, or undefined. */
function getRestrictionValue(tags) {
  if (!tags.type?.startsWith('restriction') || includesCars(tags.except)) return undefined;
  const key = RESTRICTION_KEYS.find((name) => tags[name]);
  const value = /^(no|only)_\w+/.exec(tags[key])?.[0];
  return value?.endsWith('_on_red') ? undefined : value;
}

function getMemberIds(relation, role, type) {
  return relation.members
    .filter((member) => member.role === role && member.type === type)
    .map((member) => member.ref);
}

function getWayArcs({ topology, getWayEdges }, wayIds) {
  const arcs = wayIds.flatMap(getWayEdges).flatMap(getEdgeArcs);
  return arcs.filter((arc) => isArcDrivable(topology, arc));
}

function filterFollowingArcs(topology, arc, candidates) {
  return candidates.filter((next) => getArcTail(topology, next) === getArcHead(topology, arc));
}

/** `fromArc` followed by the `viaArcs` that lead to one of `toArcs`, or null. */
function followViaArcs(topology, fromArc, viaArcs, toArcs) {
  const approach = [fromArc];
  const isUnused = (arc) => !approach.includes(arc) && !approach.includes(reverseArc(arc));
  let longestApproach = null;
  for (;;) {
    const nextArc = filterFollowingArcs(topology, approach.at(-1), viaArcs).find(isUnused);
    if (nextArc === undefined) return longestApproach;
    approach.push(nextArc);
    if (filterFollowingArcs(topology, nextArc, toArcs).length > 0) longestApproach = [...approach];
  }
}

/** The arc sequences that lead from the `from` ways of `relation` through its `via` members. */
function findApproaches(network, relation, toArcs) {
  const { topology, findNode } = network;
  const fromArcs = getWayArcs(network, getMemberIds(relation, 'from', 'way'));
  const [viaNodeId] = getMemberIds(relation, 'via', 'node');
  if (viaNodeId !== undefined) {
    const viaNode = findNode(viaNodeId);
    return fromArcs.filter((arc) => getArcHead(topology, arc) === viaNode).map((arc) => [arc]);
  }
  const viaArcs = getWayArcs(network, getMemberIds(relation, 'via', 'way'));
  return fromArcs.map((arc) => followViaArcs(topology, arc, viaArcs, toArcs)).filter(Boolean);
}

/** Every way to leave `approach` other than by following it to one of `exitArcs`. */
function listDeviations(topology, approach, exitArcs) {
  return approach.flatMap((arc, index) => {
    const allowedArcs = index + 1 < approach.length ? [approach[index + 1]] : exitArcs;
    return Array.from(getNodeArcs(topology, getArcHead(topology, arc)))
      .filter((next) => isArcDrivable(topology, next) && !allowedArcs.includes(next))
      .map((next) => [...approach.slice(0, index + 1), next]);
  });
}

/** When one unsplit way is both `from` and `to`, only the value tells which direction is meant. */
function findExitArcs(topology, lastArc, toArcs, value) {
  const exitArcs = filterFollowingArcs(topology, lastArc, toArcs);
  if (exitArcs.length < 2 || !exitArcs.includes(reverseArc(lastArc))) return exitArcs;
  return exitArcs.filter((arc) => (arc === reverseArc(lastArc)) === value.endsWith('_u_turn'));
}

function listForbiddenSequences(network, relation) {
  const value = getRestrictionValue(relation.tags);
  if (!value) return [];
  const toArcs = getWayArcs(network, getMemberIds(relation, 'to', 'way'));
  return findApproaches(network, relation, toArcs).flatMap((approach) => {
    const exitArcs = findExitArcs(network.topology, approach.at(-1), toArcs, value);
    if (value.startsWith('only_') && exitArcs.length > 0) {
      return listDeviations(network.topology, approach, exitArcs);
    }
    return exitArcs.map((arc) => [...approach, arc]);
  });
}

/**
 * The arc sequences that the turn restrictions among `relations` forbid. `network` is
 * `{ topology, findNode(nodeId), getWayEdges(wayId) }`. An incomplete relation forbids nothing.
 */
export function readTurnRestrictions(network, relations) {
  return relations.flatMap((relation) => listForbiddenSequences(network, relation));
}
