import {
  analyzePlaces,
  deleteRegionPlaces,
  insertPlaces,
  insertPlaceWords,
  insertStreetSections,
} from '../../db/places.js';
import { isCorrectable, listDeletions } from '../../places/spelling.js';
import { buildTerms } from '../../places/terms.js';
import { collectFeatures } from './features.js';
import { createLocalityFinder, joinLabel } from './localities.js';
import { truncateName } from './placeTags.js';
import { collectStreetSections, createStreetFeatures } from './streets.js';

const COORDINATE_DECIMAL_COUNT = 6;

function createPlace(feature, { town, nearest }) {
  const { kind, name, importance } = feature;
  const townNames = kind === 'town' ? [] : [feature.postalTown, town?.name, nearest?.name];
  return {
    kind,
    name: truncateName(name),
    detail: joinLabel([townNames.find(Boolean), nearest?.stateCode]),
    importance,
    lat: Number(feature.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lon: Number(feature.lon.toFixed(COORDINATE_DECIMAL_COUNT)),
    terms: buildTerms({
      kind,
      names: [name, ...feature.aliases],
      addressNames: [feature.street, ...townNames],
      areaTerms: nearest?.areaTerms ?? [],
    }),
  };
}

function buildVocabulary(places) {
  const words = new Set(places.flatMap(({ terms }) => terms.map((term) => term.slice(1))));
  return [...words].filter(isCorrectable).map((word) => ({ word, deletions: listDeletions(word) }));
}

/** Replaces the searchable places and streets of `region` with those of `extract`. */
export async function importPlaces({ database }, { extract, region }) {
  const features = collectFeatures(extract);
  const towns = features.filter((feature) => feature.kind === 'town');
  const findLocality = createLocalityFinder(extract, towns);
  const sections = collectStreetSections(extract, findLocality);
  const places = [...features, ...createStreetFeatures(sections)].map((feature) =>
    createPlace(feature, findLocality(feature)),
  );
  await database.runTransaction(async () => {
    await deleteRegionPlaces(database, region.name);
    await insertPlaces(database, region.name, places);
    await insertPlaceWords(database, region.name, buildVocabulary(places));
    await insertStreetSections(database, region.name, sections);
    await analyzePlaces(database);
  });
}
