import type { AudioRoutingService } from '@/device/audioRouting';
import type { BackgroundAudioService } from '@/device/backgroundAudio';
import type { KeepAwakeService } from '@/device/keepAwake';

import { setSetting } from './settings';

export const audioRouting: AudioRoutingService = {
  start: async () => setSetting('audioRoute', 'automatic'),
  selectRoute: (route) => setSetting('audioRoute', route),
  stop: () => setSetting('audioRoute', ''),
};

export const backgroundAudio: BackgroundAudioService = {
  start: async (title) => setSetting('backgroundAudio', title),
  stop: async () => setSetting('backgroundAudio', ''),
};

export const keepAwake: KeepAwakeService = {
  activate: async () => setSetting('isScreenAwake', 'true'),
  deactivate: async () => setSetting('isScreenAwake', 'false'),
};
