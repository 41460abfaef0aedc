import { getBoundsAround } from '@cavalcade/core/geometry/bounds';
import { formatCoordinates, parseCoordinates } from '@cavalcade/core/geometry/coordinates';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { DEFAULT_PLACE_COUNT, MAX_PLACE_QUERY_LENGTH } from '@cavalcade/core/schemas/place';
import {
  selectCandidates,
  selectNearestPlaces,
  selectSimilarWords,
  selectSurroundings,
  selectTowns,
} from '../db/places.js';
import {
  listPartialReadings,
  listReadings,
  splitProximityPhrase,
} from '../places/queryReadings.js';
import { rankCandidates, selectClearMatch } from '../places/ranking.js';
import { isCorrectable, isMisspelling, listDeletions } from '../places/spelling.js';
import { buildTermQuery, createTokens } from '../places/terms.js';

// A point within this distance of a place takes its name.
const NAMING_RADIUS_M_BY_KIND = {
  coffee: 25,
  food: 25,
  landmark: 25,
  fuel: 40,
  viewpoint: 80,
  peak: 100,
  pass: 200,
};
const TOWN_CENTER_RADIUS_M = 120;
const STREET_RADIUS_M = 400;
const TOWN_RADIUS_M = 10_000;

function toPlace({ name, detail, kind, lat, lon }) {
  return { name, detail, kind, lat, lon };
}

async function findCandidates(context, tokens, near) {
  const candidates = await selectCandidates(context.database, buildTermQuery(tokens), near);
  return rankCandidates(candidates, tokens, near);
}

/** The candidates of the first of `tokenLists` that has any. */
async function findFirstCandidates(context, tokenLists, near) {
  for (const tokens of tokenLists) {
    const candidates = await findCandidates(context, tokens, near);
    if (candidates.length > 0) return candidates;
  }
  return [];
}

async function createCorrectedTokens(context, allWords) {
  const words = allWords.filter(isCorrectable);
  const deletions = words.flatMap(listDeletions);
  const similarWords = await selectSimilarWords(context.database, { words, deletions });
  return createTokens(allWords).map((token) => ({
    ...token,
    corrections: similarWords.filter((word) => isMisspelling(token.word, word)),
  }));
}

async function searchText(context, text, near) {
  const readings = listReadings(text);
  const candidates = await findFirstCandidates(context, readings.map(createTokens), near);
  if (candidates.length > 0 || readings.length === 0) return candidates;
  const correctedTokens = await createCorrectedTokens(context, readings[0]);
  const partialTokenLists = listPartialReadings(readings[0]).map(createTokens);
  return findFirstCandidates(context, [correctedTokens, ...partialTokenLists], near);
}

/** Reads "coffee near Stowe" as a search for "coffee" around Stowe. */
async function searchAroundAnchor(context, text, near) {
  const phrase = splitProximityPhrase(text);
  const anchor = phrase && (await resolvePlace(context, { q: phrase.anchorText, near }));
  return anchor ? searchText(context, phrase.subjectText, anchor) : searchText(context, text, near);
}

/** Places that match the typed text `q`, best first, preferring those near `lat` and `lon`. */
export async function searchPlaces(context, { q, lat, lon, limit = DEFAULT_PLACE_COUNT }) {
  if (q.length > MAX_PLACE_QUERY_LENGTH) return [];
  const point = parseCoordinates(q);
  if (point) {
    const [detail] = await nameLocations(context, [point]);
    return [
      { name: formatCoordinates(point), detail: detail ?? '', kind: 'coordinates', ...point },
    ];
  }
  const candidates = await searchAroundAnchor(context, q, lat === undefined ? null : { lat, lon });
  return candidates.slice(0, limit).map(toPlace);
}

/**
 * The one place that `q` names in full, or null if there is none or several. It corrects no typos,
 * because nobody confirms the result: "Boston" must not become "Bolton".
 */
export async function resolvePlace(context, { q, near }) {
  if (q.length > MAX_PLACE_QUERY_LENGTH) return null;
  for (const words of listReadings(q)) {
    const tokens = createTokens(words).map((token) => ({ ...token, isPrefix: false }));
    const match = selectClearMatch(await findCandidates(context, tokens, near), tokens);
    if (match) return toPlace(match);
  }
  return null;
}

function chooseName(point, { town, place, streetLabel, streetDistanceM }) {
  const townDistanceM = town ? getDistanceM(point, town) : Infinity;
  const placeRadiusM = place ? Math.min(NAMING_RADIUS_M_BY_KIND[place.kind], townDistanceM) : 0;
  if (place && getDistanceM(point, place) < placeRadiusM) return place.name;
  if (townDistanceM <= TOWN_CENTER_RADIUS_M) return town.name;
  if (streetLabel && streetDistanceM <= STREET_RADIUS_M) return streetLabel;
  return townDistanceM <= TOWN_RADIUS_M ? town.name : null;
}

/** Reverse geocodes `points` in one query. A point outside the imported data is named null. */
export async function nameLocations(context, points) {
  const placeKinds = Object.keys(NAMING_RADIUS_M_BY_KIND);
  const surroundings = await selectSurroundings(context.database, points, placeKinds);
  return points.map((point, index) => chooseName(point, surroundings[index]));
}

/** Places of `kind` within `radiusM` of `point`, nearest first, each with its `distanceM`. */
export async function findPlacesNear(
  context,
  { kind, point, radiusM, limit = DEFAULT_PLACE_COUNT },
) {
  const bounds = getBoundsAround(point, radiusM);
  const places = await selectNearestPlaces(context.database, { kind, point, bounds, limit });
  return places
    .map((place) => ({ ...place, distanceM: Math.round(getDistanceM(point, place)) }))
    .filter((place) => place.distanceM <= radiusM);
}

/** The settlements of the region `regionName`, largest first. */
export function listTowns(context, regionName) {
  return selectTowns(context.database, regionName);
}
