import { Camera, CameraView as ExpoCameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

// The picture is compressed again before it is stored; 1 only makes the capture slower.
const CAPTURE_QUALITY = 0.9;

/**
 * The live image of the rear camera. It takes no children. After `onReady`, `ref.takePicture()`
 * resolves with `{ uri }` of a cache file that the caller deletes. `onError` receives an Error when
 * the camera cannot start.
 */
function CameraView({ ref, isTorchOn, onReady, onError, style }) {
  const expoCameraRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const { uri } = await expoCameraRef.current.takePictureAsync({ quality: CAPTURE_QUALITY });
      return { uri };
    },
  }));

  return (
    <ExpoCameraView
      ref={expoCameraRef}
      facing="back"
      enableTorch={isTorchOn}
      // The app is portrait only; without this iOS saves a landscape shot on its side.
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={({ message }) => onError(new Error(message))}
      style={style}
    />
  );
}

export const camera = {
  /** Prompts only while the system allows it, and resolves with whether access is granted. */
  requestPermission: async () => (await Camera.requestCameraPermissionsAsync()).granted,
  CameraView,
};
