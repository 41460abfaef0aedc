// A role is what the words around a name make of it:
//   start, from, head, base, area, bare: the start, from the most to the least explicit
//   to, end: the end of a leg, and the end of the drive
//   via, stop: a place to pass, and a place to stop for something
import {
  hasType,
  hasWord,
  listTermsAfter,
  listTermsBefore,
  SEPARATOR_TYPES,
  skipTypes,
  takeUntilType,
} from './terms.js';

const ROLE_TYPES = ['start', 'from', 'base', 'to', 'end', 'via'];
const DRIVE_TYPES = ['distance', 'duration', 'mode', 'loop', 'direction'];
const CLAUSE_BOUNDARY_TYPES = [...SEPARATOR_TYPES, 'name', 'and', 'then', 'but', 'loop', 'road'];
const LIST_GAP_TYPES = ['comma', 'dash', 'and', 'article', 'stop'];
const SUBJECT_VERBS = ['is', 'are', 'has', 'wants', 'needs', 'will', 'hates', 'loves', 'doesnt'];

/** The term that introduces `name`, past the padding of "to the lovely town of Stowe". */
function findCue(terms, name) {
  return listTermsBefore(terms, name.index).find((term) => {
    const previous = terms[term.index - 1];
    if (hasWord(term, 'of')) return !hasType(previous, 'feature', 'commonWord');
    if (hasWord(term, ':', 'is', '-')) {
      return !hasType(previous, ...ROLE_TYPES, 'genericStop', 'stop');
    }
    const isPadding =
      hasType(term, 'article', 'feature') ||
      hasWord(term, 'lovely', 'maybe', 'both', 'downtown', 'top') ||
      (hasType(term, 'commonWord', 'unknown') &&
        name.isCapitalized &&
        hasType(previous, ...ROLE_TYPES));
    return !isPadding;
  });
}

/** The role of the place in "... in Stowe", which the rest of its clause decides. */
function getLocativeRole(terms, preposition) {
  const clause = takeUntilType(listTermsBefore(terms, preposition.index), CLAUSE_BOUNDARY_TYPES);
  const hasStop = takeUntilType(clause, ['mode']).some((term) =>
    hasType(term, 'stop', 'genericStop'),
  );
  const verbScope = takeUntilType(
    clause,
    hasStop ? [...DRIVE_TYPES, 'number', 'nonPlace', 'position', 'genericStop'] : DRIVE_TYPES,
  );
  const verb = verbScope.find((term) =>
    hasType(term, 'to')
      ? hasType(terms[term.index + 1], 'article', 'determiner', 'stop')
      : hasType(term, ...ROLE_TYPES),
  );
  if (verb) return verb.type;
  if (hasType(clause[0], 'return')) return 'to';
  return hasStop ? 'stop' : 'area';
}

/** The role that a label after `name` gives it: "Stowe start, Hardwick lunch, Barre finish". */
function getLabelRole(terms, name) {
  const [label, next] = listTermsAfter(terms, name.index);
  if (next && !hasType(next, ...SEPARATOR_TYPES, 'genericStop')) return null;
  if (hasType(label, 'start', 'end')) return label.type;
  return hasType(label, 'stop') && name.isProperNoun ? 'stop' : null;
}

/** Whether `name` opens a remark instead of continuing a list: "to Barre, Dave is leading". */
function isRemark(terms, name, previous) {
  const next = terms[name.index + 1];
  const isCaseBroken = previous.term.isProperNoun && !name.isCapitalized;
  return (
    hasWord(next, ...SUBJECT_VERBS) ||
    (name.isPossessive && hasType(next, 'commonWord', 'nonPlace')) ||
    (isCaseBroken && hasType(next, 'commonWord', 'driving'))
  );
}

