import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

/**
 * `createPictureFile()` resolves with the URI of a new cache file. `viewfinder` is an optional
 * element drawn in place of the live image. Set `isPermissionGranted` to false to refuse access.
 */
export function createCameraStandIn({ createPictureFile, viewfinder = null }) {
  function CameraView({ ref, onReady, style }) {
    const notifyReady = useEffectEvent(onReady);
    useEffect(() => {
      notifyReady();
    }, []);
    useImperativeHandle(ref, () => ({
      takePicture: async () => ({ uri: await createPictureFile() }),
    }));
    return <View style={style}>{viewfinder}</View>;
  }

  const camera = {
    isPermissionGranted: true,
    requestPermission: async () => camera.isPermissionGranted,
    CameraView,
  };
  return camera;
}
