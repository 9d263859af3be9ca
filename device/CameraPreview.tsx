import type * as ExpoCamera from 'expo-camera';
import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

export type CameraFacing = 'front' | 'back';

export type CameraPreviewProps = { facing: CameraFacing; onError: () => void };

/** Covers its parent with the camera's picture, and holds the camera while it is mounted. */
export type CameraPreviewComponent = ComponentType<CameraPreviewProps>;

function loadLibrary(): typeof ExpoCamera {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- deferred load
  return require('expo-camera');
}

export function CameraPreview({ facing, onError }: CameraPreviewProps) {
  const library = loadLibrary();

  return (
    <library.CameraView facing={facing} onMountError={onError} style={StyleSheet.absoluteFill} />
  );
}
