import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { getMean } from '@cavalcade/core/sums';
import { TERM_PREFIX } from './terms.js';
import { listSynonyms, splitWords } from './words.js';

const EXACT_QUALITY = 1;
const PREFIX_QUALITY = 0.75;
const CORRECTED_QUALITY = 0.6;
const ROLE_WEIGHTS = { name: 1, category: 1, address: 0.95, area: 0.95 };
const QUALITY_WEIGHT = 2;
const COVERAGE_WEIGHT = 1.5;
const DISTANCE_WEIGHT = 0.25;
const DISTANCE_SCALE_M = 2000;
const SAME_PLACE_RADIUS_M = 3000;
// The score margin of a town over a hamlet, or of a place that is about three times nearer.
const MIN_SCORE_MARGIN = 0.24;

function getMatchQuality(token, words) {
  if (words.includes(token.word)) return EXACT_QUALITY;
  if (token.isPrefix && words.some((word) => word.startsWith(token.word))) return PREFIX_QUALITY;
  return token.corrections.some((word) => words.includes(word)) ? CORRECTED_QUALITY : 0;
}

function getRoleQuality(token, terms, role) {
  const words = terms.filter((term) => term[0] === TERM_PREFIX[role]).map((term) => term.slice(1));
  return getMatchQuality(token, words) * ROLE_WEIGHTS[role];
}

function getMeanQuality({ terms }, tokens) {
  const qualities = tokens.map((token) =>
    Math.max(...Object.keys(ROLE_WEIGHTS).map((role) => getRoleQuality(token, terms, role))),
  );
  return getMean(qualities);
}

function isWordMatched(word, tokens) {
  return tokens.some((token) => getMatchQuality(token, listSynonyms(word)) > 0);
}

/** The share of the words of `name` that `tokens` match. */
function getNameCoverage(name, tokens) {
  const words = splitWords(name);
  return words.filter((word) => isWordMatched(word, tokens)).length / Math.max(1, words.length);
}

/** Whether `tokens` ask for any place of the candidate's kind, as in "coffee" or "gas in Stowe". */
function isCategoryMatch({ terms }, tokens) {
  const otherTokens = tokens.filter(({ word }) => !terms.includes(TERM_PREFIX.category + word));
  const isLocality = (token) =>
    getRoleQuality(token, terms, 'address') > 0 || getRoleQuality(token, terms, 'area') > 0;
  return otherTokens.length < tokens.length && otherTokens.every(isLocality);
}

function computeScore(candidate, tokens, near) {
  const coverage = isCategoryMatch(candidate, tokens) ? 1 : getNameCoverage(candidate.name, tokens);
  const distanceM = near ? getDistanceM(near, candidate) : 0;
  return (
    QUALITY_WEIGHT * getMeanQuality(candidate, tokens) +
    COVERAGE_WEIGHT * coverage +
    candidate.importance -
    DISTANCE_WEIGHT * Math.log1p(distanceM / DISTANCE_SCALE_M)
  );
}

/** `candidates` with a `score` for match quality, importance and distance from `near`, best first. */
export function rankCandidates(candidates, tokens, near) {
  return candidates
    .map((candidate) => ({ ...candidate, score: computeScore(candidate, tokens, near) }))
    .sort((left, right) => right.score - left.score || left.name.localeCompare(right.name));
}

/** The entry of `rankedCandidates` whose whole name is in `tokens`, unless another is as likely. */
export function selectClearMatch(rankedCandidates, tokens) {
  const matches = rankedCandidates.filter(({ name }) => getNameCoverage(name, tokens) === 1);
  const [best] = matches;
  const isElsewhere = (candidate) => getDistanceM(best, candidate) > SAME_PLACE_RADIUS_M;
  if (!best || isElsewhere(rankedCandidates[0])) return null;
  const secondBest = matches.find(isElsewhere);
  return secondBest && best.score - secondBest.score < MIN_SCORE_MARGIN ? null : best;
}
