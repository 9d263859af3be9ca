import { setApiUrl } from '@/config/apiUrl';

setApiUrl('https://highbeam.test');

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetFlatList: jest.requireActual('./UnbatchedFlatList').UnbatchedFlatList,
}));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Fonts count as loaded, so that icons render without an asynchronous state update.
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  isLoaded: () => true,
  useFonts: () => [true, null],
}));

// FlashList measures its rows natively. FlatList takes the same props and renders without layout.
jest.mock('@shopify/flash-list', () => ({
  FlashList: jest.requireActual('./UnbatchedFlatList').UnbatchedFlatList,
}));

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  getRandomValues: (array: Uint8Array) => jest.requireActual('node:crypto').getRandomValues(array),
  randomUUID: jest.requireActual('node:crypto').randomUUID,
}));

jest.mock('expo-haptics');

// The toasts still show, and a test can assert their text without waiting for the animation.
jest.mock('@/utils/toast', () => {
  const { notifyError, notifySuccess } = jest.requireActual('@/utils/toast');
  return { notifyError: jest.fn(notifyError), notifySuccess: jest.fn(notifySuccess) };
});

jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', regionCode: 'GB' }]),
}));

// axios reads `fetch` at import, which would load Expo's implementation and its native module.
globalThis.fetch = jest.fn(() => Promise.reject(new Error('fetch is unavailable; use mockApi')));
