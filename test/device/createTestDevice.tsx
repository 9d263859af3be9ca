import { TextInput, View } from 'react-native';

import type { DatePickerProps } from '@/device/DatePicker';
import type { DeviceServices } from '@/device/DeviceServices';

import { createTestWebRtc, VideoSurface } from './webRtc';

export type DeviceOverrides = {
  [Name in keyof DeviceServices]?: Name extends Capitalize<Name>
    ? DeviceServices[Name]
    : Partial<DeviceServices[Name]>;
};

/** Confirms a date through `fireEvent.changeText(screen.getByLabelText('Date'), '2030-01-31')`. */
function DatePicker({ value, onConfirm }: DatePickerProps) {
  return <TextInput accessibilityLabel="Date" defaultValue={value} onChangeText={onConfirm} />;
}

function createDefaultServices(): DeviceServices {
  const secrets = new Map<string, string>();
  const image = { uri: 'file:///image.jpg', width: 1600, height: 1200 };
  return {
    appearance: { setTheme: jest.fn() },
    audioRouting: { start: jest.fn(async () => {}), selectRoute: jest.fn(), stop: jest.fn() },
    backgroundAudio: { start: jest.fn(async () => {}), stop: jest.fn(async () => {}) },
    CameraPreview: (props) => <View testID="camera-preview" {...props} />,
    canIsolateWebPages: () => true,
    clipboard: { copyText: jest.fn(async () => {}) },
    crashReports: { captureError: jest.fn() },
    DatePicker,
    WebPageView: (props) => <View testID="web-page" {...props} />,
    fileParts: { createImagePart: jest.fn(async (uri) => new Blob([uri])) },
    imageCache: { clear: jest.fn(async () => {}) },
    imagePicker: {
      pickImage: jest.fn(async () => image),
      findRecoverableImage: jest.fn(() => undefined),
      recoverImage: jest.fn(async () => image),
    },
    keepAwake: { activate: jest.fn(async () => {}), deactivate: jest.fn(async () => {}) },
    links: { subscribe: jest.fn(() => () => {}), openUrl: jest.fn(async () => {}) },
    LivePlayer: (props) => <View testID="live-player" {...props} />,
    location: {
      getCityHint: jest.fn(async () => ({
        cityName: 'Leeds',
        regionName: 'England',
        countryCode: 'GB',
      })),
    },
    network: { subscribe: jest.fn(() => () => {}) },
    notifications: {
      createChannels: jest.fn(async () => {}),
      showNotice: jest.fn(async () => {}),
      getPushToken: jest.fn(async () => ({ platform: 'android' as const, token: 'push-token' })),
      deletePushToken: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
      subscribeToTaps: jest.fn(() => () => {}),
    },
    permissions: {
      getStatus: jest.fn(async () => 'granted' as const),
      request: jest.fn(async () => 'granted' as const),
      openSettings: jest.fn(async () => {}),
    },
    printing: { createPdf: jest.fn(async ({ fileName }) => `file:///${fileName}`) },
    secureStorage: {
      getItem: async (key) => secrets.get(key) ?? null,
      setItem: async (key, value) => void secrets.set(key, value),
      removeItem: async (key) => void secrets.delete(key),
    },
    sharing: {
      shareLink: jest.fn(async () => {}),
      shareFile: jest.fn(async () => {}),
      shareContent: jest.fn(async () => {}),
      deleteTemporaryFiles: jest.fn(),
    },
    VideoSurface,
    webRtc: createTestWebRtc(),
  };
}

/** Returns stand-ins that grant and succeed. `overrides` replaces single methods or components. */
export function createTestDevice(overrides: DeviceOverrides = {}): DeviceServices {
  const services = createDefaultServices();
  for (const [name, override] of Object.entries(overrides)) {
    const service = services[name as keyof DeviceServices];
    Object.assign(services, {
      [name]: typeof override === 'function' ? override : { ...service, ...override },
    });
  }
  return services;
}
