import { createSlice } from '@reduxjs/toolkit';

const slice = createSlice({
  name: 'connection',
  initialState: { isOnline: true },
  reducers: {
    setIsOnline: (_state, { payload }) => ({ isOnline: payload }),
  },
});

export const { setIsOnline } = slice.actions;
export default slice.reducer;

export const selectIsOnline = (state) => state.connection.isOnline;
