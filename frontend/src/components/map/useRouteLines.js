import { decodeLine, sliceLine } from '@cavalcade/core/geometry/line';
import { listOverlaySections } from '@cavalcade/core/map/drivenOverlay';
import { listStyledRanges, splitRouteSections } from '@cavalcade/core/map/routeSections';
import { useMemo } from 'react';
import { useStableValue } from './useStableValue';

// At driving zoom the puck hides a step of this length.
const PROGRESS_STEP_M = 25;

function createMapLine(line, section) {
  return { ...section, points: sliceLine(line, section.startM, section.endM) };
}

/** The lines that dim `leg` up to `progressM`. Only the last one changes as the car moves. */
function useDrivenOverlay(line, leg, progressM) {
  const wholeLines = useMemo(
    () =>
      (leg ? listOverlaySections(line, leg) : []).map((section) => createMapLine(line, section)),
    [line, leg],
  );
  const drivenM = Math.floor(progressM / PROGRESS_STEP_M) * PROGRESS_STEP_M;
  return useMemo(
    () =>
      wholeLines
        .filter(({ startM }) => startM < drivenM)
        .map((wholeLine) =>
          wholeLine.endM <= drivenM
            ? wholeLine
            : createMapLine(line, { ...wholeLine, endM: drivenM }),
        ),
    [line, wholeLines, drivenM],
  );
}

/**
 * The map lines of `route`, which may be null. With `currentLeg` that leg is bold, and an overlay
 * dims it up to `progressM`, so that progress never changes the lines of the route itself.
 */
export function useRouteLines(route, { currentLeg, progressM = 0 } = {}) {
  const { geometry, spans, coverageGaps } = route ?? {};
  const leg = useStableValue(currentLeg);
  const line = useMemo(() => decodeLine(geometry ?? ''), [geometry]);
  const routeLines = useMemo(() => {
    if (line.points.length < 2) return [];
    const sections = splitRouteSections(
      line.lengthM,
      listStyledRanges({ spans, coverageGaps }),
      leg,
    );
    return sections.map((section) => createMapLine(line, section));
  }, [line, spans, coverageGaps, leg]);
  const overlayLines = useDrivenOverlay(line, leg, progressM);
  return useMemo(() => [...routeLines, ...overlayLines], [routeLines, overlayLines]);
}
