import { Camera } from 'expo-camera';
import * as ImagePicker from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import * as Location from 'expo-location';
import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { permissions } from './permissions';

function mockPermissionCalls(...names) {
  const createCalls = (name) => [
    [`get${name}PermissionsAsync`, jest.fn(async () => ({ status: 'undetermined' }))],
    [`request${name}PermissionsAsync`, jest.fn(async () => ({ status: 'denied' }))],
  ];
  return Object.fromEntries(names.flatMap(createCalls));
}

jest.mock('expo-camera', () => ({ Camera: mockPermissionCalls('Camera', 'Microphone') }));
jest.mock('expo-image-picker', () => mockPermissionCalls('MediaLibrary'));
jest.mock('expo-location', () => mockPermissionCalls('Foreground'));
jest.mock('expo-notifications', () => mockPermissionCalls(''));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'app.highbeam' } } }));
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APPLICATION_DETAILS_SETTINGS: 'details' },
  startActivityAsync: jest.fn(),
}));

describe.each([
  ['camera', Camera, 'Camera'],
  ['microphone', Camera, 'Microphone'],
  ['photoLibrary', ImagePicker, 'MediaLibrary'],
  ['location', Location, 'Foreground'],
  ['notifications', Notifications, ''],
])('%s', (name, library, libraryName) => {
  it('reads the status', async () => {
    expect(await permissions.getStatus(name)).toBe('undetermined');
    expect(library[`get${libraryName}PermissionsAsync`]).toHaveBeenCalled();
  });

  it('requests the permission', async () => {
    expect(await permissions.request(name)).toBe('denied');
    expect(library[`request${libraryName}PermissionsAsync`]).toHaveBeenCalled();
  });
});

it("opens the app's page in Settings", async () => {
  await permissions.openSettings();

  expect({
    intents: startActivityAsync.mock.calls,
    links: Linking.openSettings.mock.calls,
  }).toEqual(
    Platform.select({
      android: { intents: [['details', { data: 'package:app.highbeam' }]], links: [] },
      ios: { intents: [], links: [[]] },
    }),
  );
});
