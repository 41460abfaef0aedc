import { isNumeric, splitWords } from './words.js';

const MAX_WORD_COUNT = 14;
// Canadian, US, Australian and New Zealand postal codes, at the end of a comma-separated part.
const POSTAL_CODE = /\s(?:[a-z]\d[a-z] ?\d[a-z]\d|\d{4,5}(?:-\d{4})?)\s*(?=,|$)/gi;
const NEAR_ME_PHRASE = /\b(?:near me|nearby|nearest|closest)\b/gi;

function splitParts(text) {
  const searchText = text.replace(NEAR_ME_PHRASE, '');
  // In "Forest Road 1234" the number is part of the name.
  const hasPostalCode = /,|\d{5}/.test(searchText);
  return (hasPostalCode ? searchText.replace(POSTAL_CODE, '') : searchText).split(',');
}

function readWords(parts) {
  return splitWords(parts.join(' ')).slice(0, MAX_WORD_COUNT);
}

/**
 * The word lists that `text` can mean, most literal first. "Cafe, 1 Main St, Stowe" can also be
 * read without its street, or without the business.
 */
export function listReadings(text) {
  const parts = splitParts(text);
  const partLists = [parts];
  if (parts.length > 2 && isNumeric(parts[1].trim())) {
    partLists.push(parts.toSpliced(1, 1), parts.slice(1));
  }
  return partLists.map(readWords).filter((words) => words.length > 0);
}

/** The two sides of a `text` such as "coffee near Stowe", or null. */
export function splitProximityPhrase(text) {
  const match = /^(.+?) (?:near|in|around) (.+)$/i.exec(text);
  return match && { subjectText: match[1], anchorText: match[2] };
}

/** Broader readings of `words`: without an unknown house number, or without an unfinished last word. */
export function listPartialReadings(words) {
  if (words.length < 2) return [];
  if (!isNumeric(words[0])) return [words.slice(0, -1)];
  return [words.slice(1), words.slice(1, -1)].filter((reading) => reading.length > 0);
}
