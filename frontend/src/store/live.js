import { isGroupLeader } from '@cavalcade/core/group/regroup';
import { countAheadAndBehind } from '@cavalcade/core/group/roadOrder';
import { createSelector, createSlice } from '@reduxjs/toolkit';

const initialState = {
  // Null on a solo run, where only reports are exchanged.
  driveId: null,
  // False while the group is only watched, without guidance.
  isGuided: false,
  // 'idle', 'connecting', 'connected', 'reconnecting' or 'refused'.
  connectionStatus: 'idle',
  refusalCode: null,
  driveStatus: null,
  hasFix: false,
  reportWaitS: 0,
  queuedReportCount: 0,
  // The result of `buildGroupView`.
  view: {
    self: null,
    cars: [],
    leftParticipants: [],
    reports: [],
    split: null,
    stoppedCars: [],
    regroup: null,
    nextRegroupStop: null,
  },
};

// The live service is the only writer.
const slice = createSlice({
  name: 'live',
  initialState,
  reducers: {
    setLive: (_state, { payload }) => ({ ...initialState, ...payload }),
  },
});

export const { setLive } = slice.actions;
export default slice.reducer;

export const selectLiveDriveId = (state) => state.live.driveId;
export const selectIsGuided = (state) => state.live.isGuided;
export const selectConnectionStatus = (state) => state.live.connectionStatus;
/** Why the server closed the group to this user, such as 'driveEnded'; otherwise null. */
export const selectRefusalCode = (state) => state.live.refusalCode;
/** 'planned' or 'live', or null until the server has answered. */
export const selectDriveStatus = (state) => state.live.driveStatus;
export const selectGroupView = (state) => state.live.view;
export const selectVisibleReports = (state) => state.live.view.reports;
export const selectReportWaitS = (state) => state.live.reportWaitS;
export const selectQueuedReportCount = (state) => state.live.queuedReportCount;

/** Whether the user is being guided on a drive whose group is still open to them. */
export function selectIsInGroup({ live }) {
  return live.isGuided && live.driveId !== null && live.refusalCode === null;
}

/** Whether a snapshot of a live drive has arrived. It stays true without signal. */
export function selectHasLiveGroup({ live }) {
  return live.driveStatus === 'live' && live.view.self !== null;
}

export function selectHasReporting({ live }) {
  return live.isGuided && live.refusalCode === null && live.driveStatus !== 'planned';
}

export function selectCanReport(state) {
  return selectHasReporting(state) && state.live.hasFix && state.live.reportWaitS === 0;
}

/** The other sharing cars, front first. */
export const selectCars = createSelector(selectGroupView, (view) =>
  view.cars.filter((car) => !car.isSelf),
);

export const selectGroupCounts = createSelector(selectCars, countAheadAndBehind);

/** What needs the driver's attention, most urgent first. */
export const selectGroupNotices = createSelector(
  [selectGroupView, selectRefusalCode],
  ({ self, reports, stoppedCars, split, regroup }, refusalCode) => {
    const isLeader = self !== null && isGroupLeader(self);
    const notices = [];
    const [report] = reports;
    if (report?.isApproaching) notices.push({ type: 'report', report });
    if (refusalCode) notices.push({ type: 'closed', code: refusalCode });
    if (isLeader && stoppedCars.length > 0) notices.push({ type: 'stopped', cars: stoppedCars });
    // A regroup is the answer to a split, so it replaces that alert.
    if (regroup) notices.push({ type: 'regroup', ...regroup });
    else if (isLeader && split) notices.push({ type: 'split', ...split });
    if (report && !report.isApproaching) notices.push({ type: 'report', report });
    return notices;
  },
);
