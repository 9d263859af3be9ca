import { render, screen } from '@testing-library/react-native';

import { CameraPreview } from './CameraPreview';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));

it('shows the chosen camera, and reports one that cannot start', () => {
  const onError = jest.fn();

  render(<CameraPreview facing="back" onError={onError} />);

  expect(screen.root.props).toMatchObject({ facing: 'back', onMountError: onError });
});
