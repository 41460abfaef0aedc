import {
  FILLER_TYPES,
  hasType,
  hasWord,
  listTermsAfter,
  listTermsBefore,
  SEPARATOR_TYPES,
  skipTypes,
} from './terms.js';

const ROAD_TYPES = ['road', 'paved'];
// What a negation reaches across: "don't want to take the Miata on any gravel".
const TRANSPARENT_TYPES = [
  ...FILLER_TYPES,
  ...['commonWord', 'nonPlace', 'unknown', 'feature', 'along', 'at', 'via', 'to', 'end'],
];

// These turn a negation into a permission: "not fussed about gravel".
const INDIFFERENCE_WORDS = [
  'care',
  'mind',
  'bothered',
  'fussed',
  'worried',
  'worry',
  'against',
  'opposed',
];

function isListItem(term) {
  return (
    hasType(term, ...ROAD_TYPES, 'commonWord', 'feature', 'name', 'genericStop') ||
    hasWord(term, 'roads')
  );
}

/** Whether a negation stands right before `term`: "nothing too twisty", "no need to stop for gas". */
export function isDirectlyNegated(terms, term) {
  const termsBefore = listTermsBefore(terms, term.index);
  // A negation carries over "or", but not over "and": "no coffee or lunch".
  const listTypes = hasWord(termsBefore[0], 'or', 'nor') ? ['and', term.type] : [];
  const significantTerms = termsBefore.filter((other) => !hasWord(other, 'care', 'bother'));
  const skippedTypes = [...FILLER_TYPES, ...listTypes, 'genericStop', 'via', 'to', 'at', 'along'];
  const negation = skipTypes(significantTerms, skippedTypes);
  if (!hasType(negation, 'negation')) return false;
  // "Off to Stowe" refuses nothing, unlike "stay off Route 100".
  return !hasWord(negation, 'off') || Boolean(term.isRoad);
}

/** The evaluation that follows a road type or a list of them: "gravel and dirt are fine". */
function findEvaluation(terms, term) {
  const termsAfter = listTermsAfter(terms, term.index);
  if (hasWord(termsAfter[0], 'free')) return 'refused';
  const listTypes = hasType(skipTypes(termsAfter, ['driving']), 'and')
    ? ['and', ...ROAD_TYPES]
    : [];
  const cue = skipTypes(termsAfter, [...FILLER_TYPES, 'feature', ...listTypes]);
  if (hasType(cue, 'evaluation')) return cue.value;
  if (!hasType(cue, 'negation', 'permission')) return null;
  // "Highways: no" and "gravel I don't mind" judge what precedes them only if nothing follows.
  const next = terms[cue.index + 1];
  if (next && !hasType(next, ...SEPARATOR_TYPES)) return null;
  return hasType(cue, 'negation') ? 'refused' : 'accepted';
}

/** Whether the comma or "and" `separator` lies between two items of one list that ends in `term`. */
function isListSeparator(terms, separator, term) {
  if (hasWord(separator, 'or', 'nor')) return true;
  const previous = terms[separator.index - 1];
  const opensClause = terms
    .slice(separator.index + 1, term.index)
    .some(
      (other) => hasType(other, 'determiner', 'grammar', 'along', 'via') && !hasWord(other, 'any'),
    );
  return !opensClause && (isListItem(previous) || hasType(previous, 'comma'));
}

/** The negation or permission whose scope holds `term`: "no highways, tolls or dirt". */
function findLeadingCue(terms, term) {
  for (const other of listTermsBefore(terms, term.index)) {
    if (hasType(other, 'negation', 'permission')) return other;
    if (hasWord(other, ...INDIFFERENCE_WORDS)) return null;
    const isInScope = hasType(other, 'comma', 'and')
      ? isListSeparator(terms, other, term)
      : hasType(other, 'road', ...TRANSPARENT_TYPES) || hasType(terms[other.index + 1], 'and');
    if (!isInScope) return null;
  }
  return null;
}

/** Whether the words around the road type `term` refuse it. */
export function isRoadRefused(terms, term) {
  const evaluation = findEvaluation(terms, term);
  // In "no highways and gravel is fine" the evaluation is about the gravel only.
  if (evaluation !== null && !isDirectlyNegated(terms, term)) return evaluation === 'refused';
  return hasType(findLeadingCue(terms, term), 'negation');
}
