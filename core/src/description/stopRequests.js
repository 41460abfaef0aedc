import { secondsInHour } from 'date-fns/constants';
import { getMentionName } from './mentions.js';
import { isDirectlyNegated } from './negation.js';
import {
  FILLER_TYPES,
  hasType,
  hasWord,
  listTermsAfter,
  listTermsBefore,
  skipTypes,
} from './terms.js';

const MAX_STOP_REQUEST_COUNT = 6;
const MAX_DWELL_S = 2 * secondsInHour;
const PADDING_TYPES = [...FILLER_TYPES, 'genericStop', 'speed'];

/** Whether `term` asks for a stop, unlike "after lunch", "home for dinner" or "meet at the cafe". */
function isStopRequest(terms, term) {
  if (!hasType(term, 'stop') || isDirectlyNegated(terms, term)) return false;
  const termsBefore = listTermsBefore(terms, term.index);
  const [previous] = termsBefore;
  if (hasWord(previous, 'after', 'before', 'by', 'until', 'till', 'had', 'post', 'pre')) {
    return false;
  }
  const cue = skipTypes(termsBefore, [...FILLER_TYPES, 'at']);
  if (hasType(cue, 'return')) return !hasWord(previous, 'for');
  return !(hasType(cue, 'start', 'from') && hasType(previous, 'article'));
}

/** The name in "lunch in Hardwick", "Hardwick for lunch" or "Hardwick, lunch there". */
function findPlaceTerm(terms, term) {
  const termsAfter = listTermsAfter(terms, term.index);
  const termsBefore = listTermsBefore(terms, term.index);
  const link = skipTypes(termsBefore, ['stop', 'and', 'determiner', 'speed', 'driving']);
  const placeBefore = skipTypes(termsBefore, [...PADDING_TYPES, 'stop', 'and', 'to']);
  if (hasWord(link, 'for', '(', 'get', 'grab') && hasType(placeBefore, 'name')) {
    const isPurpose = hasWord(terms[placeBefore.index + 1], 'for', '(', 'to');
    if (isPurpose) return placeBefore;
  }
  const isShared = hasType(termsAfter[0], 'and') && hasType(termsAfter[1], 'stop');
  const skippedTypes = [...PADDING_TYPES, 'stop', 'position', ...(isShared ? ['and'] : [])];
  const next = skipTypes(termsAfter, [...skippedTypes, 'at', 'around', 'commonWord', 'feature']);
  if (hasType(next, 'name')) return next;
  if (hasType(termsBefore[0], 'name') && hasType(termsBefore[1], 'comma')) return termsBefore[0];
  return hasWord(termsAfter[0], 'there')
    ? termsBefore.find((other) => hasType(other, 'name'))
    : null;
}

/** Whether the quantity `term` says when to stop: "after an hour", "30 miles in". */
function isOffset(terms, term) {
  if (!hasType(term, 'distance', 'duration')) return false;
  const [next, afterNext] = listTermsAfter(terms, term.index);
  if (hasWord(next, 'in', 'into', 'mark')) {
    return !hasType(afterNext, 'name', 'article', 'determiner');
  }
  return listTermsBefore(terms, term.index)
    .slice(0, 2)
    .some((other) => hasWord(other, 'after', 'at'));
}

function findPositionTerm(terms, term, usedTerms) {
  const skippedTypes = [...PADDING_TYPES, 'at', 'around', 'stop'];
  const termsAfter = listTermsAfter(terms, term.index);
  const isShared = hasType(termsAfter[0], 'and') && hasType(termsAfter[1], 'stop');
  const next = skipTypes(termsAfter, isShared ? [...skippedTypes, 'and'] : skippedTypes);
  if (hasType(next, 'position') || hasWord(next, 'first') || isOffset(terms, next)) return next;
  const previous = skipTypes(listTermsBefore(terms, term.index), [...PADDING_TYPES, 'at']);
  const isPosition = hasType(previous, 'position', 'start', 'end') || isOffset(terms, previous);
  return isPosition && !usedTerms.has(previous) ? previous : null;
}

function readPosition(term) {
  if (hasType(term, 'duration')) return { afterS: term.value };
  if (hasType(term, 'distance')) return { afterM: term.value };
  if (hasType(term, 'position')) return { fraction: term.value };
  return term ? { fraction: hasType(term, 'end') ? 1 : 0 } : {};
}

/** The duration in "a 20 minute coffee stop", "an hour for lunch" or "lunch for 45 minutes". */
function findDwellTerm(terms, term) {
  const [previous, beforePrevious, earlier] = listTermsBefore(terms, term.index);
  const [next, afterNext] = listTermsAfter(terms, term.index).filter(
    (other) => !hasType(other, 'genericStop'),
  );
  const isKindOfDrive = hasType(terms[term.index + 1], 'driving', 'loop');
  const isAttribute = hasWord(beforePrevious, 'a', 'with') && !isKindOfDrive;
  const isAllowance =
    hasWord(previous, 'for') && hasWord(earlier, 'with', 'allow', 'and', 'plus', ',', 'stop');
  return [
    isAttribute && previous,
    isAllowance && beforePrevious,
    hasWord(next, 'for', '(') && afterNext,
  ].find((other) => hasType(other, 'duration') && other.value <= MAX_DWELL_S);
}

/** Whether `stop` only says more about `previous`: "lunch at a diner". */
function isRestatement(stop, previous) {
  const isCompatible = (field) =>
    stop[field] == null || previous[field] == null || stop[field] === previous[field];
  return previous?.kind === stop.kind && ['place', 'fraction'].every(isCompatible);
}

/**
 * The stops that `terms` ask for: `{ kind, place, fraction?, afterS?, afterM?, dwellS? }`. `place`
 * is the name of one of `mentions`, or null.
 */
export function readStopRequests(terms, mentions) {
  const mentionsByTerm = new Map(
    mentions.flatMap((mention) =>
      [mention.term, mention.locality].filter(Boolean).map((term) => [term, mention]),
    ),
  );
  const stops = [];
  const usedTerms = new Set();
  for (const term of terms.filter((other) => isStopRequest(terms, other))) {
    if (stops.length === MAX_STOP_REQUEST_COUNT) break;
    const mention = mentionsByTerm.get(findPlaceTerm(terms, term));
    const positionTerm = findPositionTerm(terms, term, usedTerms);
    const dwellTerm = findDwellTerm(terms, term);
    const stop = {
      kind: term.value,
      place: mention ? getMentionName(mention) : null,
      ...readPosition(positionTerm),
      ...(dwellTerm && { dwellS: Math.round(dwellTerm.value) }),
    };
    const previous = isRestatement(stop, stops.at(-1)) ? stops.pop() : null;
    stops.push({ ...previous, ...stop, place: stop.place ?? previous?.place ?? null });
    usedTerms.add(term).add(positionTerm).add(dwellTerm);
  }
  return { stops, usedTerms: [...usedTerms] };
}
