import { readNumber } from './numbers.js';
import { createPhraseTable, matchPhrase } from './phraseTable.js';
import { readQuantity } from './quantities.js';
import { correctSpelling } from './spelling.js';
import { hasType, hasWord, mergeTerms } from './terms.js';
import { tokenizeText } from './tokens.js';
import { COMMON_PHRASES } from './vocabulary/commonWords.js';
import { GRAMMAR_PHRASES } from './vocabulary/grammar.js';
import { ITINERARY_PHRASES } from './vocabulary/itinerary.js';
import { PLACE_PHRASES, ROAD_NUMBER_PREFIXES } from './vocabulary/places.js';
import { ROAD_PHRASES } from './vocabulary/roads.js';
import { STOP_PHRASES } from './vocabulary/stops.js';

const VOCABULARY = createPhraseTable([
  ...COMMON_PHRASES,
  ...GRAMMAR_PHRASES,
  ...PLACE_PHRASES,
  ...ITINERARY_PHRASES,
  ...ROAD_PHRASES,
  ...STOP_PHRASES,
]);
// A comma separates the phrases of a table, so it cannot be listed in one.
VOCABULARY.set(',', { type: 'comma' });

const INFLECTIONS = ['s', 'es', 'd', 'ed', 'ing', 'er', 'est', 'ly'];
const INFLECTED_TYPES = new Set(['commonWord', 'driving', 'grammar', 'permission']);
const MIN_STEM_LENGTH = 3;

/** Whether `word` is a regular form of a known one: "admired", "hopping", "smoothly". */
function isInflectedWord(word) {
  return INFLECTIONS.filter((suffix) => word.endsWith(suffix))
    .map((suffix) => word.slice(0, -suffix.length))
    .filter((stem) => stem.length >= MIN_STEM_LENGTH)
    .flatMap((stem) => [stem, `${stem}e`, stem.replace(/(.)\1$/, '$1'), stem.replace(/er$/, '')])
    .some((stem) => INFLECTED_TYPES.has(VOCABULARY.get(stem)?.type));
}

function correctWord({ word, isProperNoun, isPossessive }, previous) {
  if (isProperNoun || VOCABULARY.has(word) || isInflectedWord(word)) return word;
  if (isPossessive && VOCABULARY.has(word.slice(0, -1))) return word.slice(0, -1);
  // "n" is "and", except in "to n hero".
  const isAfterCue = hasType(VOCABULARY.get(previous?.word), 'from', 'to', 'via', 'at', 'comma');
  return word === 'n' && previous && !isAfterCue ? 'and' : correctSpelling(word);
}

/** Reads the number of "up 108" or "via 100". */
function readBareRoadNumber(tokens, index) {
  const isAfterCue = hasWord(tokens[index - 1], 'via', 'take', 'follow', 'along', 'up', 'down');
  const isCount = hasWord(tokens[index + 1], 'am', 'pm', 'cars', 'bikes', 'people', 'of', 'ish');
  const isRoad = isAfterCue && !isCount && /^\d{1,3}$/.test(tokens[index].word);
  return isRoad ? { type: 'roadNumber', endIndex: index + 1 } : null;
}

/** Reads "Route 100", "I-89" or "A39". The `value` of a motorway's number is 'motorways'. */
function readRoadNumber(tokens, index) {
  const [prefix, number, letter] = tokens.slice(index, index + 3);
  if (!/^\d{1,4}$/.test(number?.word)) return null;
  const isBritish = ['a', 'b', 'm'].includes(prefix.word) && number.isAttached;
  if (!isBritish && !ROAD_NUMBER_PREFIXES.has(prefix.word)) return null;
  // In "scenic route 2 hours" the number is a length.
  if (!number.isAttached && readQuantity(tokens, index + 1)) return null;
  const hasLetter = letter?.isAttached && /^[a-z]$/.test(letter.word);
  return {
    type: 'roadNumber',
    value: ['i', 'interstate', 'm'].includes(prefix.word) ? 'motorways' : undefined,
    endIndex: index + (hasLetter ? 3 : 2),
  };
}

function readMeaning(tokens, index) {
  const candidates = [
    readRoadNumber(tokens, index),
    readBareRoadNumber(tokens, index),
    readQuantity(tokens, index),
    matchPhrase(VOCABULARY, tokens, index),
  ].filter(Boolean);
  if (candidates.length > 0) {
    return candidates.sort((left, right) => right.endIndex - left.endIndex)[0];
  }
  const { word, isAttached } = tokens[index];
  const isNumberSuffix = isAttached && /\d$/.test(tokens[index - 1].word);
  const isNumber = isNumberSuffix || /\d/.test(word) || readNumber(tokens, index);
  if (isNumber) return { type: 'number', endIndex: index + 1 };
  return { type: isInflectedWord(word) ? 'commonWord' : 'unknown', endIndex: index + 1 };
}

function resolveAmbiguity(term, next) {
  // "Pretty" asks for scenery, except as an adverb: "pretty short", "pretty much".
  const isAdverb =
    hasType(next, 'commonWord', 'speed', 'mode') ||
    hasWord(next, 'much', 'please', 'long', 'good', 'sure');
  if (hasWord(term, 'pretty') && !isAdverb) return { ...term, type: 'mode', value: 'scenic' };
  // "A place to eat" has an infinitive, but "my place to Warren" has a destination.
  const isBeforeName =
    hasType(next, 'unknown', 'feature', 'direction', 'article') || next?.isProperNoun;
  if (hasWord(term, 'place to', 'spot to', 'somewhere to', 'time to') && isBeforeName) {
    return { ...term, type: 'to' };
  }
  return term;
}

/** Splits `text` into terms: the longest known phrases, quantities, and single unknown words. */
export function readTerms(text) {
  const tokens = tokenizeText(text).map((token, index, rawTokens) => ({
    ...token,
    word: correctWord(token, rawTokens[index - 1]),
  }));
  const terms = [];
  for (let index = 0; index < tokens.length;) {
    const { type, value, endIndex } = readMeaning(tokens, index);
    terms.push(mergeTerms(tokens.slice(index, endIndex), { type, value }));
    index = endIndex;
  }
  return terms.map((term, index) => resolveAmbiguity(term, terms[index + 1]));
}
