import { getPathLengthM } from '@cavalcade/core/geometry/distance';
import { createLine, getPointAt } from '@cavalcade/core/geometry/line';
import { EDGE_FLAG, ROAD_CLASS } from '@cavalcade/core/graph/attributes';
import { createSettingIndex } from '../areas/settingIndex.js';
import { getCarAccess } from './access.js';
import { getCurveWeight, getSegmentRadiiM } from './curvature.js';
import { createDrivingSideIndex } from './drivingSide.js';
import { getDrivingDurationS, getFerryDurationS, getNodeDelayS } from './durations.js';
import { getScenicScore } from './scenicScore.js';
import { createUrbanIndex } from './urbanIndex.js';

/** Ramps, roundabouts, car parks and street corners bend without being good to drive. */
function hasScoredCurves({ roadClass, flags }) {
  if (flags & (EDGE_FLAG.link | EDGE_FLAG.roundabout)) return false;
  return roadClass < (flags & EDGE_FLAG.urban ? ROAD_CLASS.unclassified : ROAD_CLASS.service);
}

function isPrivateBarrier(tags) {
  return Boolean(tags?.barrier) && getCarAccess(tags) === 'restricted';
}

/** The edges on both sides of a junction each take half of its delay. */
function sumDelaysS(nodeTags) {
  let delayS = 0;
  nodeTags.forEach((tags, index) => {
    const share = index === 0 || index === nodeTags.length - 1 ? 0.5 : 1;
    if (tags) delayS += share * getNodeDelayS(tags);
  });
  return delayS;
}

/** Coincident nodes have no bearing between them, which would read as a sharp corner. */
function removeCoincidentPoints(points) {
  const distinctPoints = points.filter(
    ({ lat, lon }, index) => lat !== points[index - 1]?.lat || lon !== points[index - 1].lon,
  );
  return distinctPoints.length > 1 ? distinctPoints : points;
}

/**
 * Returns `createEdgeRecord(way, road, refs, heads)`, which describes the part `refs` of `way`.
 * `road` holds the way's attributes, and `heads` the end nodes of the forward and backward arc.
 */
export function createEdgeFactory(extract, tagsByNodeId) {
  const settingIndex = createSettingIndex(extract);
  const isUrban = createUrbanIndex(extract);
  const isLeftHandTraffic = createDrivingSideIndex();

  function getLocalFlags(line, nodeTags) {
    const middle = getPointAt(line, line.lengthM / 2);
    let flags = 0;
    if (isUrban(middle)) flags |= EDGE_FLAG.urban;
    if (isLeftHandTraffic(middle)) flags |= EDGE_FLAG.leftHandTraffic;
    if (nodeTags.some(isPrivateBarrier)) flags |= EDGE_FLAG.restricted;
    return flags;
  }

  function getCrossingDurationS(way, line) {
    const wayLengthM = getPathLengthM(way.refs.map(extract.getNode).filter(Boolean));
    return (getFerryDurationS(way.tags, wayLengthM) * line.lengthM) / (wayLengthM || 1);
  }

  return function createEdgeRecord(way, wayRoad, refs, heads) {
    const line = createLine(removeCoincidentPoints(refs.map(extract.getNode)));
    const nodeTags = refs.map((id) => tagsByNodeId.get(id));
    const road = { ...wayRoad, flags: wayRoad.flags | getLocalFlags(line, nodeTags) };
    const radiiM = getSegmentRadiiM(line.points);
    const curveWeights = hasScoredCurves(road) ? radiiM.map(getCurveWeight) : [];

    function getDurationS({ isOpen, speedLimitKph }) {
      if (!isOpen) return Infinity;
      if (road.roadClass === ROAD_CLASS.ferry) return getCrossingDurationS(way, line);
      return getDrivingDurationS(road, speedLimitKph, line, radiiM) + sumDelaysS(nodeTags);
    }

    return {
      points: line.points,
      curveWeights,
      roadClass: road.roadClass,
      flags: road.flags,
      scenicScore: getScenicScore(road, line, curveWeights, settingIndex),
      roadName: road.roadName,
      roadRef: road.roadRef,
      arcs: road.directions.map((direction, index) => ({
        head: heads[index],
        durationS: getDurationS(direction),
        speedLimitKph: direction.speedLimitKph,
        destination: direction.destination,
      })),
    };
  };
}
