import { createSlice } from '@reduxjs/toolkit';

export const GUEST_ACCOUNT_ID = 'guest';

const slice = createSlice({
  name: 'session',
  initialState: {
    isLoaded: false,
    userId: null,
    guestDrives: [],
    isExpired: false,
    hasRestoreFailed: false,
  },
  reducers: {
    setSession: (_state, { payload }) => ({ isLoaded: true, hasRestoreFailed: false, ...payload }),
    failRestore: (state) => ({ ...state, hasRestoreFailed: true }),
  },
});

export const { setSession, failRestore } = slice.actions;
export default slice.reducer;

export const selectIsSessionLoaded = (state) => state.session.isLoaded;
export const selectHasRestoreFailed = (state) => state.session.hasRestoreFailed;
export const selectIsSignedIn = (state) => state.session.userId !== null;
/** True after the server refused the token, until the next sign-in. */
export const selectIsSessionExpired = (state) => state.session.isExpired;
/** `{ driveId, shareToken }` of each drive that was joined without an account. */
export const selectGuestDrives = (state) => state.session.guestDrives;
export const selectAccountId = (state) => state.session.userId ?? GUEST_ACCOUNT_ID;
