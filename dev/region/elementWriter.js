import { getMetersPerLonDegree, METERS_PER_DEGREE } from '@cavalcade/core/geometry/distance';
import { CENTER } from './plan.js';

/** Collects OSM elements. Ways that share a position object share its node, which makes a junction. */
export function createElementWriter() {
  const elements = [];
  const nodesByPosition = new Map();

  function addElement(fields) {
    const element = { id: elements.length + 1, ...fields };
    elements.push(element);
    return element;
  }

  function addNode(position, tags) {
    if (!nodesByPosition.has(position)) {
      const lat = CENTER.lat + position.y / METERS_PER_DEGREE;
      const lon = CENTER.lon + position.x / getMetersPerLonDegree(CENTER.lat);
      nodesByPosition.set(position, addElement({ type: 'node', lat, lon, tags: {} }));
    }
    const node = nodesByPosition.get(position);
    Object.assign(node.tags, tags);
    return node.id;
  }

  function addWay(positions, tags) {
    const refs = positions.map((position) => addNode(position));
    return addElement({ type: 'way', refs, tags }).id;
  }

  function addRelation(members, tags) {
    addElement({ type: 'relation', members, tags });
  }

  return { elements, addNode, addWay, addRelation };
}
