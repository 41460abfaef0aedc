import { isNumeric, listSearchWords } from './words.js';

/** A stored search term is one of these prefixes followed by a normalized word. */
export const TERM_PREFIX = { name: '=', category: '#', address: '@', area: '~' };

const CATEGORY_TEXT_BY_KIND = {
  town: 'town village city',
  fuel: 'fuel gas gasoline petrol station stations',
  food: 'food restaurant restaurants lunch dinner',
  coffee: 'coffee cafe cafes shop shops',
  viewpoint: 'viewpoint viewpoints scenic view overlook lookout',
  pass: 'pass passes',
  peak: 'peak peaks summit',
  park: 'park parks',
  lake: 'lake lakes',
};

function createTerms(prefix, texts) {
  return texts
    .filter(Boolean)
    .flatMap(listSearchWords)
    .map((word) => prefix + word);
}

/** The terms of the state and country called `areaNames`. */
export function buildAreaTerms(areaNames) {
  return createTerms(TERM_PREFIX.area, areaNames);
}

/** The terms of a place of `kind` called `names`. `addressNames` are its street and towns. */
export function buildTerms({ kind, names, addressNames = [], areaTerms = [] }) {
  const terms = [
    ...createTerms(TERM_PREFIX.name, names),
    ...createTerms(TERM_PREFIX.category, [CATEGORY_TEXT_BY_KIND[kind]]),
    ...createTerms(TERM_PREFIX.address, addressNames),
    ...areaTerms,
  ];
  return [...new Set(terms)];
}

/** Query tokens `{ word, isPrefix, corrections }`. A number is complete unless it is being typed. */
export function createTokens(words) {
  return words.map((word, index) => ({
    word,
    isPrefix: !isNumeric(word) || index === words.length - 1,
    corrections: [],
  }));
}

// Words hold only letters and digits, so they need no escaping inside the quotes.
function listOperands(prefix, { word, isPrefix, corrections = [] }) {
  const exactOperands = corrections.map((correction) => `'${prefix}${correction}'`);
  return [`'${prefix}${word}'${isPrefix ? ':*' : ''}`, ...exactOperands];
}

function listSubjectOperands(token) {
  return [...listOperands(TERM_PREFIX.name, token), ...listOperands(TERM_PREFIX.category, token)];
}

function listTokenOperands(token) {
  return [
    ...listSubjectOperands(token),
    ...listOperands(TERM_PREFIX.address, token),
    // Every place of a state shares its area terms, so a prefix of one would read the whole index.
    ...listOperands(TERM_PREFIX.area, { word: token.word }),
  ];
}

/** A PostgreSQL tsquery that requires each of `tokens` in the name or category. */
export function buildSubjectQuery(tokens) {
  return tokens.map((token) => `(${listSubjectOperands(token).join(' | ')})`).join(' & ');
}

/** A PostgreSQL tsquery that requires each of `tokens`, and one of them in the name or category. */
export function buildTermQuery(tokens) {
  const subjectClause = tokens.flatMap(listSubjectOperands);
  const tokenClauses = tokens.length > 1 ? tokens.map(listTokenOperands) : [];
  return [subjectClause, ...tokenClauses].map((clause) => `(${clause.join(' | ')})`).join(' & ');
}
