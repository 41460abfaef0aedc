import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { ROAD_COLORS } from '@cavalcade/core/map/palette';
import i18n from '../i18n/i18n';

const CURVE_GRADES = [
  { minFraction: 0.2, key: 'veryTwisty' },
  { minFraction: 0.1, key: 'twisty' },
  { minFraction: 0, key: 'sweeping' },
];

export function formatRating(ratingAvg) {
  return ratingAvg.toFixed(1);
}

/** For a computed road only. Catalog lines are too coarse for their curves to be measured. */
export function describeCurves({ curveDistanceM, lengthM }) {
  const grade = CURVE_GRADES.find(({ minFraction }) => curveDistanceM / lengthM >= minFraction);
  return i18n.t(`discover.curves.${grade.key}`);
}

/** The color that links the road at `index` of a list with its line on the map. */
export function getRoadColor(index) {
  return ROAD_COLORS[index % ROAD_COLORS.length];
}

/** One map line for each part of `road`. */
export function createRoadLines(road) {
  return road.parts.map((geometry, index) => ({
    id: `${road.id}/${index}`,
    roadId: road.id,
    points: decodePolyline(geometry),
  }));
}
