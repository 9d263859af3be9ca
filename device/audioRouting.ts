import { PermissionsAndroid, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';

/** `automatic` is a Bluetooth or wired headset if one is connected, and otherwise the loudspeaker. */
export type AudioRoute = 'automatic' | 'speaker' | 'earpiece';

export interface AudioRoutingService {
  /** Takes the phone's audio for a call, on the `automatic` route. */
  start: () => Promise<void>;
  selectRoute: (route: AudioRoute) => void;
  stop: () => void;
}

const FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSION = 31;

// The library reads any value that is not a boolean as "do not force".
const forceSpeakerByRoute = { automatic: null, speaker: true, earpiece: false };

export const audioRouting: AudioRoutingService = {
  async start() {
    if (
      Platform.OS === 'android' &&
      Platform.Version >= FIRST_API_LEVEL_WITH_BLUETOOTH_PERMISSION
    ) {
      // After a refusal the call works without Bluetooth.
      await PermissionsAndroid.request('android.permission.BLUETOOTH_CONNECT');
    }
    // The video mode defaults to the loudspeaker. The library's patch in patches/ leaves the screen
    // timeout to `keepAwake`, which sets the same system flag.
    InCallManager.start({ media: 'video' });
  },
  selectRoute(route) {
    InCallManager.setForceSpeakerphoneOn(forceSpeakerByRoute[route] as boolean);
  },
  stop: () => InCallManager.stop(),
};
