import { getBounds, getBoundsCenter } from '@cavalcade/core/geometry/bounds';
import { getDistanceM } from '@cavalcade/core/geometry/distance';
import { createLine, getPointAt, sliceLine } from '@cavalcade/core/geometry/line';
import { simplifyPoints } from '@cavalcade/core/geometry/simplify';
import { groupItems } from '@cavalcade/core/groupItems';
import { collectRoadLines } from '../tiles/roadLines.js';
import { joinLabel } from './localities.js';
import { truncateName } from './placeTags.js';

const MAX_SECTION_LENGTH_M = 800;
const SECTION_TOLERANCE_M = 8;
const STREET_IMPORTANCE = 0.2;
const NUMBERED_ROAD_IMPORTANCE = 0.3;

function splitRoadLine({ properties, points }, findLocality) {
  const name = properties.name ?? properties.ref;
  const line = createLine(simplifyPoints(points, SECTION_TOLERANCE_M));
  const sectionCount = Math.ceil(line.lengthM / MAX_SECTION_LENGTH_M);
  const lengthM = line.lengthM / sectionCount;
  return Array.from({ length: sectionCount }, (_, index) => {
    const midpoint = getPointAt(line, (index + 0.5) * lengthM);
    return {
      name,
      ref: properties.ref,
      label: truncateName(joinLabel([name, findLocality(midpoint).town?.name])),
      midpoint,
      points: sliceLine(line, index * lengthM, (index + 1) * lengthM),
    };
  });
}

/** The named and numbered roads of `extract` in short sections, labelled "Main Street, Stowe". */
export function collectStreetSections(extract, findLocality) {
  return collectRoadLines(extract)
    .filter(({ properties }) => properties.name ?? properties.ref)
    .flatMap((roadLine) => splitRoadLine(roadLine, findLocality));
}

function createStreetFeature(sections) {
  const midpoints = sections.map((section) => section.midpoint);
  const center = getBoundsCenter(getBounds(midpoints));
  const distancesM = midpoints.map((midpoint) => getDistanceM(center, midpoint));
  const refs = new Set(sections.map((section) => section.ref).filter(Boolean));
  return {
    kind: 'street',
    name: sections[0].name,
    aliases: [...refs].map((ref) => `route highway ${ref}`),
    importance: refs.size > 0 ? NUMBERED_ROAD_IMPORTANCE : STREET_IMPORTANCE,
    ...midpoints[distancesM.indexOf(Math.min(...distancesM))],
  };
}

/** One searchable feature for each street in each town, at a point on the street. */
export function createStreetFeatures(sections) {
  return [...groupItems(sections, (section) => section.label).values()].map(createStreetFeature);
}
