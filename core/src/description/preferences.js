// Each reader also returns `usedTerms`: the terms that its result accounts for.
import { isDirectlyNegated, isRoadRefused } from './negation.js';
import { hasType, hasWord, listTermsBefore, skipTypes } from './terms.js';

const ROAD_KINDS = ['motorways', 'tolls', 'ferries', 'unpaved'];

function listAffirmedTerms(terms, type) {
  return terms.filter((term) => hasType(term, type) && !isDirectlyNegated(terms, term));
}

/** Whether `term` demands a kind of road ("take the ferry"), which the router can only allow. */
function isRoadDemand(terms, term) {
  const cue = skipTypes(listTermsBefore(terms, term.index), ['article', 'determiner']);
  return term.value !== 'unpaved' && hasType(cue, 'along', 'via', 'at');
}

/** The kinds of road that `terms` refuse, and whether they accept unpaved roads. */
export function readRoadOptions(terms) {
  const isRefusedByKind = new Map();
  const usedTerms = [];
  for (const term of terms.filter((other) => hasType(other, 'paved'))) {
    isRefusedByKind.set('unpaved', !isDirectlyNegated(terms, term));
    usedTerms.push(term);
  }
  // Read second, so that "mostly paved, some gravel is fine" accepts gravel.
  for (const term of terms.filter((other) => hasType(other, 'road') || other.isMotorway)) {
    const isRefused = isRoadRefused(terms, term);
    if (!isRefused && (term.isMotorway || isRoadDemand(terms, term))) continue;
    isRefusedByKind.set(term.isMotorway ? 'motorways' : term.value, isRefused);
    usedTerms.push(term);
  }
  return {
    avoid: ROAD_KINDS.filter((kind) => isRefusedByKind.get(kind)),
    allowUnpaved: isRefusedByKind.get('unpaved') === false,
    usedTerms,
  };
}

/** Whether "quick" or "fast" describes the route, rather than a stop or a car. */
function isAboutRoute(terms, term) {
  const next = terms[term.index + 1];
  const isAttribute = hasType(terms[term.index - 1], 'determiner', 'comma', 'number');
  return (
    !(isAttribute && hasType(next, 'stop', 'genericStop', 'commonWord')) &&
    !hasType(next, 'genericStop')
  );
}

/** The routing mode that `terms` ask for. */
export function readMode(terms, { hasDestination }) {
  const modeTerms = listAffirmedTerms(terms, 'mode');
  const speedTerms = listAffirmedTerms(terms, 'speed');
  const isSpeedRequested = hasDestination && speedTerms.some((term) => isAboutRoute(terms, term));
  const modeTerm = modeTerms.find((term) => term.value === 'shortest') ?? modeTerms[0];
  const mode = modeTerm?.value ?? (isSpeedRequested ? 'balanced' : null);
  return { mode, usedTerms: modeTerms.filter((term) => term.value === mode) };
}

/** The first compass direction in `terms`. */
export function readDirection(terms) {
  const isHeading = (term) => !hasWord(terms[term.index + 1], 'side', 'shore');
  const directionTerms = listAffirmedTerms(terms, 'direction').filter(isHeading);
  const direction = directionTerms[0]?.value ?? null;
  return { direction, usedTerms: directionTerms.filter((term) => term.value === direction) };
}
