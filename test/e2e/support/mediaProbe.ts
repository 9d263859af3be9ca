import type { Page } from '@playwright/test';

type MediaProbe = {
  connections: RTCPeerConnection[];
  tracks: MediaStreamTrack[];
  voiceGain: GainNode;
  channel: RTCDataChannel;
  preferences: object;
};

declare global {
  interface Window {
    mediaProbe: MediaProbe;
  }
}

export type PictureSize = { width: number; height: number };

/**
 * Records the page's connections and tracks. The fake camera gets `pictureSize`, whose aspect ratio
 * identifies the sender in getStats, and the fake microphone's beeps give way to a switchable tone.
 */
export async function installMediaProbe(page: Page, pictureSize: PictureSize): Promise<void> {
  await page.addInitScript((size) => {
    const probe = { connections: [], tracks: [] } as unknown as MediaProbe;
    window.mediaProbe = probe;

    const { createDataChannel } = RTCPeerConnection.prototype;
    RTCPeerConnection.prototype.createDataChannel = function (...parameters) {
      probe.connections.push(this);
      const channel = createDataChannel.apply(this, parameters);
      const send = channel.send.bind(channel);
      channel.send = (message: unknown) => {
        probe.preferences = JSON.parse(message as string);
        send(message as string);
      };
      probe.channel = channel;
      return channel;
    };

    const getUserMedia = navigator.mediaDevices.getUserMedia.bind(navigator.mediaDevices);
    navigator.mediaDevices.getUserMedia = async (constraints) => {
      let stream: MediaStream;
      if (constraints?.video) {
        stream = await getUserMedia({ video: { ...size, frameRate: 15 } });
      } else {
        const context = new AudioContext({ latencyHint: 'playback' });
        const oscillator = context.createOscillator();
        const destination = context.createMediaStreamDestination();
        probe.voiceGain = new GainNode(context, { gain: 0 });
        oscillator.connect(probe.voiceGain).connect(destination);
        oscillator.start();
        document.addEventListener('click', () => void context.resume());
        stream = destination.stream;
      }
      probe.tracks.push(...stream.getTracks());
      return stream;
    };
  }, pictureSize);
}

/** Stops the software compositing of the page's videos. WebRTC still encodes and decodes them. */
export async function hideVideos(page: Page): Promise<void> {
  await page.addStyleTag({ content: 'video { display: none }' });
}

export function setSpeaking(page: Page, isSpeaking: boolean): Promise<void> {
  return page.evaluate(
    (gain) => void (window.mediaProbe.voiceGain.gain.value = gain),
    isSpeaking ? 0.3 : 0,
  );
}

/** Asks the relay for one tile, so that three drivers compete for a slot as a full room does. */
export function limitToOneTile(page: Page): Promise<void> {
  return page.evaluate(() => {
    const { channel, preferences } = window.mediaProbe;
    channel.send(JSON.stringify({ ...preferences, tileCount: 1 }));
  });
}

function readInboundStats(page: Page): Promise<RTCInboundRtpStreamStats[]> {
  return page.evaluate(async () => {
    const stats: RTCInboundRtpStreamStats[] = [];
    const report = await window.mediaProbe.connections.at(-1)?.getStats();
    report?.forEach((entry) => entry.type === 'inbound-rtp' && stats.push(entry));
    return stats;
  });
}

export const formatAspectRatio = ({ width, height }: PictureSize) => (width / height).toFixed(1);

/** Samples getStats twice, and describes the slots that decoded pictures or sound in between. */
export async function sampleDecoding(page: Page) {
  const before = await readInboundStats(page);
  await page.waitForTimeout(400);
  const after = await readInboundStats(page);
  const listGrowing = (counter: 'framesDecoded' | 'totalAudioEnergy', minGrowth: number) =>
    after.filter((stats) => {
      const previous = before.find(({ id }) => id === stats.id);
      return (stats[counter] ?? 0) - (previous?.[counter] ?? 0) > minGrowth;
    });

  const videos = listGrowing('framesDecoded', 1);
  return {
    aspectRatios: videos
      .map(({ frameWidth = 0, frameHeight = 1 }) =>
        formatAspectRatio({ width: frameWidth, height: frameHeight }),
      )
      .sort(),
    videoSlotIds: videos.map(({ mid }) => mid),
    audibleCount: listGrowing('totalAudioEnergy', 0.001).length,
    nackCount: videos.reduce((sum, stats) => sum + (stats.nackCount ?? 0), 0),
  };
}

/** Returns the number of peer connections and tracks that have not been released. */
export function countOpenMedia(page: Page): Promise<number> {
  return page.evaluate(() => {
    const { connections, tracks } = window.mediaProbe;
    return (
      connections.filter(({ connectionState }) => connectionState !== 'closed').length +
      tracks.filter(({ readyState }) => readyState !== 'ended').length
    );
  });
}
