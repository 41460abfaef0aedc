import { createSlice } from '@reduxjs/toolkit';
import { getLocales } from 'expo-localization';

export function getDefaultPreferences() {
  const [{ regionCode }] = getLocales();
  return {
    units: regionCode === 'US' || regionCode === 'GB' ? 'imperial' : 'metric',
    chimesOn: true,
    voiceOn: true,
    isHeadsetMode: false,
    isSharingByDefault: false,
    isNameVisibleByDefault: false,
  };
}

const slice = createSlice({
  name: 'preferences',
  initialState: getDefaultPreferences,
  reducers: {
    mergePreferences(state, { payload }) {
      for (const name of Object.keys(state)) state[name] = payload[name] ?? state[name];
    },
  },
});

export const { mergePreferences } = slice.actions;
export default slice.reducer;

export const selectPreferences = (state) => state.preferences;
export const selectUnits = (state) => state.preferences.units;
