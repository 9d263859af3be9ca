import { useEffect, useRef, useState } from 'react';
import { useStore } from 'react-redux';

import { sendRequest } from '@/api/baseQuery';
import type { MediaAnswer, MediaGrant, MediaPreferences } from '@/api/generated';
import { useDevice } from '@/device/DeviceContext';

import { initialRelayState, RelayConnection, type RelayState } from './RelayConnection';

type RelayOptions = {
  /** Must keep its identity: a new function starts a new connection. */
  getGrant: () => Promise<MediaGrant>;
  microphone: MediaStream | undefined;
  camera: MediaStream | undefined;
  /** In bits per second. */
  maxVideoBitrate: number;
  isMuted: boolean;
  /** How many other participants the screen shows. A broadcast shows none. */
  tileCount?: number;
  pinnedUserId?: string;
};

/** Sends the microphone and camera to the relay while mounted, and returns what arrives from it. */
export function useRelayConnection({
  getGrant,
  microphone,
  camera,
  maxVideoBitrate,
  isMuted,
  tileCount = 0,
  pinnedUserId,
}: RelayOptions): RelayState {
  const { webRtc } = useDevice();
  const store = useStore();
  const [state, setState] = useState(initialRelayState);
  const connectionRef = useRef<RelayConnection>(null);

  useEffect(() => {
    const connection = new RelayConnection({
      createPeerConnection: webRtc.createPeerConnection,
      getGrant,
      maxVideoBitrate,
      onChange: setState,
      // The generated endpoint cannot address the room's own node.
      async sendOffer(body, baseURL) {
        const request = { method: 'POST', url: '/sfu/offers', baseURL, body };
        const result = await sendRequest<MediaAnswer>(request, store);
        if (result.error) throw new Error(`POST /sfu/offers failed with ${result.error.code}`);
        return result.data;
      },
    });
    connectionRef.current = connection;
    connection.open();
    return () => connection.close();
  }, [getGrant, maxVideoBitrate, store, webRtc]);

  // The connection ignores a value that has not changed.
  useEffect(() => {
    const preferences: MediaPreferences = {
      isMuted,
      isCameraOn: camera !== undefined,
      tileCount,
      pinnedUserId,
    };
    connectionRef.current?.update({
      audio: microphone?.getTracks()[0] ?? null,
      video: camera?.getTracks()[0] ?? null,
      preferences,
    });
  });

  return state;
}
