import 'tsx/cjs';

import type { ExpoConfig } from 'expo/config';

import { withMicrophoneService } from './config/withMicrophoneService';
import { darkColors, lightColors } from './constants/colors';
import { version } from './package.json';

const applicationId = 'app.highbeam';

// Several plugins write the same Info.plist keys, so each one gets the same texts.
const capturePermissions = {
  cameraPermission:
    'Highbeam uses your camera to take profile and licence photos, join video calls and go live.',
  microphonePermission: 'Highbeam uses your microphone in calls and live streams.',
};

// Shared links open the app only over HTTPS: profiles, jobs, business pages and streams.
const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
const linkHosts = apiUrl.startsWith('https://') ? [new URL(apiUrl).hostname] : [];
const linkPathPrefixes = ['/d/', '/j/', '/b/', '/s/'];

const config: ExpoConfig = {
  name: 'Highbeam',
  slug: 'highbeam',
  scheme: 'highbeam',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: applicationId,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { UIBackgroundModes: ['audio'], NSLocationDefaultAccuracyReduced: true },
  },
  android: {
    package: applicationId,
    // The offline cache holds private messages.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      backgroundColor: lightColors.primaryFill,
    },
    permissions: [
      'android.permission.BLUETOOTH_CONNECT',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MICROPHONE',
      'android.permission.POST_NOTIFICATIONS',
    ],
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    blockedPermissions: [
      'android.permission.ACCESS_FINE_LOCATION',
      // Notifee requests it for scheduled notices, which the app does not use.
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: linkPathPrefixes.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: lightColors.background,
        dark: { backgroundColor: darkColors.background },
      },
    ],
    [
      'expo-build-properties',
      { android: { extraMavenRepos: ['../../node_modules/@notifee/react-native/android/libs'] } },
    ],
    ['expo-camera', { ...capturePermissions, barcodeScannerEnabled: false }],
    ['@config-plugins/react-native-webrtc', capturePermissions],
    [
      'expo-image-picker',
      {
        ...capturePermissions,
        photosPermission:
          'Highbeam uses the photos you choose for your profile, licence, posts and messages.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Highbeam uses your rough location to suggest your city.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
        motionUsagePermission: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: lightColors.primary }],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    // The interface is in English, so a right-to-left system language must not mirror it.
    ['expo-localization', { supportsRTL: false }],
    'expo-video',
    '@react-native-community/datetimepicker',
    // Uploads source maps with SENTRY_ORG, SENTRY_PROJECT and SENTRY_AUTH_TOKEN.
    ...(process.env.SENTRY_AUTH_TOKEN ? ['@sentry/react-native/expo'] : []),
  ],
};

export default withMicrophoneService(config);
