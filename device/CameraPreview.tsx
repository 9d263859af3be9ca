import type { ComponentType } from 'react';
import { StyleSheet } from 'react-native';

import { loadCameraLibrary } from './cameraLibrary';

export type CameraFacing = 'front' | 'back';

export type CameraPreviewProps = { facing: CameraFacing; onError: () => void };

/** Covers its parent with the camera's picture, and holds the camera while it is mounted. */
export type CameraPreviewComponent = ComponentType<CameraPreviewProps>;

export function CameraPreview({ facing, onError }: CameraPreviewProps) {
  const library = loadCameraLibrary();

  return (
    <library.CameraView facing={facing} onMountError={onError} style={StyleSheet.absoluteFill} />
  );
}
