import { shallowEqual } from 'react-redux';

import type { MediaGrant, MediaLayout, MediaPreferences } from '@/api/generated';

import { PeerLink, type PeerLinkOptions, type TrackKind } from './PeerLink';

const FIRST_CONNECT_ATTEMPT_COUNT = 2;
const RECONNECT_TIMEOUT_MS = 30_000;
const RETRY_DELAY_MS = 2000;

export type RelayState = {
  /** `failed` is final: the relay is unreachable. */
  status: 'connecting' | 'connected' | 'reconnecting' | 'failed';
  layout: MediaLayout;
  /** The slots' streams, by `MediaTile.streamId`. */
  streamsById: Record<string, MediaStream>;
};

export const initialRelayState: RelayState = {
  status: 'connecting',
  layout: { tiles: [], speakingUserIds: [], unmutedUserIds: [] },
  streamsById: {},
};

type RelayInput = Record<TrackKind, MediaStreamTrack | null> & { preferences: MediaPreferences };

type RelayConnectionOptions = Pick<PeerLinkOptions, 'maxVideoBitrate' | 'sendOffer'> & {
  createPeerConnection: () => RTCPeerConnection;
  /** Called for each new peer connection, because the room may have moved to another node. */
  getGrant: () => Promise<MediaGrant>;
  onChange: (state: RelayState) => void;
};

/** Stays connected to the relay: first by an ICE restart, then by a new peer connection. */
export class RelayConnection {
  private state = initialRelayState;
  private input: RelayInput = {
    audio: null,
    video: null,
    preferences: { isMuted: true, isCameraOn: false, tileCount: 0 },
  };
  private link?: PeerLink;
  private disconnectTime?: number;
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isClosed = false;

  constructor(private readonly options: RelayConnectionOptions) {}

  open(attemptCount = 1): void {
    this.runLink().catch(() => {
      this.link?.close();
      if (this.isClosed) return;
      const canRetry =
        this.disconnectTime === undefined
          ? attemptCount < FIRST_CONNECT_ATTEMPT_COUNT
          : Date.now() - this.disconnectTime < RECONNECT_TIMEOUT_MS;
      this.setState({ ...initialRelayState, status: canRetry ? this.state.status : 'failed' });
      if (canRetry) this.retryTimer = setTimeout(() => this.open(attemptCount + 1), RETRY_DELAY_MS);
    });
  }

  /** Applies the parts of `input` that have changed. */
  update(input: RelayInput): void {
    const previous = this.input;
    this.input = input;
    if (input.audio) input.audio.enabled = !input.preferences.isMuted;
    for (const kind of ['audio', 'video'] as const) {
      if (input[kind] !== previous[kind]) this.link?.setTrack(kind, input[kind]);
    }
    if (!shallowEqual(input.preferences, previous.preferences)) this.link?.sendPreferences();
  }

  close(): void {
    this.isClosed = true;
    clearTimeout(this.retryTimer);
    this.link?.close();
  }

  /** Runs one peer connection, and rejects when an ICE restart can no longer save it. */
  private async runLink(): Promise<void> {
    const { getGrant, createPeerConnection, maxVideoBitrate, sendOffer } = this.options;
    const grant = await getGrant();
    if (this.isClosed) return;
    const link = new PeerLink({
      connection: createPeerConnection(),
      grant,
      maxVideoBitrate,
      sendOffer,
      getPreferences: () => this.input.preferences,
      onLayout: (layout) => this.setState({ layout }),
      onStream: (stream) =>
        this.setState({ streamsById: { ...this.state.streamsById, [stream.id]: stream } }),
    });
    this.link = link;
    link.setTrack('audio', this.input.audio);
    link.setTrack('video', this.input.video);

    while (!this.isClosed) {
      await link.negotiate();
      this.setState({ status: 'connected' });
      await link.waitUntilDisconnected();
      this.disconnectTime = Date.now();
      this.setState({ status: 'reconnecting' });
    }
  }

  private setState(changes: Partial<RelayState>): void {
    this.state = { ...this.state, ...changes };
    if (!this.isClosed) this.options.onChange(this.state);
  }
}
