import { createPhraseTable, splitPhrases } from './phraseTable.js';

// Replacing one letter of a shorter keyword too often gives a name: "Mills" for "miles".
const MIN_LENGTH_FOR_REPLACED_LETTER = 7;
const MIN_LENGTH_FOR_MISSING_LETTER = 5;

const KEYWORDS = splitPhrases(`from, through, starting, start, leaving, ending, finish, finishing,
  between, around, about, heading, towards, stopping, stop, loop, back, round, return, north, south,
  east, west, northeast, northwest, southeast, southwest, hours, hour, minutes, minute, miles,
  kilometers, kilometres, half, couple, three, thirty, ninety, hundred, scenic, twisty, twisties, curvy,
  winding, roads, road, route, drive, backroads, shortest, quickest, fastest, direct, avoid, avoiding,
  without, with, highway, highways, motorway, motorways, freeway, freeways, interstate, interstates,
  tolls, ferry, ferries, gravel, dirt, unpaved, paved, pavement, coffee, lunch, breakfast, dinner,
  restaurant, petrol, fuel, viewpoint, lookout, overlook, halfway, somewhere, please, then, only`);

const COMMON_MISSPELLINGS = createPhraseTable([
  { word: 'about', phrases: 'abt, bout, aprox, approximatly' },
  { word: 'and', phrases: 'adn, nad, nd' },
  { word: 'are', phrases: 'r' },
  { word: 'around', phrases: 'arnd' },
  { word: 'back', phrases: 'bk, bck, bak' },
  { word: 'because', phrases: 'cuz, coz, cos, cause' },
  { word: 'between', phrases: 'btwn' },
  { word: 'coffee', phrases: 'coffe, cofee, cofe, coffie, coffey' },
  { word: 'dirt', phrases: 'dirts' },
  { word: 'ferries', phrases: 'ferrys, fairies' },
  { word: 'forty', phrases: 'fourty' },
  { word: 'from', phrases: 'frm, fom, fron, fro' },
  { word: 'gravel', phrases: 'graval, gravil' },
  { word: 'highways', phrases: 'hiway, hiways' },
  { word: 'hours', phrases: 'ours, howers' },
  { word: 'loop', phrases: 'lop, loup, lool' },
  { word: 'minutes', phrases: 'minuets, minits' },
  { word: 'north', phrases: 'nth' },
  { word: 'preferably', phrases: 'pref, preferrably' },
  { word: 'restaurant', phrases: 'resteraunt, restaraunt, resturaunt' },
  { word: 'roads', phrases: 'rds' },
  { word: 'scenic', phrases: 'cenic, seenic, scenik' },
  { word: 'south', phrases: 'sth' },
  { word: 'the', phrases: 'teh, hte' },
  { word: 'through', phrases: 'thru, thro, threw' },
  { word: 'to', phrases: 'ot, tto' },
  { word: 'tomorrow', phrases: 'tmrw, tmr, tomoz, tommorow, tomorow' },
  { word: 'twisty', phrases: 'twistie, twisti' },
  { word: 'via', phrases: 'vai' },
  { word: 'with', phrases: 'wth, wit, wih' },
]);

/** Whether `word` is `keyword` with one typing error after the first letter. */
function isMistyped(word, keyword) {
  let index = 0;
  while (index < word.length && word[index] === keyword[index]) index++;
  if (index === 0) return false;
  const isRestEqual = (wordSkip, keywordSkip) =>
    word.slice(index + wordSkip) === keyword.slice(index + keywordSkip);
  const isSwapped = word[index] === keyword[index + 1] && word[index + 1] === keyword[index];
  const isDoubled = word[index] === word[index - 1];
  const isLong = keyword.length >= MIN_LENGTH_FOR_MISSING_LETTER;
  return (
    (isSwapped && isRestEqual(2, 2)) ||
    ((isLong || isDoubled) && isRestEqual(1, 0)) ||
    (isLong && isRestEqual(0, 1)) ||
    (keyword.length >= MIN_LENGTH_FOR_REPLACED_LETTER && isRestEqual(1, 1))
  );
}

/** The keyword of which the unknown `word` is a misspelling, or else `word`. */
export function correctSpelling(word) {
  if (KEYWORDS.includes(word)) return word;
  return (
    COMMON_MISSPELLINGS.get(word)?.word ??
    KEYWORDS.find((keyword) => isMistyped(word, keyword)) ??
    word
  );
}