/** The role of a name that continues a list after the mention `previous`, or null. */
function getListRole(terms, name, cue, previous) {
  if (!previous || isRemark(terms, name, previous)) return null;
  if (hasType(cue, 'then')) return previous.role === 'via' ? 'via' : 'to';
  const previousItem = listTermsBefore(terms, name.index).find(
    (term) => !hasType(term, ...LIST_GAP_TYPES) && !hasWord(term, 'for', '(', ':', 'maybe'),
  );
  if (previousItem !== previous.term) return null;
  return ['via', 'stop', 'area'].includes(previous.role) ? previous.role : 'to';
}

/** Whether `name` is the first of a chain: "Stowe to Hardwick", "Stowe - Hardwick". */
function isChainHead(terms, name) {
  const termsAfter = listTermsAfter(terms, name.index);
  return (
    hasType(skipTypes(termsAfter, ['direction', 'return']), 'to') ||
    hasType(skipTypes(termsAfter, ['dash', 'then']), 'name')
  );
}

/** Whether `name` stands by itself among other constraints: "Two hours. Stowe. Twisty." */
function isStandalone(terms, name, cue) {
  const [next, afterNext] = listTermsAfter(terms, name.index);
  const isBoundary = (term) =>
    !term || hasType(term, ...SEPARATOR_TYPES, ...DRIVE_TYPES) || hasWord(term, ':', 'roads');
  const opensList = hasType(next, 'comma') && hasType(afterNext, 'name');
  if (opensList && hasType(cue, 'along', 'driving')) return true;
  const opensConstraint =
    hasType(next, 'via', 'along', 'negation', 'paved') || hasWord(next, 'heading', 'going');
  return isBoundary(cue) && (isBoundary(next) || opensConstraint);
}

/** The role of a name that no preposition introduces, or null. */
function getBareRole(terms, name, cue) {
  // "My Healey" and "with Dave" are not places.
  if (hasType(cue, 'determiner') && !hasWord(cue, 'a', 'an')) return null;
  if (hasWord(cue, 'with', 'take', 'taking', 'bring', 'bringing')) return null;
  if (isChainHead(terms, name)) return 'head';
  const [next, afterNext] = listTermsAfter(terms, name.index);
  if (hasType(next, 'loop') || hasWord(next, 'area', 'region')) return 'area';
  // "Hardwick from Stowe", "Hardwick and back", "Hardwick for lunch".
  const isDestination =
    hasType(next, 'from') ||
    (hasType(next, 'and') && hasType(afterNext, 'return')) ||
    (hasWord(next, 'for') && hasType(afterNext, 'stop'));
  if (isDestination) return 'to';
  return isStandalone(terms, name, cue) ? 'bare' : null;
}

/** Whether "to" precedes an unknown verb: "to stretch its legs". */
function isInfinitive(terms, name, cue) {
  if (!hasWord(cue, 'to') || name.isCapitalized || hasType(terms[cue.index - 1], 'name')) {
    return false;
  }
  return hasWord(terms[name.index + 1], 'my', 'our', 'his', 'her', 'their', 'them');
}

/** The role of the term `name` after the mention `previous`, or null if it is not used as a place. */
export function getRole(terms, name, previous) {
  const cue = findCue(terms, name);
  if (name.isHyphenated && hasType(cue, 'name')) return previous?.role === 'via' ? 'via' : 'to';
  if (isInfinitive(terms, name, cue) || hasWord(cue, 'meet', 'meeting')) return null;
  if (hasType(cue, ...ROLE_TYPES)) return cue.type;
  if (hasType(cue, 'at', 'around')) return getLocativeRole(terms, cue);
  if (hasType(cue, 'along') && name.isRoad) return 'via';
  if (hasWord(cue, 'of')) return hasType(terms[cue.index - 1], ...DRIVE_TYPES) ? 'area' : null;
  if (hasType(cue, 'genericStop', 'stop') && previous && name.isCapitalized) return 'stop';
  const isLeavingFor = hasWord(cue, 'for') && previous?.role === 'start';
  const isListed =
    isLeavingFor || hasType(cue, 'comma', 'dash', 'and', 'then') || hasWord(cue, ':');
  const listRole = isListed ? getListRole(terms, name, cue, previous) : null;
  return getLabelRole(terms, name) ?? listRole ?? getBareRole(terms, name, cue);
}
