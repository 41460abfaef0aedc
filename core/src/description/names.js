import { hasType, hasWord, mergeTerms } from './terms.js';
import { NAME_PREFIXES, NAME_SUFFIXES, ROAD_NAME_SUFFIXES } from './vocabulary/places.js';

const MAX_NAME_TERM_COUNT = 7;
// With a capital and beside a name, these belong to it: "Black Cap Coffee", "Kancamagus Highway".
const KEYWORD_TYPES = ['stop', 'road', 'mode', 'driving', 'region', 'position'];
const PLACE_CUE_TYPES = ['start', 'from', 'base', 'to', 'end', 'via', 'at', 'then'];
const MOTION_WORDS = ['head', 'heading', 'headed', 'go', 'going'];

function isNameWord(term) {
  return hasType(term, 'unknown', 'feature') || (hasType(term, 'commonWord') && term.isProperNoun);
}

function canOpenName(terms, index) {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (isNameWord(term)) return true;
  if (!isNameWord(next)) return false;
  if (NAME_PREFIXES.has(term.word)) return term.isProperNoun || !hasWord(previous, ...MOTION_WORDS);
  const isAfterCue = hasType(previous, ...PLACE_CUE_TYPES);
  if (hasType(term, 'number')) return hasType(previous, 'from', 'to');
  if (hasType(term, 'commonWord')) return (isAfterCue || !previous) && hasType(next, 'feature');
  return hasType(term, ...KEYWORD_TYPES) && term.isProperNoun && next.isProperNoun;
}

/** Whether `terms[index]` joins two parts of a name: "Isle of Skye", "Stoke-on-Trent", "Ben & Jerry's". */
function isNameLink(terms, index) {
  const [previous, term, next] = [terms[index - 1], terms[index], terms[index + 1]];
  if (term.isHyphenated && next?.isHyphenated) return !hasType(term, 'to');
  if (!isNameWord(next)) return false;
  if (hasType(term, 'commonWord')) return hasWord(next, 'lodge', 'inn', 'hotel', 'store', 'museum');
  if (hasWord(term, 'of')) return hasWord(previous, 'isle', 'bay', 'forest', 'vale', 'lake');
  // "Stowe and Smuggler's Notch" are two places.
  const isLandform = isNameWord(terms[index + 2]) && !hasWord(terms[index + 2], 'factory', 'store');
  return hasWord(term, 'and') && next.isPossessive && !isLandform;
}

function canContinueName(terms, startIndex, index) {
  const [previous, term] = [terms[index - 1], terms[index]];
  if (isNameWord(term)) {
    // "Stowe-Hardwick" is two places, but "to Winston-Salem" is one.
    const isCompound =
      !isNameWord(previous) ||
      hasType(terms[startIndex - 1], 'to', 'at') ||
      hasType(terms[index + 1], 'to');
    return !term.isHyphenated || isCompound;
  }
  if (hasType(term, 'region') || isNameLink(terms, index)) return true;
  if (hasType(term, 'comma')) return hasType(terms[index + 1], 'region');
  if (NAME_SUFFIXES.has(term.word) && previous.word.endsWith('s')) return true;
  return hasType(term, ...KEYWORD_TYPES) && term.isProperNoun && previous.isProperNoun;
}

/** Drops lower-case words that follow a capitalized name: "to Stowe pronto". */
function trimParts(parts) {
  const isLowerCaseUnknown = (part) => hasType(part, 'unknown') && !part.isCapitalized;
  let count = parts.length;
  while (count > 0 && isLowerCaseUnknown(parts[count - 1])) count--;
  const lastPart = parts[count - 1];
  return hasType(lastPart, 'unknown') && lastPart.isProperNoun ? parts.slice(0, count) : parts;
}

function isName(parts) {
  const [first, second] = parts;
  if (hasType(first, 'unknown') && !first.isCapitalized && hasType(second, 'unknown')) {
    return !second.isProperNoun;
  }
  if (parts.some((part) => hasType(part, 'unknown') || part.isProperNoun)) return true;
  if (!second) return hasWord(first, 'notch', 'gap', 'gorge');
  // "Wells river" is a name, and "covered bridge" is not.
  return hasType(first, 'feature', 'direction') || parts.length > 2 || first.word.endsWith('s');
}

function readNameParts(terms, startIndex) {
  if (hasType(terms[startIndex], 'roadNumber')) return [terms[startIndex]];
  if (!canOpenName(terms, startIndex)) return null;
  const limit = Math.min(terms.length, startIndex + MAX_NAME_TERM_COUNT);
  let endIndex = startIndex + 1;
  while (endIndex < limit && canContinueName(terms, startIndex, endIndex)) endIndex++;
  const parts = trimParts(terms.slice(startIndex, endIndex));
  return isName(parts) ? parts : null;
}

function createName(parts, text) {
  const lastPart = parts.at(-1);
  const ownParts = parts.filter((part) => !hasType(part, 'comma', 'region'));
  return mergeTerms(parts, {
    type: 'name',
    value: text.slice(parts[0].startOffset, lastPart.endOffset),
    key: ownParts.map((part) => part.word).join(' '),
    isCapitalized: parts.some((part) => part.isCapitalized),
    isRoad: hasType(lastPart, 'roadNumber') || ROAD_NAME_SUFFIXES.has(lastPart.word),
    isMotorway: hasType(lastPart, 'roadNumber') && lastPart.value === 'motorways',
  });
}

/**
 * Merges each run of `terms` that could be a place name into one term of type 'name', whose `value`
 * is its part of `text` and whose `key` is the same for each repeat of it.
 * Whether it is a place depends on the words around it (see mentions.js).
 */
export function mergeNames(terms, text) {
  const mergedTerms = [];
  for (let index = 0; index < terms.length;) {
    const parts = readNameParts(terms, index);
    mergedTerms.push(parts ? createName(parts, text) : terms[index]);
    index += parts?.length ?? 1;
  }
  return mergedTerms.map((term, index) => ({ ...term, index }));
}
