import { configureStore, createSlice } from '@reduxjs/toolkit';

// Only what the phone does not know. Guidance and the group stay in the app's store.
const initialState = {
  // Null, or `{ name }` with the name 'trips', 'earlyStart', 'options', 'end' or 'error'.
  menu: null,
  // `{ routeId, driveId }` of the row that was chosen in the list of trips.
  selection: null,
  // The session that a killed app left behind.
  savedSession: null,
  // Where the car stands while there is no guidance.
  parkedLocation: null,
  cameraMode: 'follow',
  // 'light' or 'dark' once the car has changed it.
  colorScheme: null,
  // True while another navigation app gives the directions.
  isInterrupted: false,
  isSharingOffered: false,
  toast: null,
  dismissedAlertKeys: [],
};

const slice = createSlice({
  name: 'carDisplay',
  initialState,
  reducers: { mergeState: (state, { payload }) => ({ ...state, ...payload }) },
});

/** The state of one connection to a head unit. */
export function createDisplayStore() {
  const { dispatch, getState, subscribe } = configureStore({ reducer: slice.reducer });
  return { getState, subscribe, update: (changes) => dispatch(slice.actions.mergeState(changes)) };
}
