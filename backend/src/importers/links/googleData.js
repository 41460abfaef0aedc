import { createLocatedStop } from './linkStops.js';

const TOKEN_PATTERN = /!(\d+[a-z])([^!]*)/g;
const DIRECTIONS_KEYS = { latKey: '2d', lonKey: '1d' };
const PIN_KEYS = { latKey: '3d', lonKey: '4d' };
const GEOCODE_BYTE_COUNT = 10;
const GEOCODE_LAT_TAG = 0x15;
const GEOCODE_LON_TAG = 0x1d;
const MICRODEGREES_PER_DEGREE = 1e6;

/**
 * Parses the `data=` path segment into a tree. A token is `!<field><type><value>`, and type `m`
 * opens a group that covers the next `value` tokens, nested ones included.
 */
export function parseDataTree(text) {
  const root = { children: [], lastIndex: Infinity };
  const openGroups = [root];
  [...text.matchAll(TOKEN_PATTERN)].forEach(([, key, value], index) => {
    while (openGroups.at(-1).lastIndex < index) openGroups.pop();
    const node = { key, value, children: [], lastIndex: index + Number(value) };
    openGroups.at(-1).children.push(node);
    if (key.endsWith('m')) openGroups.push(node);
  });
  return root;
}

function listNodes(parent, path) {
  let nodes = [parent];
  for (const key of path) {
    nodes = nodes.flatMap((node) => node.children.filter((child) => child.key === key));
  }
  return nodes;
}

function listPoints(parent, path, { latKey, lonKey }) {
  return listNodes(parent, path).map((group) => {
    const [lat] = listNodes(group, [latKey]);
    const [lon] = listNodes(group, [lonKey]);
    return createLocatedStop(lat?.value, lon?.value);
  });
}

/** For each path segment of a directions link: its `position`, and the `draggedPoints` after it. */
export function listDirectionsGroups(tree) {
  return listNodes(tree, ['4m', '4m', '1m']).map((group) => ({
    position:
      listPoints(group, ['2m'], DIRECTIONS_KEYS)[0] ?? listPoints(group, ['1m', '8m'], PIN_KEYS)[0],
    draggedPoints: listPoints(group, ['3m', '1m'], DIRECTIONS_KEYS),
  }));
}

/** The "Avoid" choices of a directions link. */
export function getDirectionsOptions(tree) {
  const isSet = (key) => listNodes(tree, ['4m', '4m', '2m', key])[0]?.value === '1';
  return { avoidMotorways: isSet('1b'), avoidTolls: isSet('2b'), avoidFerries: isSet('3b') };
}

/** The pin of a place link, if it has one. */
export function findPlacePin(tree) {
  return listPoints(tree, ['4m', '3m', '8m'], PIN_KEYS)[0];
}

/** The position in one entry of the `geocode` parameter, or null if it holds none. */
export function decodeGeocode(entry) {
  const bytes = Buffer.from(entry, 'base64url');
  if (bytes.length < GEOCODE_BYTE_COUNT) return null;
  if (bytes[0] !== GEOCODE_LAT_TAG || bytes[5] !== GEOCODE_LON_TAG) return null;
  return createLocatedStop(
    bytes.readInt32LE(1) / MICRODEGREES_PER_DEGREE,
    bytes.readInt32LE(6) / MICRODEGREES_PER_DEGREE,
  );
}
