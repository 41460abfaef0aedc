// Each reader returns `{ type: 'distance' | 'duration', value, endIndex }`, or null.
import { secondsInHour, secondsInMinute } from 'date-fns/constants';
import { METERS_PER_KILOMETER, METERS_PER_MILE } from '../geometry/units.js';
import { readAddedFraction, readNumber } from './numbers.js';
import { createPhraseTable, matchPhrase } from './phraseTable.js';

const UNITS = createPhraseTable([
  { type: 'duration', scale: secondsInHour, phrases: 'h, hr, hrs, hour, hours, hourish' },
  { type: 'duration', scale: secondsInMinute, phrases: 'm, min, mins, minute, minutes' },
  { type: 'distance', scale: METERS_PER_MILE, phrases: 'mi, mile, miles, miler' },
  { type: 'distance', scale: 1000 * METERS_PER_MILE, phrases: 'k miles, thousand miles' },
  {
    type: 'distance',
    scale: METERS_PER_KILOMETER,
    phrases: `k, ks, km, kms, kay, kays, clicks, klicks, kilometer, kilometers, kilometre,
      kilometres`,
  },
]);
const IDIOMS = createPhraseTable([
  { type: 'duration', value: 4 * secondsInHour, phrases: 'half day, half a day, a half day' },
  { type: 'duration', value: 6 * secondsInHour, phrases: 'all day, full day, whole day, day long' },
]);
// What can stand between a number and its unit: "half an hour", "50 or so miles".
const INFIXES = createPhraseTable([
  { phrases: 'a, an, of a, of an, ish, odd, or so, or more, plus, and, good, full, solid, more' },
]);
const RANGE_WORDS = new Set(['to', 'or', '-', 'maybe']);
// The minutes that people leave without a unit: "an hour fifteen".
const ROUND_MINUTES = new Set([15, 20, 30, 40, 45]);

function readUnit(tokens, index) {
  return matchPhrase(UNITS, tokens, matchPhrase(INFIXES, tokens, index)?.endIndex ?? index);
}

function readImpliedOne(tokens, index) {
  const endIndex = ['a', 'an'].includes(tokens[index]?.word) ? index + 1 : index;
  const isHour = ['hour', 'hr', 'hourish'].includes(tokens[endIndex]?.word);
  const isPossessive = endIndex > index && tokens[endIndex]?.word === 'hours';
  return isHour || isPossessive ? { value: 1, endIndex } : null;
}

/** The rest of "an hour and a half", "2h30" or "1 hour and 20 minutes", with `value` in seconds. */
function readHourRemainder(tokens, index) {
  const fraction = readAddedFraction(tokens, index);
  if (fraction && tokens[fraction.endIndex]?.word !== 'way') {
    return { ...fraction, value: fraction.value * secondsInHour };
  }
  const minutes = readNumber(tokens, tokens[index]?.word === 'and' ? index + 1 : index);
  if (!minutes || minutes.value >= 60) return null;
  const value = minutes.value * secondsInMinute;
  const unit = matchPhrase(UNITS, tokens, minutes.endIndex);
  if (unit) return unit.scale === secondsInMinute ? { value, endIndex: unit.endIndex } : null;
  const isMinutes = tokens[index].isAttached || ROUND_MINUTES.has(minutes.value);
  return isMinutes ? { value, endIndex: minutes.endIndex } : null;
}

function readAmount(tokens, index) {
  const number = readNumber(tokens, index) ?? readImpliedOne(tokens, index);
  const unit = number && readUnit(tokens, number.endIndex);
  if (!unit) return null;
  const amount = { ...unit, value: number.value * unit.scale };
  const remainder = unit.scale === secondsInHour && readHourRemainder(tokens, unit.endIndex);
  if (!remainder) return amount;
  return { ...amount, value: amount.value + remainder.value, endIndex: remainder.endIndex };
}

/** Reads "1:30 hours". Without the unit it is a time of day. */
function readClockDuration(tokens, index) {
  const match = /^(\d):(\d\d)$/.exec(tokens[index].word);
  const unit = match && matchPhrase(UNITS, tokens, index + 1);
  if (unit?.scale !== secondsInHour) return null;
  return { ...unit, value: Number(match[1]) * secondsInHour + Number(match[2]) * secondsInMinute };
}

/** The index of a range's upper bound, where its lower bound spans `startIndex` to `endIndex`. */
function findUpperBoundIndex(tokens, startIndex, endIndex) {
  const token = tokens[endIndex];
  if (token?.isHyphenated && !RANGE_WORDS.has(token.word)) return endIndex;
  const isBetween = tokens[startIndex - 1]?.word === 'between' && token?.word === 'and';
  return isBetween || RANGE_WORDS.has(token?.word) ? endIndex + 1 : null;
}

/** The middle of "2-3 hours", "an hour or two" or "between 90 minutes and 2 hours". */
function readRange(tokens, index) {
  const lower = readAmount(tokens, index) ?? readNumber(tokens, index);
  const boundIndex = lower && findUpperBoundIndex(tokens, index, lower.endIndex);
  if (!boundIndex) return null;
  const isArticle = tokens[boundIndex]?.word === 'a' && tokens[boundIndex + 1]?.word === 'hundred';
  const upperIndex = isArticle ? boundIndex + 1 : boundIndex;
  const upper = readAmount(tokens, upperIndex) ?? readNumber(tokens, upperIndex);
  if (!upper) return null;
  const { type, scale } = upper.type ? upper : lower;
  if (!type || (lower.type ?? type) !== type) return null;
  const [minimum, maximum] = [lower, upper].map((bound) => bound.value * (bound.type ? 1 : scale));
  if (minimum >= maximum) return null;
  return { type, value: (minimum + maximum) / 2, endIndex: upper.endIndex };
}

/** The distance in meters or the duration in seconds that starts at `tokens[index]`. */
export function readQuantity(tokens, index) {
  return (
    matchPhrase(IDIOMS, tokens, index) ??
    readClockDuration(tokens, index) ??
    readRange(tokens, index) ??
    readAmount(tokens, index)
  );
}
