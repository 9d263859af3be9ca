import { render, screen } from '@testing-library/react-native';

import { VideoSurface, webRtc } from './webRtc';

const mockOnLoad = jest.fn();

jest.mock('react-native-webrtc', () => {
  mockOnLoad();
  return {
    mediaDevices: { getUserMedia: async (constraints) => ({ constraints }) },
    RTCPeerConnection: jest.fn((configuration) => ({ configuration })),
    RTCView: 'RTCView',
  };
});

it('does not load the library at import', () => {
  mockOnLoad.mockClear();

  jest.isolateModules(() => jest.requireActual('./webRtc'));

  expect(mockOnLoad).not.toHaveBeenCalled();
});

it('captures with the given constraints', async () => {
  expect(await webRtc.getUserMedia({ audio: true })).toEqual({ constraints: { audio: true } });
});

it('bundles every track on one transport, without an ICE server', () => {
  expect(webRtc.createPeerConnection()).toEqual({ configuration: { bundlePolicy: 'max-bundle' } });
});

it('frees the native stream as well as stopping its tracks', () => {
  const track = { stop: jest.fn() };
  const stream = { getTracks: () => [track], release: jest.fn() };

  webRtc.releaseStream(stream);

  expect(track.stop).toHaveBeenCalled();
  expect(stream.release).toHaveBeenCalled();
});

it('draws a stream by its URL', () => {
  render(<VideoSurface stream={{ toURL: () => 'stream-tag' }} isMirrored />);

  expect(screen.root.props).toMatchObject({ streamURL: 'stream-tag', mirror: true });
});
