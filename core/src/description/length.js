import { secondsInHour } from 'date-fns/constants';
import { hasType, hasWord, listTermsBefore } from './terms.js';

// Anything longer is an odometer reading or a mistake.
const MAX_VALUE_BY_TYPE = { distance: 5_000_000, duration: 48 * secondsInHour };

/** Whether the quantity `term` measures the drive, unlike "leaving in 20 minutes" or "every hour". */
function isDriveLength(terms, term) {
  const [previous, beforePrevious] = listTermsBefore(terms, term.index);
  const isDelay = hasWord(previous, 'in') && hasType(beforePrevious, 'start');
  const isRate = hasWord(previous, 'every', 'per') || hasWord(terms[term.index + 1], 'per', 'ago');
  return !isDelay && !isRate && term.value >= 1 && term.value <= MAX_VALUE_BY_TYPE[term.type];
}

function readTotal(terms, term) {
  if (!term) return null;
  const isEachWay = hasWord(terms[term.index + 1], 'each') && hasWord(terms[term.index + 2], 'way');
  return Math.round(term.value * (isEachWay ? 2 : 1));
}

/** The distance and driving time in `terms`, apart from the `stopTerms` that describe stops. */
export function readLength(terms, stopTerms) {
  const excludedTerms = new Set(stopTerms);
  const [distance, duration] = ['distance', 'duration'].map((type) =>
    terms.find(
      (term) => hasType(term, type) && !excludedTerms.has(term) && isDriveLength(terms, term),
    ),
  );
  return {
    distanceM: readTotal(terms, distance),
    durationS: readTotal(terms, duration),
    usedTerms: [distance, duration],
  };
}
