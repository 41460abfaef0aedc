import { getPointAt } from '@cavalcade/core/geometry/line';
import { EDGE_FLAG, MAX_SCENIC_SCORE, ROAD_CLASS } from '@cavalcade/core/graph/attributes';

const SAMPLE_SPACING_M = 150;
// Weighted meters of curve in each meter of a road that bends all the time.
const FULL_CURVATURE = 0.5;
const CURVATURE_SHARE = 0.85;
const WOODS_SHARE = 0.08;
const WATER_SHARE = 0.12;
const SCENIC_TAG_SHARE = 0.2;
const UNSCENIC_FLAGS = EDGE_FLAG.urban | EDGE_FLAG.motorway | EDGE_FLAG.tunnel | EDGE_FLAG.link;

function getCurvatureFraction(line, curveWeights) {
  let weightedM = 0;
  curveWeights.forEach((weight, index) => {
    weightedM += weight * (line.distancesM[index + 1] - line.distancesM[index]);
  });
  return Math.min(1, weightedM / line.lengthM / FULL_CURVATURE);
}

function getSettingScore(line, settingIndex) {
  const sampleCount = Math.ceil(line.lengthM / SAMPLE_SPACING_M);
  let score = 0;
  for (let index = 0; index < sampleCount; index++) {
    const { lat, lon } = getPointAt(line, ((index + 0.5) / sampleCount) * line.lengthM);
    if (settingIndex.isWooded(lat, lon)) score += WOODS_SHARE;
    if (settingIndex.isNearWater(lat, lon)) score += WATER_SHARE;
  }
  return score / sampleCount;
}

/** How good `line` on `road` is to drive, from 0 to MAX_SCENIC_SCORE: curves, woods and water. */
export function getScenicScore(road, line, curveWeights, settingIndex) {
  const isCountryRoad = !(road.flags & UNSCENIC_FLAGS) && road.roadClass < ROAD_CLASS.service;
  if (!isCountryRoad || line.lengthM === 0) return 0;
  const score =
    CURVATURE_SHARE * getCurvatureFraction(line, curveWeights) +
    getSettingScore(line, settingIndex) +
    (road.tags.scenic === 'yes' ? SCENIC_TAG_SHARE : 0);
  return Math.round(Math.min(1, score) * MAX_SCENIC_SCORE);
}
