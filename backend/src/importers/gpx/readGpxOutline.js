import { InputError } from '@cavalcade/core/errors';
import { getPathLengthM } from '@cavalcade/core/geometry/distance';
import { MAX_TITLE_LENGTH } from '@cavalcade/core/schemas/route';
import { sumValues } from '@cavalcade/core/sums';
import { cleanText } from '../../cleanText.js';
import { buildOutline } from '../outline/buildOutline.js';
import { getPartPath, listGpxParts } from './gpxParts.js';
import { parseGpx } from './parseGpx.js';
import { isTurnCue, markShapingPoints } from './pointLists.js';

const MIN_DISCLOSED_GAP_M = 100;
// Receivers name a recording after their log or its start time.
const GENERATED_NAME = /^(active log.*|\d{4}-\d\d-\d\d[T ][\d:.]+Z?)$/i;

function chooseTitle(gpx, part, fileName) {
  const names = [part.name, gpx.name, fileName.replace(/\.gpx$/i, '')].filter(Boolean);
  return names.find((name) => !GENERATED_NAME.test(name)) ?? names[0];
}

function listGapNotices(part) {
  const gapsM = part.gapsM.filter((gapM) => gapM >= MIN_DISCLOSED_GAP_M);
  if (gapsM.length === 0) return [];
  const distanceM = Math.round(sumValues(gapsM));
  return [{ code: 'gapsJoined', count: gapsM.length, distanceM }];
}

function summarizePart(part) {
  return {
    name: cleanText(part.name, MAX_TITLE_LENGTH),
    distanceM: Math.round(getPathLengthM(getPartPath(part))),
    isWholeTrip: Boolean(part.isWholeTrip),
  };
}

/** The outline of drive `partIndex` in the GPX file `bytes`, with the `parts` to choose from. */
export function readGpxOutline(bytes, { partIndex = 0, fileName = '' } = {}) {
  const gpx = parseGpx(bytes, { isTimed: false });
  const parts = listGpxParts(gpx);
  if (parts.length === 0) {
    throw new InputError('gpxNoRoute', 'The GPX file holds no track, route or waypoint to follow');
  }
  const part = parts[partIndex];
  if (!part) {
    const message = `part must be less than ${parts.length}, received ${partIndex}`;
    throw new InputError('gpxNoRoute', message);
  }
  const waypoints = part.isWaypointList ? [] : gpx.waypoints.filter((point) => !isTurnCue(point));
  const outline = buildOutline({
    title: chooseTitle(gpx, part, fileName),
    points: part.points,
    stops: part.stops,
    waypoints: markShapingPoints(waypoints),
    notices: [...part.notices, ...listGapNotices(part)],
  });
  return { ...outline, parts: parts.map(summarizePart), partIndex };
}
