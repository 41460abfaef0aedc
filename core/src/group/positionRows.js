import { POLYLINE_UNITS_PER_DEGREE, toPolylineUnits } from '../geometry/polyline.js';

const OFF_ROUTE_FLAG = 1;
const STOPPED_FLAG = 2;

function roundCoordinate(degrees) {
  return toPolylineUnits(degrees) / POLYLINE_UNITS_PER_DEGREE;
}

/**
 * Encodes the `position` of `participantId` at `nowMs` as
 * `[participantId, lat, lon, progressM, routeVersion, flags, ageS]`, or as `[participantId]` when
 * the participant does not share a position.
 */
export function encodePositionRow({ participantId, position, updatedAtMs }, nowMs) {
  if (!position) return [participantId];
  return [
    participantId,
    roundCoordinate(position.lat),
    roundCoordinate(position.lon),
    Math.round(position.progressM),
    position.routeVersion,
    (position.isOffRoute ? OFF_ROUTE_FLAG : 0) | (position.isStopped ? STOPPED_FLAG : 0),
    Math.max(0, Math.round((nowMs - updatedAtMs) / 100) / 10),
  ];
}

/** Decodes `row`, which was encoded at the server time `sentAtMs`, to `{ participantId, position }`. */
export function decodePositionRow(row, sentAtMs) {
  const [participantId, lat, lon, progressM, routeVersion, flags, ageS] = row;
  if (row.length === 1) return { participantId, position: null };
  const position = {
    lat,
    lon,
    progressM,
    routeVersion,
    isOffRoute: Boolean(flags & OFF_ROUTE_FLAG),
    isStopped: Boolean(flags & STOPPED_FLAG),
    timestampMs: sentAtMs - ageS * 1000,
  };
  return { participantId, position };
}
