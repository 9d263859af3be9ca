import { render } from '@testing-library/react-native';

import { LivePlayer } from './LivePlayer';

const mockPlayer = { play: jest.fn(), addListener: jest.fn(() => ({ remove: jest.fn() })) };

jest.mock('expo-video', () => ({
  VideoView: 'VideoView',
  useVideoPlayer(source, setUp) {
    setUp(mockPlayer);
    return Object.assign(mockPlayer, { source });
  },
}));

const url = 'https://highbeam.example/hls/token/index.m3u8';

function emitEvent(name, payload) {
  mockPlayer.addListener.mock.calls.findLast(([eventName]) => eventName === name)[1](payload);
}

it('starts to play the playlist as HLS', () => {
  render(<LivePlayer url={url} onStatusChange={jest.fn()} />);

  expect(mockPlayer.source).toEqual({ uri: url, contentType: 'hls' });
  expect(mockPlayer.play).toHaveBeenCalled();
});

it.each([
  ['loading', 'loading'],
  ['readyToPlay', 'playing'],
  ['error', 'failed'],
])("reports the player's status %s as %s", (status, expected) => {
  const onStatusChange = jest.fn();
  render(<LivePlayer url={url} onStatusChange={onStatusChange} />);

  emitEvent('statusChange', { status });

  expect(onStatusChange).toHaveBeenCalledWith(expected);
});

it.each([
  ['a pause by the system as loading', 'readyToPlay', false, [['loading']]],
  ['resumed playback as playing', 'readyToPlay', true, [['playing']]],
  ['no pause after an error', 'error', false, []],
])('reports %s', (_description, status, isPlaying, expectedCalls) => {
  const onStatusChange = jest.fn();
  mockPlayer.status = status;
  render(<LivePlayer url={url} onStatusChange={onStatusChange} />);

  emitEvent('playingChange', { isPlaying });

  expect(onStatusChange.mock.calls).toEqual(expectedCalls);
});
