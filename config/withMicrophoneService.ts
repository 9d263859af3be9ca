import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const SERVICE_NAME = 'app.notifee.core.ForegroundService';

/** Notifee declares its service as `shortService`, which Android stops after three minutes. */
export const withMicrophoneService: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(modConfig.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    const attributes = {
      'android:name': SERVICE_NAME,
      'android:foregroundServiceType': 'microphone',
      'tools:replace': 'android:foregroundServiceType',
    };
    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== SERVICE_NAME),
      { $: attributes },
    ];
    return modConfig;
  });
