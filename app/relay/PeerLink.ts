import type {
  MediaAnswer,
  MediaGrant,
  MediaLayout,
  MediaOffer,
  MediaPreferences,
} from '@/api/generated';

const CONNECT_TIMEOUT_MS = 10_000;
const MAX_AUDIO_BITRATE = 32_000;

export type TrackKind = 'audio' | 'video';

export type PeerLinkOptions = {
  connection: RTCPeerConnection;
  grant: MediaGrant;
  maxVideoBitrate: number;
  sendOffer: (offer: MediaOffer, nodeUrl: string | undefined) => Promise<MediaAnswer>;
  getPreferences: () => MediaPreferences;
  onLayout: (layout: MediaLayout) => void;
  onStream: (stream: MediaStream) => void;
};

/** One peer connection to the relay. Its sections are fixed, so only an ICE restart renegotiates. */
export class PeerLink {
  private readonly senders: Record<TrackKind, RTCRtpSender>;
  private readonly channel: RTCDataChannel;
  private connectionId?: string;
  private isClosed = false;
  private onStateChange?: () => void;

  constructor(private readonly options: PeerLinkOptions) {
    const { connection, onLayout, onStream } = options;
    this.senders = {
      audio: this.addSections('audio', MAX_AUDIO_BITRATE),
      video: this.addSections('video', options.maxVideoBitrate),
    };
    this.channel = connection.createDataChannel('control', { negotiated: true, id: 0 });
    this.channel.onopen = () => this.sendPreferences();
    this.channel.onmessage = ({ data }) => onLayout(JSON.parse(data) as MediaLayout);
    // The channel reports a hang-up by the relay at once, and ICE only after its timeout.
    this.channel.onclose = () => this.close();
    connection.ontrack = ({ streams }) => streams.forEach(onStream);
    connection.onconnectionstatechange = () => this.onStateChange?.();
  }

  /** Resolves once connected. A second call restarts ICE on the same connection. */
  async negotiate(): Promise<void> {
    const { connection, grant, sendOffer, getPreferences } = this.options;
    const { connectionId } = this;
    if (this.isClosed) throw new Error('the peer connection is closed');
    const offer = await connection.createOffer({ iceRestart: connectionId !== undefined });
    await connection.setLocalDescription(offer);
    // The relay learns this phone's addresses from its ICE checks, so the offer needs no candidates.
    const answer = await sendOffer(
      { token: grant.token, sdp: offer.sdp ?? '', connectionId, preferences: getPreferences() },
      grant.nodeUrl,
    );
    if (this.isClosed) throw new Error('the peer connection closed before the answer');
    if (connectionId === undefined) this.options.onLayout(answer.layout);
    this.connectionId = answer.connectionId;
    await connection.setRemoteDescription({ type: 'answer', sdp: answer.sdp });

    const timer = setTimeout(() => this.close(), CONNECT_TIMEOUT_MS);
    await this.waitUntil(() => this.isClosed || this.isConnected());
    clearTimeout(timer);
    if (this.isClosed) throw new Error(`no connection within ${CONNECT_TIMEOUT_MS} ms`);
  }

  waitUntilDisconnected(): Promise<void> {
    return this.waitUntil(() => this.isClosed || !this.isConnected());
  }

  setTrack(kind: TrackKind, track: MediaStreamTrack | null): void {
    if (!this.isClosed) this.senders[kind].replaceTrack(track).catch(() => this.close());
  }

  sendPreferences(): void {
    if (!this.isClosed && this.channel.readyState === 'open') {
      this.channel.send(JSON.stringify(this.options.getPreferences()));
    }
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.options.connection.close();
    this.onStateChange?.();
  }

  private addSections(kind: TrackKind, maxBitrate: number): RTCRtpSender {
    const { connection, grant } = this.options;
    const { sender } = connection.addTransceiver(kind, {
      direction: 'sendonly',
      sendEncodings: [{ active: true, maxBitrate }],
    });
    for (let index = 0; index < grant.slots[kind]; index++) {
      connection.addTransceiver(kind, { direction: 'recvonly' });
    }
    return sender;
  }

  private isConnected(): boolean {
    return this.options.connection.connectionState === 'connected';
  }

  private waitUntil(isDone: () => boolean): Promise<void> {
    return new Promise((resolve) => {
      this.onStateChange = () => isDone() && resolve();
      this.onStateChange();
    });
  }
}
