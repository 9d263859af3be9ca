import { View } from 'react-native';

import type { VideoSurfaceProps, WebRtcService } from '@/device/webRtc';

class FakeDataChannel {
  readyState = 'connecting';
  sentMessages: unknown[] = [];
  onopen?: () => void;
  onclose?: () => void;
  onmessage?: (event: { data: string }) => void;

  send(message: string) {
    this.sentMessages.push(JSON.parse(message));
  }
}

/** Connects as soon as it has an answer. */
export class FakePeerConnection {
  connectionState = 'new';
  channel = new FakeDataChannel();
  senders: Record<string, { track: unknown; replaceTrack: (track: unknown) => Promise<void> }> = {};
  videoSlotCount = 0;
  onconnectionstatechange?: () => void;
  ontrack?: (event: { streams: { id: string }[] }) => void;

  addTransceiver(kind: string, { direction }: { direction: string }) {
    const sender = {
      track: null as unknown,
      replaceTrack: async (track: unknown) => void (sender.track = track),
    };
    if (direction === 'sendonly') this.senders[kind] = sender;
    else if (kind === 'video') this.videoSlotCount++;
    return { sender };
  }

  createDataChannel = () => this.channel;
  createOffer = async ({ iceRestart = false }) => ({ sdp: iceRestart ? 'restart' : 'offer' });
  setLocalDescription = async () => {};
  close = () => void (this.connectionState = 'closed');

  async setRemoteDescription() {
    for (let index = 0; index < this.videoSlotCount; index++) {
      this.ontrack?.({ streams: [{ id: `video-${index}` }] });
    }
    this.channel.readyState = 'open';
    this.channel.onopen?.();
    this.setState('connected');
  }

  setState(state: string) {
    this.connectionState = state;
    this.onconnectionstatechange?.();
  }

  receiveLayout(layout: object) {
    this.channel.onmessage?.({ data: JSON.stringify(layout) });
  }
}

/** Its functions are Jest mocks: `createPeerConnection.mock.results` holds each FakePeerConnection. */
export function createTestWebRtc(): WebRtcService {
  return {
    getUserMedia: jest.fn(async ({ video }: MediaStreamConstraints) => {
      const track = { kind: video ? 'video' : 'audio', enabled: true };
      return { id: `local-${track.kind}`, getTracks: () => [track] } as unknown as MediaStream;
    }),
    releaseStream: jest.fn(),
    createPeerConnection: jest.fn(() => new FakePeerConnection() as unknown as RTCPeerConnection),
  };
}

/** Has the test id `surface-<stream id>`, such as `surface-local-video` or `surface-video-0`. */
export function VideoSurface({ stream }: VideoSurfaceProps) {
  return <View testID={`surface-${stream.id}`} />;
}
