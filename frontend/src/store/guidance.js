import { createTrack } from '@cavalcade/core/recording/track';
import { createSlice } from '@reduxjs/toolkit';
import { getPosition as getSunPosition } from 'suncalc';

const initialState = {
  session: null,
  summary: null,
  location: null,
  track: createTrack(),
  finishedTrip: null,
};

// The guidance controller is the only writer. The route's arrays stay with the controller.
const slice = createSlice({
  name: 'guidance',
  initialState,
  reducers: {
    setGuidance: (_state, { payload }) => ({ ...initialState, ...payload }),
  },
});

export const { setGuidance } = slice.actions;
export default slice.reducer;

/** Null unless the user is navigating or recording. It does not change with fixes. */
export const selectGuidanceSession = (state) => state.guidance.session;
/** The result of `summarizeGuidance`, or null without a route. */
export const selectGuidanceSummary = (state) => state.guidance.summary;
export const selectProgressM = (state) => state.guidance.summary?.progressM ?? 0;
/** The last accepted fix. It is never an estimate. */
export const selectLocation = (state) => state.guidance.location;
export function selectIsAfterSunset({ guidance: { location } }) {
  if (!location) return false;
  return getSunPosition(new Date(location.timestampMs), location.lat, location.lon).altitude < 0;
}
export const selectTrack = (state) => state.guidance.track;
/** The figures of the session that ended last, until the next one starts. */
export const selectFinishedTrip = (state) => state.guidance.finishedTrip;
