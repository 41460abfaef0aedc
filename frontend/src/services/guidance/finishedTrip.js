import { decodePolyline } from '@cavalcade/core/geometry/polyline';
import { listStops } from '@cavalcade/core/guidance/summary';
import { MIN_RECORDING_DISTANCE_M } from '@cavalcade/core/recording/track';
import { createCoverGeometry } from '@cavalcade/core/route/cover';
import { hasRecording } from './sessionWrites';

/** What the arrival summary shows of the ended `snapshot`, or null if the trip never got going. */
export function summarizeTrip(snapshot, preparedRoute) {
  const { session, track, guidanceState } = snapshot;
  const hasArrived = snapshot.arrivedAtMs !== null;
  const isRecorded = hasRecording(snapshot);
  const hasDriven = hasArrived || track.distanceM >= MIN_RECORDING_DISTANCE_M;
  if (!isRecorded && !(preparedRoute && hasDriven)) return null;
  return {
    session,
    hasArrived,
    recordingId: isRecorded ? session.id : null,
    distanceM: track.distanceM,
    movingDurationS: track.movingDurationS,
    elapsedDurationS: (track.endedAtMs - track.startedAtMs) / 1000,
    stops: preparedRoute ? listStops(guidanceState, preparedRoute) : [],
    coverGeometry: createCoverGeometry(
      isRecorded ? decodePolyline(track.geometry) : preparedRoute.line.points,
    ),
  };
}
