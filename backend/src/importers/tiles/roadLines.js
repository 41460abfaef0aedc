import { groupItems } from '@cavalcade/core/groupItems';
import { joinWays } from '../areas/chains.js';

const ROAD_CLASS_BY_HIGHWAY = new Map([
  ['motorway', 'motorway'],
  ['trunk', 'primary'],
  ['primary', 'primary'],
  ['secondary', 'secondary'],
  ['tertiary', 'tertiary'],
  ['motorway_link', 'tertiary'],
  ['trunk_link', 'tertiary'],
  ['primary_link', 'tertiary'],
  ['secondary_link', 'tertiary'],
  ['tertiary_link', 'tertiary'],
  ['unclassified', 'minor'],
  ['residential', 'minor'],
  ['living_street', 'minor'],
  ['road', 'minor'],
  ['service', 'service'],
  ['track', 'service'],
]);

function getRoadProperties(tags) {
  const properties = { class: ROAD_CLASS_BY_HIGHWAY.get(tags.highway) };
  if (tags.name) properties.name = tags.name;
  if (tags.ref) properties.ref = tags.ref.split(/\s*;\s*/).join(' / ');
  return properties;
}

/** The roads of `extract` as `{ properties: { class, name, ref }, points }`, joined where those agree. */
export function collectRoadLines(extract) {
  const roadWays = extract.ways.filter(
    ({ tags }) => ROAD_CLASS_BY_HIGHWAY.has(tags.highway) && tags.area !== 'yes',
  );
  const groups = groupItems(roadWays, ({ tags }) => JSON.stringify(getRoadProperties(tags)));
  return [...groups.values()].flatMap((ways) => {
    const properties = getRoadProperties(ways[0].tags);
    return joinWays(extract, ways).map((points) => ({ properties, points }));
  });
}
