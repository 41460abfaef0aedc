// A mention is `{ term, role }`: a name and what the words around it make of it.
//   start, from, head, base, area, bare: candidates for the start, from the most to the least explicit
//   to, end: the end of a leg, and the end of the drive
//   via, stop: a place to pass, and a place to stop for something
import { isDirectlyNegated } from './negation.js';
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
const SUBJECT_VERBS = ['is', 'are', 'has', 'wants', 'needs', 'will', 'hates', 'loves', 'doesnt'];

/** The term that introduces `name`, past the padding of "to the lovely town of Stowe". */
function findCue(terms, name) {
  return listTermsBefore(terms, name.index).find((term) => {
    const previous = terms[term.index - 1];
    if (hasWord(term, 'of')) return !hasType(previous, 'feature', 'chatter');
    if (hasWord(term, ':', 'is', '-')) return !hasType(previous, ...ROLE_TYPES, 'halt', 'stop');
    const isPadding =
      hasType(term, 'article', 'feature') ||
      hasWord(term, 'lovely', 'maybe', 'both', 'downtown', 'top') ||
      (hasType(term, 'chatter', 'unknown') &&
        name.isCapitalized &&
        hasType(previous, ...ROLE_TYPES));
    return !isPadding;
  });
}

/** The role of the place in "... in Stowe", which the rest of its clause decides. */
function getLocativeRole(terms, preposition) {
  const clause = takeUntilType(listTermsBefore(terms, preposition.index), CLAUSE_BOUNDARY_TYPES);
  const hasStop = takeUntilType(clause, ['mode']).some((term) => hasType(term, 'stop', 'halt'));
  const verbScope = takeUntilType(
    clause,
    hasStop ? [...DRIVE_TYPES, 'number', 'aside', 'position', 'halt'] : DRIVE_TYPES,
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

/** The role of a name that continues a list after `previous`, or null. */
function getListRole(terms, name, cue, previous) {
  const next = terms[name.index + 1];
  const isSubject =
    hasWord(next, ...SUBJECT_VERBS) || (name.isPossessive && hasType(next, 'chatter', 'aside'));
  if (!previous || isSubject) return null;
  if (hasType(cue, 'then')) return previous.role === 'via' ? 'via' : 'to';
  if (previous.term.isProperNoun && !name.isCapitalized && hasType(next, 'chatter', 'driving'))
    return null;
  const gapTerms = listTermsBefore(terms, name.index).filter(
    (term) => !hasWord(term, 'for', '(', ':', 'maybe'),
  );
  if (skipTypes(gapTerms, ['comma', 'dash', 'and', 'article', 'stop']) !== previous.term)
    return null;
  if (hasType(next, 'start', 'end', 'stop') && getBareRole(terms, name, cue)) return null;
  return ['via', 'stop', 'area'].includes(previous.role) ? previous.role : 'to';
}

/** The role of a name that no preposition introduces: "Stowe to Hardwick", "Stowe loop". */
function getBareRole(terms, name, cue) {
  if (hasType(cue, 'determiner') && !hasWord(cue, 'a', 'an')) return null;
  if (hasWord(cue, 'with', 'take', 'taking', 'bring', 'bringing')) return null;
  const termsAfter = listTermsAfter(terms, name.index);
  const [next, afterNext] = termsAfter;
  const opensChain =
    hasType(skipTypes(termsAfter, ['direction', 'return']), 'to') ||
    hasType(next, 'name') ||
    (hasType(next, 'dash', 'then') && hasType(afterNext, 'name'));
  if (opensChain) return 'head';
  const isLabel = !afterNext || hasType(afterNext, ...SEPARATOR_TYPES, 'halt');
  if (isLabel && hasType(next, 'start', 'end')) return next.type;
  if (isLabel && hasType(next, 'stop') && name.isProperNoun) return 'stop';
  if (hasType(next, 'comma') && hasType(afterNext, 'name') && hasType(cue, 'along', 'driving'))
    return 'bare';
  if (hasType(next, 'loop') || hasWord(next, 'area', 'region')) return 'area';
  if (hasType(next, 'and') && hasType(afterNext, 'return')) return 'to';
  if (hasType(next, 'from') || (hasWord(next, 'for') && hasType(afterNext, 'stop'))) return 'to';
  const isEdge = (term) =>
    !term || hasType(term, ...SEPARATOR_TYPES, ...DRIVE_TYPES) || hasWord(term, ':', 'roads');
  return isEdge(cue) && (isEdge(next) || hasType(next, 'via', 'along', 'negation')) ? 'bare' : null;
}

/** Whether "to" precedes an unknown verb: "to stretch its legs". */
function isInfinitive(terms, name, cue) {
  if (!hasWord(cue, 'to') || name.isCapitalized || hasType(terms[cue.index - 1], 'name'))
    return false;
  return hasWord(terms[name.index + 1], 'my', 'our', 'his', 'her', 'their', 'them');
}

function getRole(terms, name, previous) {
  const cue = findCue(terms, name);
  if (name.isHyphenated && hasType(cue, 'name')) return previous?.role === 'via' ? 'via' : 'to';
  if (isInfinitive(terms, name, cue) || hasWord(cue, 'meet', 'meeting')) return null;
  if (hasType(cue, ...ROLE_TYPES)) return cue.type;
  if (hasType(cue, 'at', 'around')) return getLocativeRole(terms, cue);
  if (hasType(cue, 'along') && name.isRoad) return 'via';
  if (hasWord(cue, 'for') && previous?.role === 'start')
    return getListRole(terms, name, cue, previous);
  if (hasWord(cue, 'of')) return hasType(terms[cue.index - 1], ...DRIVE_TYPES) ? 'area' : null;
  if (hasType(cue, 'halt', 'stop') && previous && name.isCapitalized) return 'stop';
  const isListed = hasType(cue, 'comma', 'dash', 'and', 'then') || hasWord(cue, ':');
  const listRole = isListed ? getListRole(terms, name, cue, previous) : null;
  return listRole ?? getBareRole(terms, name, cue);
}

/** Whether `name` is the town of the business before it: "at Parker Pie in West Glover". */
function isLocality(terms, name, previous) {
  return (
    previous?.term.index === name.index - 2 &&
    hasWord(terms[name.index - 1], 'in') &&
    previous.role !== 'bare'
  );
}

/** Whether `name` reads as "through the vineyards" from a writer who uses capitals. */
function isCommonNoun(terms, name) {
  const isAfterWeakCue = hasWord(terms[name.index - 1], 'the', 'by', 'past', 'see', 'for');
  return (
    !name.isCapitalized &&
    !name.isRoad &&
    isAfterWeakCue &&
    !hasType(terms[name.index - 2], 'to', 'from')
  );
}

/** The mentions of places in `terms`, in the order of the text. One may have a `locality` term. */
export function listMentions(terms) {
  const hasCapitalizedNames = terms.some((term) => hasType(term, 'name') && term.isProperNoun);
  const mentions = [];
  for (const term of terms) {
    if (!hasType(term, 'name') || isDirectlyNegated(terms, term)) continue;
    if (hasCapitalizedNames && isCommonNoun(terms, term)) continue;
    const previous = mentions.at(-1);
    if (isLocality(terms, term, previous)) {
      previous.locality = term;
      continue;
    }
    const role = getRole(terms, term, previous);
    if (role) mentions.push({ term, role });
  }
  return mentions;
}

/** The name of `mention` as it was typed. */
export function getMentionName({ term, locality }) {
  return locality ? `${term.value} in ${locality.value}` : term.value;
}
