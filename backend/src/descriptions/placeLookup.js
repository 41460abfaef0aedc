import { InputError } from '@cavalcade/core/errors';
import { interpolatePoint } from '@cavalcade/core/geometry/line';
import { listSearchWords, splitWords } from '../places/words.js';
import { resolvePlace, searchPlaces } from '../services/places.js';

// A shorter name that is one letter off is as likely another town: "Boston" is not "Bolton".
const MIN_CORRECTED_NAME_LENGTH = 7;
const GEOGRAPHIC_KINDS = ['town', 'lake', 'pass', 'peak'];

function hasAllWords(place, name) {
  const placeWords = listSearchWords(`${place.name} ${place.detail}`);
  return splitWords(name).every((word) => placeWords.includes(word));
}

function hasSameInitials(place, name) {
  const [typedWords, placeWords] = [name, place.name].map(splitWords);
  return (
    typedWords.length === placeWords.length &&
    typedWords.every((word, index) => word[0] === placeWords[index][0])
  );
}

/** Whether `name` is only a word in the name of a street or business: "Boston" in "Boston Post Road". */
function isNamedAfter(place, name) {
  const isSingleWord = /^\p{L}+$/u.test(name);
  return isSingleWord && !GEOGRAPHIC_KINDS.includes(place.kind);
}

/** `{ place, isGuess }`, or `{ suggestion }` when no match is close enough to use unasked. */
async function lookUpPlace(context, name, near) {
  const clearMatch = await resolvePlace(context, { q: name, near });
  if (clearMatch) return { place: clearMatch };
  const [place] = await searchPlaces(context, {
    q: name,
    lat: near?.lat,
    lon: near?.lon,
    limit: 1,
  });
  if (place && hasAllWords(place, name) && !isNamedAfter(place, name)) return { place };
  const suggestion = place && hasSameInitials(place, name) ? place.name : undefined;
  if (suggestion && name.length >= MIN_CORRECTED_NAME_LENGTH) return { place, isGuess: true };
  // The town of an unknown business, or a name that a stray word follows.
  const shorterName = name.split(' in ')[1] ?? name.split(' ').slice(0, -1).join(' ');
  const town = shorterName && (await resolvePlace(context, { q: shorterName, near }));
  return town?.kind === 'town' ? { place: town, isGuess: true } : { suggestion };
}

/** The places that `words` name in a row, as dictation leaves them ("hyde park eden"), or null. */
async function splitNames(context, words, near) {
  if (words.length === 0) return [];
  for (let wordCount = words.length; wordCount > 0; wordCount--) {
    const name = words.slice(0, wordCount).join(' ');
    const place = await resolvePlace(context, { q: name, near });
    if (!GEOGRAPHIC_KINDS.includes(place?.kind)) continue;
    const otherNames = await splitNames(context, words.slice(wordCount), place);
    return otherNames && [name, ...otherNames];
  }
  return null;
}

async function listViaNames(context, typedNames, near) {
  const names = [];
  for (const name of typedNames) {
    names.push(...((await splitNames(context, name.split(' '), near)) ?? [name]));
  }
  return names;
}

function createPlaceError(name, suggestion) {
  return new InputError('placeNotFound', 'text names a place that is not in the road data', {
    name,
    suggestion,
  });
}

async function requireOrigin(context, origin) {
  if (!origin) throw new InputError('startRequired', 'origin is required when text names no start');
  if (await context.roadData.findRegion(origin)) return origin;
  throw new InputError('originOutsideRoadData', 'origin is outside every imported region');
}

/**
 * Finds the places that `constraints` name: `{ start, destination, via, notices }`. Each place keeps
 * its `typedName`. An unknown start or destination is an error; an unknown via place is a notice.
 */
export async function locatePlaces(context, constraints, origin) {
  const notices = [];

  async function findPlace(name, near, { isRequired }) {
    if (!name) return null;
    const { place, isGuess, suggestion } = await lookUpPlace(context, name, near);
    if (!place && isRequired) throw createPlaceError(name, suggestion);
    if (!place) notices.push({ code: 'placeSkipped', name });
    if (isGuess) notices.push({ code: 'placeGuessed', name, placeName: place.name });
    return place ? { ...place, typedName: name } : null;
  }

  const isStartRequired = !constraints.isStartGuessed || !origin;
  const start =
    (await findPlace(constraints.start, origin, { isRequired: isStartRequired })) ??
    (await requireOrigin(context, origin));
  const destination = await findPlace(constraints.destination, start, { isRequired: true });
  const via = [];
  for (const name of await listViaNames(context, constraints.via, start)) {
    const previous = via.at(-1) ?? start;
    const near = interpolatePoint(previous, destination ?? previous, 0.5);
    const isFarEnd = constraints.isOutAndBack && name === constraints.via.at(-1);
    const place = await findPlace(name, near, { isRequired: isFarEnd });
    if (place) via.push(place);
  }
  return { start, destination, via, notices };
}
