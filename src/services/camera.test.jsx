import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createRef } from 'react';
import { camera } from './camera';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const getNativeProps = () => CameraView.mock.lastCall[0];

test.each([true, false])('requestPermission resolves with granted %s', async granted => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(granted);
});

test('takePicture resolves with the URI of the picture', async () => {
  const ref = createRef();
  await render(<camera.CameraView ref={ref} />);
  getNativeProps().ref.current = { takePictureAsync: async () => ({ uri: 'picture', width: 4 }) };

  expect(await ref.current.takePicture()).toEqual({ uri: 'picture' });
});

test('a mount failure reaches onError as an Error', async () => {
  const onError = jest.fn();
  await render(<camera.CameraView onError={onError} />);

  getNativeProps().onMountError({ message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});
