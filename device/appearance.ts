import { Appearance } from 'react-native';

export type ThemePreference = 'system' | 'light' | 'dark';

export interface AppearanceService {
  /** Applies `preference` to what the system draws for the app: dialogs, pickers and share sheets. */
  setTheme: (preference: ThemePreference) => void;
}

export const appearance: AppearanceService = {
  setTheme: (preference) =>
    Appearance.setColorScheme(preference === 'system' ? 'unspecified' : preference),
};
