import { decodeLine, sliceLine } from '@cavalcade/core/geometry/line';
import { listStyledRanges, splitRouteSections } from '@cavalcade/core/map/routeSections';
import { useMemo } from 'react';

// At driving zoom the puck hides a step of this length.
const PROGRESS_STEP_M = 25;

/** Returns `buildLines(styledRanges, progress)`, which reuses the points of unchanged sections. */
function createLineBuilder(geometry) {
  const line = decodeLine(geometry);
  let previousLines = [];
  return function buildLines(styledRanges, progress) {
    if (line.points.length < 2) return [];
    previousLines = splitRouteSections(line.lengthM, styledRanges, progress).map((section) => {
      const { startM, endM } = section;
      const previous = previousLines.find(
        (other) => other.startM === startM && other.endM === endM,
      );
      return { ...section, points: previous?.points ?? sliceLine(line, startM, endM) };
    });
    return previousLines;
  };
}

/**
 * The map lines of `route`, which may be null. With `progressM` the driven road is dimmed and the
 * road up to `legEndM` is bold.
 */
export function useRouteLines(route, { progressM, legEndM } = {}) {
  const { geometry, spans, coverageGaps } = route ?? {};
  const buildLines = useMemo(() => createLineBuilder(geometry ?? ''), [geometry]);
  const styledRanges = useMemo(
    () => listStyledRanges({ spans, coverageGaps }),
    [spans, coverageGaps],
  );
  const steppedProgressM =
    progressM == null ? null : Math.floor(progressM / PROGRESS_STEP_M) * PROGRESS_STEP_M;
  return useMemo(
    () => buildLines(styledRanges, { progressM: steppedProgressM, legEndM }),
    [buildLines, styledRanges, steppedProgressM, legEndM],
  );
}
