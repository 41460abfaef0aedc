import { groupItems } from '@cavalcade/core/groupItems';
import { getCountry } from '../../countries.js';
import { buildAreaTerms } from '../../places/terms.js';
import { splitWords } from '../../places/words.js';
import { createPointIndex } from '../../pointIndex.js';
import { STATE_NAMES_BY_COUNTRY } from './stateNames.js';

// Extracts rarely hold a whole state boundary, so these tags of nearby features are read instead.
const STATE_TAGS = [
  'addr:state',
  'addr:province',
  'gnis:ST_alpha',
  'tiger:county',
  'is_in:state',
  'is_in:province',
  'is_in',
];
const NEARBY_HINT_COUNT = 9;

function collectStateHints(extract) {
  const hints = [];
  for (const element of [...extract.taggedNodes, ...extract.ways]) {
    const key = STATE_TAGS.find((name) => element.tags[name]);
    const point = key && extract.getNode(element.refs?.[0] ?? element.id);
    if (point) hints.push({ ...point, text: element.tags[key] });
  }
  return hints;
}

function findStateCode(text, stateNames) {
  const parts = text.toUpperCase().split(/\s*[,;:]\s*/);
  const codes = Object.keys(stateNames);
  // Codes take precedence, because "Washington, VT" names a county.
  return (
    codes.find((code) => parts.includes(code)) ??
    codes.find((code) => parts.includes(stateNames[code].toUpperCase()))
  );
}

function findMostFrequentStateCode(hints, stateNames) {
  const codes = hints.map(({ text }) => findStateCode(text, stateNames)).filter(Boolean);
  const groups = [...groupItems(codes, (code) => code).values()];
  return groups.sort((left, right) => right.length - left.length)[0]?.[0];
}

/** "PEI" for "Prince Edward Island". Shorter names are not known by their initials. */
function getAcronym(name = '') {
  const words = splitWords(name);
  return words.length > 2 ? words.map((word) => word[0]).join('') : undefined;
}

/** Returns `findArea(point)`, giving its `stateCode` and the `areaTerms` of its state and country. */
export function createAreaFinder(extract) {
  const findNearestHints = createPointIndex(collectStateHints(extract));
  return function findArea(point) {
    const { iso1A2, iso1A3, nameEn } = getCountry(point);
    const stateNames = STATE_NAMES_BY_COUNTRY[iso1A2] ?? {};
    const stateCode = findMostFrequentStateCode(
      findNearestHints(point, NEARBY_HINT_COUNT),
      stateNames,
    );
    const fullNames = [stateNames[stateCode], nameEn];
    const codes = [stateCode, iso1A2, iso1A3, ...fullNames.map(getAcronym)];
    return { stateCode, areaTerms: buildAreaTerms([...codes, ...fullNames]) };
  };
}
