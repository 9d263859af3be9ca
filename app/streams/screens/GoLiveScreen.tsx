import { useState } from 'react';

import type { HostedStream } from '@/api/generated';
import { DarkTheme } from '@/components/DarkTheme';
import { PermissionPrompt } from '@/components/PermissionPrompt';
import { Screen } from '@/components/Screen';
import type { CameraFacing } from '@/device/CameraPreview';
import { useCapturePermissions } from '@/hooks/useCapturePermissions';
import { useOfflineExit } from '@/hooks/useOfflineExit';

import { HostView } from '../components/HostView';
import { StreamSetup } from '../components/StreamSetup';
import { StreamSummary } from '../components/StreamSummary';
import { useEndStreamWithRetryMutation } from '../endStreamApi';
import { useCloseWithMessage } from '../hooks/useCloseWithMessage';
import type { PublishFailure } from '../hooks/usePublisher';
import { useStreamRoom } from '../hooks/useStreamRoom';

const messagesByFailure: Record<PublishFailure | 'offline', string> = {
  unreachable: "We couldn't connect your stream. Check your signal and go live again.",
  offline: "You're offline, so your stream has ended.",
  camera: "We couldn't use your camera. Close any other app that uses it and go live again.",
  microphone: "We couldn't use your microphone. End any call and go live again.",
};

export function GoLiveScreen() {
  const denied = useCapturePermissions();
  const [hosted, setHosted] = useState<HostedStream>();
  const [facing, setFacing] = useState<CameraFacing>('front');
  const cameraProps = { facing, onFlip: () => setFacing(facing === 'front' ? 'back' : 'front') };

  function renderStep() {
    if (hosted) return <Broadcast {...cameraProps} hosted={hosted} />;
    if (denied?.length === 0) return <StreamSetup {...cameraProps} onCreate={setHosted} />;
    return (
      <Screen title="Go live" backIcon="close" isScrollable>
        {denied && <PermissionPrompt denied={denied} purpose="go live" />}
      </Screen>
    );
  }

  return <DarkTheme>{renderStep()}</DarkTheme>;
}

type BroadcastProps = { hosted: HostedStream; facing: CameraFacing; onFlip: () => void };

function Broadcast(props: BroadcastProps) {
  const { stream } = props.hosted;
  const room = useStreamRoom(stream);
  const { isClosing, closeWithMessage } = useCloseWithMessage();
  const [endStream, ending] = useEndStreamWithRetryMutation();
  const isEndRequested = !ending.isUninitialized;
  // The camera stops at once. If every attempt fails, the server ends the silent stream by itself.
  const hasEnded = isEndRequested || room.state.status === 'ended';
  const requestEnd = () => void endStream({ streamId: stream.id });

  function handleFailure(failure: keyof typeof messagesByFailure) {
    if (hasEnded) return;
    requestEnd();
    closeWithMessage(messagesByFailure[failure]);
  }

  useOfflineExit(() => handleFailure('offline'));

  if (isClosing) return <Screen title={stream.title}>{null}</Screen>;
  if (hasEnded) {
    const state = ending.data ?? room.state;
    const endReason = isEndRequested ? 'host' : state.endReason;
    return <StreamSummary title={stream.title} state={{ ...state, endReason }} />;
  }
  return <HostView {...props} room={room} onEnd={requestEnd} onFailure={handleFailure} />;
}
