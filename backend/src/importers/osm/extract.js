import { findLowerBound } from '@cavalcade/core/binarySearch';
import { Column } from '@cavalcade/core/graph/column';
import { readPbfFile } from './pbfReader.js';

// OSM stores coordinates with seven decimals.
const UNITS_PER_DEGREE = 1e7;

function sortNodes({ ids, lats, lons }) {
  if (ids.every((id, index) => index === 0 || ids[index - 1] <= id)) return { ids, lats, lons };
  const order = Uint32Array.from(ids.keys()).sort((left, right) => ids[left] - ids[right]);
  const reorderValues = (values) => values.map((_, index) => values[order[index]]);
  return { ids: reorderValues(ids), lats: reorderValues(lats), lons: reorderValues(lons) };
}

// A large extract has more nodes than a Map can hold, so they are kept in sorted typed arrays.
function createNodeLookup(nodes) {
  const { ids, lats, lons } = sortNodes(nodes);
  return function getNode(id) {
    const index = findLowerBound(ids, id);
    if (ids[index] !== id) return undefined;
    return { lat: lats[index] / UNITS_PER_DEGREE, lon: lons[index] / UNITS_PER_DEGREE };
  };
}

function countMembers(element) {
  return (element.refs ?? element.members ?? []).length;
}

/** One element for each id. Extracts can clip an element at their border, so the longest is kept. */
function removeDuplicates(elements) {
  return elements
    .sort((left, right) => left.id - right.id || countMembers(right) - countMembers(left))
    .filter((element, index) => element.id !== elements[index - 1]?.id);
}

function createExtractBuilder() {
  const ids = new Column(Float64Array);
  const lats = new Column(Int32Array);
  const lons = new Column(Int32Array);
  const taggedNodes = [];
  const ways = [];
  const relations = [];

  function addNode(node) {
    ids.push(node.id);
    lats.push(Math.round(node.lat * UNITS_PER_DEGREE));
    lons.push(Math.round(node.lon * UNITS_PER_DEGREE));
    if (node.tags && Object.keys(node.tags).length > 0) taggedNodes.push(node);
  }

  function addElement(element) {
    const { type, id, refs, members, tags = {} } = element;
    if (type === 'node') addNode(element);
    else if (type === 'way') ways.push({ type, id, refs, tags });
    else if (type === 'relation') relations.push({ type, id, members, tags });
  }

  function buildExtract() {
    return {
      getNode: createNodeLookup({ ids: ids.toArray(), lats: lats.toArray(), lons: lons.toArray() }),
      taggedNodes: removeDuplicates(taggedNodes),
      ways: removeDuplicates(ways),
      relations: removeDuplicates(relations),
    };
  }

  return { addElement, buildExtract };
}

/**
 * Indexes OSM `elements` as `{ getNode, taggedNodes, ways, relations }`. `getNode(id)` returns
 * `{ lat, lon }`, or undefined for a node beyond the extract's border.
 */
export function createExtract(elements) {
  const builder = createExtractBuilder();
  for (const element of elements) builder.addElement(element);
  return builder.buildExtract();
}

/** Reads the PBF files at `filePaths` into one extract, merged by OSM id. */
export async function readExtract(filePaths) {
  const builder = createExtractBuilder();
  for (const filePath of filePaths) await readPbfFile(filePath, builder.addElement);
  return builder.buildExtract();
}
