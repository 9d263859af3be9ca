import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { ThemePreference } from '@/device/appearance';

export interface PreferencesState {
  theme: ThemePreference;
}

const initialState: PreferencesState = { theme: 'system' };

/** Settings of the phone, not of the account: they survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<ThemePreference>) {
      state.theme = payload;
    },
  },
  selectors: { selectTheme: (state) => state.theme },
});

export const { themeChanged } = preferencesSlice.actions;
export const { selectTheme } = preferencesSlice.selectors;
