import { getDistanceM } from '../../geometry/distance.js';
import { sliceLine } from '../../geometry/line.js';

// A shorter retrace is the jitter of a parked receiver.
const MIN_RETRACE_M = 5;

// A planned line that turns around leaves the tip through the vertex that it arrived by.
function isRetraced(points, index) {
  return index < points.length - 1 && getDistanceM(points[index - 1], points[index + 1]) === 0;
}

function selectLegSamples(points, spacingM) {
  const samples = [];
  let previousIndex = 0;
  for (let index = 1; index < points.length; index++) {
    const stepM = getDistanceM(points[previousIndex], points[index]);
    const isStop = index === points.length - 1;
    const isTurnaround = isStop || (stepM >= MIN_RETRACE_M && isRetraced(points, index));
    if (stepM < spacingM && !isTurnaround) continue;
    const skippedPoints = points.slice(previousIndex + 1, index);
    samples.push({ point: points[index], skippedPoints, stepM, isStop, isTurnaround });
    previousIndex = index;
  }
  return samples;
}

/**
 * The points of `line` that the matcher places: its stops, and vertices at least `spacingM` apart.
 * No other point is interpolated, because only the vertices of a sparse line lie on the road.
 * `stepM` is the distance from the previous sample, and `skippedPoints` lie between the two.
 * `isTurnaround` marks the samples at which a U-turn is plausible.
 */
export function selectSamples(line, stopProgressesM, spacingM) {
  const legSamples = stopProgressesM
    .slice(1)
    .flatMap((endM, index) =>
      selectLegSamples(sliceLine(line, stopProgressesM[index], endM), spacingM),
    );
  return [{ point: line.points[0] }, ...legSamples];
}
