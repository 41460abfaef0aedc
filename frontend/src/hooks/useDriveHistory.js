import { useCallback } from 'react';
import { useDrives } from '../queries/drives';
import { useRecordings } from '../queries/recordings';

/** The time down to which `entries` are complete. Older entries may be on a page not yet loaded. */
function getCutoffMs(query, entries) {
  return query.hasNextPage ? entries.at(-1).timeMs : -Infinity;
}

/**
 * Past drives and recordings as one paged query, newest first. Each item of `data` is
 * `{ id, timeMs }` with either `drive` or `recording`.
 */
export function useDriveHistory() {
  const drivesQuery = useDrives('past');
  const recordingsQuery = useRecordings();
  const { data: drives, refetch: refetchDrives } = drivesQuery;
  const {
    data: recordings,
    refetch: refetchRecordings,
    isEnabled: hasRecordings,
  } = recordingsQuery;

  const refetch = useCallback(
    (options) => Promise.all([refetchDrives(options), hasRecordings && refetchRecordings(options)]),
    [refetchDrives, refetchRecordings, hasRecordings],
  );

  const driveEntries = (drives ?? []).map((drive) => ({
    id: drive.id,
    timeMs: Date.parse(drive.startsAt),
    drive,
  }));
  const recordingEntries = (recordings ?? []).map((recording) => ({
    id: recording.id,
    timeMs: Date.parse(recording.startedAt),
    recording,
  }));
  const driveCutoffMs = getCutoffMs(drivesQuery, driveEntries);
  const recordingCutoffMs = getCutoffMs(recordingsQuery, recordingEntries);
  const entries = [...driveEntries, ...recordingEntries]
    .filter((entry) => entry.timeMs >= Math.max(driveCutoffMs, recordingCutoffMs))
    .sort((first, second) => second.timeMs - first.timeMs);
  const pagingQuery = recordingCutoffMs > driveCutoffMs ? recordingsQuery : drivesQuery;
  return { ...pagingQuery, data: drives || entries.length > 0 ? entries : undefined, refetch };
}
