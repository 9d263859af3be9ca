import { act, renderHook, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { DeviceContext } from '@/device/DeviceContext';
import { createTestDevice } from '@/test/device/createTestDevice';

import { useCapturePermissions } from './useCapturePermissions';

it('notices a permission that was granted in Settings', async () => {
  const device = createTestDevice({ permissions: { request: async () => 'denied' } });
  const { result } = renderHook(useCapturePermissions, {
    wrapper: ({ children }) => <DeviceContext value={device}>{children}</DeviceContext>,
  });
  await waitFor(() => expect(result.current).toEqual(['camera', 'microphone']));

  await act(async () => AppState.addEventListener.mock.lastCall[1]('active'));

  expect(result.current).toEqual([]);
});
