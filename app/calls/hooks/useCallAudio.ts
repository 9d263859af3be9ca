import { useEffect, useState } from 'react';

import type { AudioRoute } from '@/device/audioRouting';
import { useDevice } from '@/device/DeviceContext';

/** Routes the phone's audio to the call, also with the screen locked, while mounted. */
export function useCallAudio(roomName: string) {
  const { audioRouting, backgroundAudio, crashReports } = useDevice();
  const [route, setRoute] = useState<AudioRoute>('automatic');

  useEffect(() => {
    // Android lets the microphone service start only in the foreground, so it precedes any prompt.
    const started = backgroundAudio
      .start(roomName)
      .catch(crashReports.captureError)
      .then(audioRouting.start)
      .catch(crashReports.captureError);
    return () =>
      void started
        .then(audioRouting.stop)
        .then(backgroundAudio.stop)
        .catch(crashReports.captureError);
  }, [audioRouting, backgroundAudio, crashReports, roomName]);

  function selectRoute(nextRoute: AudioRoute) {
    audioRouting.selectRoute(nextRoute);
    setRoute(nextRoute);
  }

  return { route, selectRoute };
}
