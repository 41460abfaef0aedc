import { decodeLine, findSegmentIndex, getPointAt } from '../geometry/line.js';
import { encodePolyline } from '../geometry/polyline.js';

function getFraction(partM, wholeM) {
  return wholeM > 0 ? Math.min(1, partM / wholeM) : 0;
}

function splitSpans(spans, line, segmentIndex, offsetM) {
  const spanIndex = spans.findIndex((span) => span.endIndex > segmentIndex);
  const span = spans[spanIndex];
  const spanStartM = line.distancesM[spans[spanIndex - 1]?.endIndex ?? 0];
  const fraction = getFraction(offsetM - spanStartM, line.distancesM[span.endIndex] - spanStartM);
  const laterSpans = [
    { ...span, durationS: span.durationS * (1 - fraction) },
    ...spans.slice(spanIndex + 1),
  ];
  return [
    [
      ...spans.slice(0, spanIndex),
      { ...span, endIndex: segmentIndex + 1, durationS: span.durationS * fraction },
    ],
    laterSpans.map((laterSpan) => ({ ...laterSpan, endIndex: laterSpan.endIndex - segmentIndex })),
  ];
}

/** Cuts `leg` at `offsetM` from its start. Returns the `point` of the cut and the two `legs`. */
export function splitLeg(leg, offsetM) {
  const line = decodeLine(leg.geometry);
  const segmentIndex = findSegmentIndex(line, offsetM);
  const point = getPointAt(line, offsetM);
  const [firstSpans, secondSpans] = splitSpans(leg.spans, line, segmentIndex, offsetM);
  // A leg stores only its total of curves, which is divided by length.
  const firstCurveDistanceM = leg.curveDistanceM * getFraction(offsetM, line.lengthM);
  const firstLeg = {
    ...leg,
    geometry: encodePolyline([...line.points.slice(0, segmentIndex + 1), point]),
    curveDistanceM: firstCurveDistanceM,
    maneuvers: leg.maneuvers.filter((maneuver) => maneuver.pointIndex <= segmentIndex),
    spans: firstSpans,
  };
  const secondLeg = {
    ...leg,
    geometry: encodePolyline([point, ...line.points.slice(segmentIndex + 1)]),
    curveDistanceM: leg.curveDistanceM - firstCurveDistanceM,
    maneuvers: leg.maneuvers
      .filter((maneuver) => maneuver.pointIndex > segmentIndex)
      .map((maneuver) => ({ ...maneuver, pointIndex: maneuver.pointIndex - segmentIndex })),
    spans: secondSpans,
  };
  return { point, legs: [firstLeg, secondLeg] };
}
