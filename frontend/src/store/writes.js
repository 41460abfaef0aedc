import { createSelector, createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'writes',
  initialState: [],
  reducers: {
    setWrites: (_state, { payload }) => payload,
  },
});

export const { setWrites } = slice.actions;
export default slice.reducer;

export const selectWrites = (state) => state.writes;

/** Writes that were not accepted at once: waiting for signal, or refused (`failure` is set). */
export const selectUnsentWrites = createSelector(selectWrites, (writes) =>
  writes.filter((write) => write.isDeferred),
);
/** The unsent writes that were not refused. Screens show them as if they had been applied. */
export const selectPendingWrites = createSelector(selectUnsentWrites, (writes) =>
  writes.filter((write) => !write.failure),
);
