import Flatbush from 'flatbush';
import { readSections } from './format.js';

/** Opens the graph file in `buffer`, an ArrayBuffer or SharedArrayBuffer, without copying it. */
export function openGraph(buffer) {
  const sections = readSections(buffer);
  const [south, west, north, east] = sections.boundsDegrees;
  return {
    ...sections,
    buffer,
    nodeCount: sections.nodeDegrees.length,
    edgeCount: sections.edgeLengthsM.length,
    arcCount: sections.arcHeads.length,
    bounds: { south, west, north, east },
    spatialIndex: Flatbush.from(buffer, sections.spatialIndexBytes.byteOffset),
  };
}
