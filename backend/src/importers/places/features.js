import { getBounds, getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { groupItems } from '@cavalcade/core/groupItems';
import { getNameKey } from '../../places/words.js';
import { getPoints } from '../areas/chains.js';
import { listAreaRelations } from '../areas/polygons.js';
import { getAliases, getPlaceKind, getPlaceName, SETTLEMENT_TYPES } from './placeTags.js';

// `duplicateRadiusM` merges a feature that is mapped twice, such as a node and an outline.
const KIND_SETTINGS = {
  town: { duplicateRadiusM: 6000 },
  pass: { importance: 0.7, duplicateRadiusM: 2000 },
  lake: { importance: 0.5, duplicateRadiusM: 3000 },
  peak: { importance: 0.45, duplicateRadiusM: 1000 },
  viewpoint: { importance: 0.45, duplicateRadiusM: 150 },
  park: { importance: 0.4, duplicateRadiusM: 3000 },
  coffee: { importance: 0.35, duplicateRadiusM: 100 },
  food: { importance: 0.35, duplicateRadiusM: 100 },
  fuel: { importance: 0.35, duplicateRadiusM: 100 },
  landmark: { importance: 0.25, duplicateRadiusM: 300 },
  address: { importance: 0, duplicateRadiusM: 300 },
};
const IMPORTANCE_PER_POPULATION_DIGIT = 0.03;

function getImportance(kind, tags) {
  if (kind !== 'town') return KIND_SETTINGS[kind].importance;
  const digitCount = Math.log10(Math.max(1, Number.parseInt(tags.population, 10) || 0));
  return SETTLEMENT_TYPES.get(tags.place).importance + IMPORTANCE_PER_POPULATION_DIGIT * digitCount;
}

/** `{ kind, name, aliases }` for the business or landmark that `tags` describe, and for its address. */
function describeTags(tags) {
  const descriptions = [];
  const kind = getPlaceKind(tags);
  const name = kind && getPlaceName(kind, tags);
  if (name) {
    descriptions.push({ kind, name, aliases: getAliases(tags), street: tags['addr:street'] });
  }
  if (tags['addr:housenumber'] && tags['addr:street']) {
    const address = `${tags['addr:housenumber']} ${tags['addr:street']}`;
    descriptions.push({ kind: 'address', name: address, aliases: [] });
  }
  return descriptions;
}

function createFeatures(extract, tags, nodeIds) {
  const descriptions = describeTags(tags);
  const points = descriptions.length > 0 ? getPoints(extract, nodeIds) : [];
  if (points.length === 0) return [];
  return descriptions.map((description) => ({
    ...description,
    ...getBoundsCenter(getBounds(points)),
    importance: getImportance(description.kind, tags),
    postalTown: tags['addr:city'],
    radiusM: SETTLEMENT_TYPES.get(tags.place)?.radiusM,
  }));
}

function removeNearDuplicates(sameNameFeatures) {
  const { duplicateRadiusM } = KIND_SETTINGS[sameNameFeatures[0].kind];
  const distinctFeatures = [];
  for (const feature of sameNameFeatures) {
    const isDuplicate = distinctFeatures.some(
      (other) => getDistanceM(feature, other) < duplicateRadiusM,
    );
    if (!isDuplicate) distinctFeatures.push(feature);
  }
  return distinctFeatures;
}

/** The towns, businesses, landmarks and addresses of `extract`. Of duplicates, the node is kept. */
export function collectFeatures(extract) {
  const features = [
    ...extract.taggedNodes.flatMap(({ id, tags }) => createFeatures(extract, tags, [id])),
    ...extract.ways.flatMap(({ refs, tags }) => createFeatures(extract, tags, refs)),
    ...listAreaRelations(extract, getPlaceKind).flatMap(({ tags, outerWays }) =>
      createFeatures(
        extract,
        tags,
        outerWays.flatMap((way) => way.refs),
      ),
    ),
  ];
  const groups = groupItems(features, ({ kind, name }) => `${kind} ${getNameKey(name)}`);
  return [...groups.values()].flatMap(removeNearDuplicates);
}
