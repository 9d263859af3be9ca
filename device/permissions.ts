import Constants from 'expo-constants';
import * as ImagePicker from 'expo-image-picker';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { loadCameraLibrary } from './cameraLibrary';

export type PermissionName =
  'camera' | 'microphone' | 'photoLibrary' | 'location' | 'notifications';
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionService {
  getStatus: (name: PermissionName) => Promise<PermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  request: (name: PermissionName) => Promise<PermissionStatus>;
  /** Opens this app's page in the phone's Settings. */
  openSettings: () => Promise<void>;
}

type PermissionCall = () => Promise<{ status: PermissionStatus }>;

const callsByName: Record<PermissionName, { get: PermissionCall; request: PermissionCall }> = {
  camera: {
    get: () => loadCameraLibrary().Camera.getCameraPermissionsAsync(),
    request: () => loadCameraLibrary().Camera.requestCameraPermissionsAsync(),
  },
  microphone: {
    get: () => loadCameraLibrary().Camera.getMicrophonePermissionsAsync(),
    request: () => loadCameraLibrary().Camera.requestMicrophonePermissionsAsync(),
  },
  photoLibrary: {
    get: ImagePicker.getMediaLibraryPermissionsAsync,
    request: ImagePicker.requestMediaLibraryPermissionsAsync,
  },
  location: {
    get: Location.getForegroundPermissionsAsync,
    request: Location.requestForegroundPermissionsAsync,
  },
  notifications: {
    get: Notifications.getPermissionsAsync,
    request: Notifications.requestPermissionsAsync,
  },
};

export const permissions: PermissionService = {
  getStatus: async (name) => (await callsByName[name].get()).status,
  request: async (name) => (await callsByName[name].request()).status,
  async openSettings() {
    if (Platform.OS === 'android') {
      await startActivityAsync(ActivityAction.APPLICATION_DETAILS_SETTINGS, {
        data: `package:${Constants.expoConfig?.android?.package}`,
      });
    } else {
      await Linking.openSettings();
    }
  },
};
