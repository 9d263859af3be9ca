import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export interface PreferencesState {
  theme: 'system' | 'light' | 'dark';
}

const initialState: PreferencesState = { theme: 'system' };

/** Settings of the phone, not of the account: they survive sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    themeChanged(state, { payload }: PayloadAction<PreferencesState['theme']>) {
      state.theme = payload;
    },
  },
  selectors: { selectTheme: (state) => state.theme },
});

export const { themeChanged } = preferencesSlice.actions;
export const { selectTheme } = preferencesSlice.selectors;
