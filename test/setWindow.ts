import { Dimensions, type ScaledSize } from 'react-native';

const defaultWindow = Dimensions.get('window');

/** Sets the window to the preset's default with `overrides`. Call it before rendering. */
export function setWindow(overrides: Partial<ScaledSize> = {}) {
  Dimensions.set({ window: { ...defaultWindow, ...overrides } });
}
