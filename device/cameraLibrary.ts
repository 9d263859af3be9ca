import type * as ExpoCamera from 'expo-camera';

/** Loaded on first use, to keep the library out of the app's start-up. */
export function loadCameraLibrary(): typeof ExpoCamera {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred load
  return require('expo-camera');
}
