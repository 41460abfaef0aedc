import { listIgnoredPhrases } from './ignoredPhrases.js';
import { readItinerary } from './itinerary.js';
import { readLength } from './length.js';
import { readTerms } from './lexer.js';
import { mergeNames } from './names.js';
import { readDirection, readMode, readRoadOptions } from './preferences.js';
import { readStopRequests } from './stopRequests.js';

/**
 * The constraints that the English `text` puts on a drive, and the phrases that were `ignored`.
 * Place names stay as typed. docs/describe.md lists the fields.
 */
export function parseDescription(text) {
  const terms = mergeNames(readTerms(text), text);
  const { mentions, ...itinerary } = readItinerary(terms);
  const stopRequests = readStopRequests(terms, mentions);
  const results = [
    itinerary,
    readLength(terms, stopRequests.usedTerms),
    readDirection(terms),
    readMode(terms, { hasDestination: itinerary.destination !== null || itinerary.isOutAndBack }),
    readRoadOptions(terms),
    stopRequests,
  ];
  const usedTerms = new Set(results.flatMap((result) => result.usedTerms));
  const { usedTerms: _usedTerms, ...constraints } = Object.assign({}, ...results);
  return { ...constraints, ignored: listIgnoredPhrases(terms, usedTerms, text) };
}
