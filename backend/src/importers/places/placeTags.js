import { MAX_STOP_NAME_LENGTH } from '@cavalcade/core/schemas/route';

/** `importance` ranks search results, and `radiusM` is how far the settlement typically extends. */
export const SETTLEMENT_TYPES = new Map([
  ['city', { importance: 1.4, radiusM: 5000 }],
  ['town', { importance: 1.2, radiusM: 3500 }],
  ['village', { importance: 1, radiusM: 2500 }],
  ['suburb', { importance: 0.75, radiusM: 500 }],
  ['hamlet', { importance: 0.7, radiusM: 400 }],
]);

// The first rule that matches decides. A rule without `values` matches any value of its key.
const KIND_RULES = [
  { kind: 'town', key: 'place', values: [...SETTLEMENT_TYPES.keys()] },
  { kind: 'fuel', key: 'amenity', values: ['fuel'] },
  { kind: 'coffee', key: 'amenity', values: ['cafe'] },
  { kind: 'coffee', key: 'cuisine', values: ['coffee_shop'] },
  { kind: 'coffee', key: 'shop', values: ['coffee', 'bakery'] },
  { kind: 'food', key: 'amenity', values: ['restaurant', 'fast_food', 'pub', 'ice_cream'] },
  { kind: 'pass', key: 'mountain_pass', values: ['yes'] },
  { kind: 'pass', key: 'natural', values: ['saddle'] },
  { kind: 'peak', key: 'natural', values: ['peak', 'volcano'] },
  { kind: 'viewpoint', key: 'tourism', values: ['viewpoint'] },
  { kind: 'park', key: 'leisure', values: ['park', 'nature_reserve'] },
  { kind: 'park', key: 'boundary', values: ['national_park', 'protected_area'] },
  { kind: null, key: 'water', values: ['river', 'stream', 'canal', 'wastewater'] },
  { kind: 'lake', key: 'natural', values: ['water'] },
  { kind: 'lake', key: 'landuse', values: ['reservoir'] },
  { kind: 'landmark', key: 'natural', values: ['beach', 'bay', 'cape', 'cliff'] },
  { kind: 'landmark', key: 'place', values: ['locality', 'neighbourhood', 'island'] },
  { kind: 'landmark', key: 'highway', values: ['rest_area', 'services'] },
  { kind: 'landmark', key: 'aeroway', values: ['aerodrome'] },
  { kind: 'landmark', key: 'waterway', values: ['waterfall', 'dam'] },
  { kind: 'landmark', key: 'man_made', values: ['lighthouse'] },
  { kind: 'landmark', key: 'landuse', values: ['winter_sports'] },
  { kind: 'landmark', key: 'tourism' },
  { kind: 'landmark', key: 'amenity' },
  { kind: 'landmark', key: 'historic' },
  { kind: 'landmark', key: 'leisure' },
  { kind: 'landmark', key: 'shop' },
  { kind: 'landmark', key: 'craft' },
];

// Drivers stop at these even when the map gives them no name.
const GENERIC_NAMES = { fuel: 'Fuel station', viewpoint: 'Viewpoint' };
const ALIAS_TAGS = ['name:en', 'alt_name', 'short_name', 'official_name', 'brand'];

/** The place kind that the OSM `tags` describe, or null. */
export function getPlaceKind(tags) {
  const rule = KIND_RULES.find(
    ({ key, values }) => tags[key] && (values?.includes(tags[key]) ?? true),
  );
  return rule?.kind ?? null;
}

export function getPlaceName(kind, tags) {
  return tags.name || tags.brand || GENERIC_NAMES[kind];
}

export function getAliases(tags) {
  return ALIAS_TAGS.map((key) => tags[key]).filter(Boolean);
}

/** Shortens `name` so that it is valid as the name of a stop. */
export function truncateName(name) {
  return name.slice(0, MAX_STOP_NAME_LENGTH).toWellFormed();
}
