import { getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { selectRoads } from '../db/roads.js';
import { listReadings, splitProximityPhrase } from '../places/queryReadings.js';
import { buildSubjectQuery, createTokens } from '../places/terms.js';
import { resolvePlace } from './places.js';

const PLACE_RADIUS_M = 25_000;

/** "Road" is in most names, so matching it would read most of the index and narrow nothing. */
function removeGenericEnding(words) {
  return words.length > 1 && 'road'.startsWith(words.at(-1)) ? words.slice(0, -1) : words;
}

async function hasMatchingRoad(context, termQuery) {
  return (await selectRoads(context.database, { termQuery }, { limit: 1 })).length > 0;
}

/**
 * The `selectRoads` filter that the typed text `q` stands for. A town means the roads around it, and
 * so does any other place after which no road is named. Other text is matched with road names.
 */
export async function createSearchFilter(context, q, near) {
  const [words] = listReadings(q);
  if (!words) return {};
  const termQuery = buildSubjectQuery(createTokens(removeGenericEnding(words)));
  const place = await resolvePlace(context, { q: splitProximityPhrase(q)?.anchorText ?? q, near });
  if (!place || (place.kind !== 'town' && (await hasMatchingRoad(context, termQuery)))) {
    return { termQuery };
  }
  return { near: place, bounds: getBoundsAround(place, PLACE_RADIUS_M) };
}
