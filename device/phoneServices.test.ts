import { phoneServices } from './phoneServices';

function mockDeferredLibrary(name) {
  throw new Error(`${name} was loaded`);
}

jest.mock('expo-camera', () => mockDeferredLibrary('expo-camera'));
jest.mock('expo-video', () => mockDeferredLibrary('expo-video'));
jest.mock('react-native-webrtc', () => mockDeferredLibrary('react-native-webrtc'));

// These need their native modules at import.
jest.mock('@notifee/react-native', () => ({ AndroidImportance: {} }));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({}));
jest.mock('@sentry/react-native', () => ({}));
jest.mock('expo-intent-launcher', () => ({}));
jest.mock('expo-notifications', () => ({}));

it.each([
  ['expo-camera', () => phoneServices.permissions.getStatus('camera')],
  ['expo-video', () => phoneServices.LivePlayer({})],
  ['react-native-webrtc', () => phoneServices.webRtc.createPeerConnection()],
])('loads %s on first use, and not at start-up', async (name, callService) => {
  await expect(async () => callService()).rejects.toThrow(`${name} was loaded`);
});
