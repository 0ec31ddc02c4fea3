import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { Notice } from '../../../components/Notice';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { createStylesHook } from '../../../theme/createStylesHook';
import { GUTTER, MIN_TARGET_SIZE, PILL_RADIUS } from '../../../theme/metrics';
import { MAX_PHOTOS_PER_NOTE } from '../../../utils/limits';
import { PHOTO_LIMIT_MESSAGE } from '../utils/photoLimit';
import { MediaOverlay } from './MediaOverlay';
import { PhotoImage } from './PhotoImage';

/**
 * The capture screen, which stays open between shots. `photoCount` includes the photos still being
 * compressed. `onCapture` receives `{ uri }`, and `onError` a failure to start the camera.
 */
export function CameraOverlay({ photoCount, lastPhoto, warning, onCapture, onError, onClose }) {
  const styles = useStyles();
  const { camera, haptics } = useServices();
  const toast = useToast();
  const cameraRef = useRef(null);
  const pendingCapture = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const isFull = photoCount >= MAX_PHOTOS_PER_NOTE;
  const message = isFull ? PHOTO_LIMIT_MESSAGE : warning;

  async function capturePhoto() {
    haptics.playLightImpact();
    try {
      onCapture(await cameraRef.current.takePicture());
    } catch {
      toast.showWarning('That photo didn’t take. Try again.');
    }
  }

  function handleShutterPress() {
    pendingCapture.current = capturePhoto();
    return pendingCapture.current;
  }

  // Unmounting the camera would abort a shot in progress.
  async function closeCamera() {
    await pendingCapture.current;
    onClose();
  }

  const torchButton = (
    <IconButton
      isPlain
      role="switch"
      aria-checked={isTorchOn}
      icon={isTorchOn ? Flashlight : FlashlightOff}
      label="Flashlight"
      color={isTorchOn ? 'media' : 'onMedia'}
      onPress={() => setIsTorchOn(!isTorchOn)}
      style={isTorchOn && styles.torchOn}
    />
  );

  return (
    <MediaOverlay
      title="Take photos"
      subtitle={`${photoCount} of ${MAX_PHOTOS_PER_NOTE} photos`}
      actions={torchButton}
      onClose={closeCamera}
    >
      <View style={styles.viewfinder}>
        <camera.CameraView
          ref={cameraRef}
          isTorchOn={isTorchOn}
          onReady={() => setIsReady(true)}
          onError={onError}
          style={StyleSheet.absoluteFill}
        />
        {message ? <Notice tone="warning" message={message} style={styles.notice} /> : null}
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {lastPhoto && (
            <PhotoImage fileName={lastPhoto.fileName} label="Last photo" style={styles.lastPhoto} />
          )}
        </View>
        <Touchable
          aria-label="Take photo"
          disabled={!isReady || isFull}
          onPress={handleShutterPress}
          style={styles.shutter}
        >
          <View style={styles.shutterCenter} />
        </Touchable>
        <Touchable aria-label="Done" onPress={closeCamera} style={[styles.side, styles.done]}>
          <AppText variant="name" color="onMedia">
            Done
          </AppText>
        </Touchable>
      </View>
    </MediaOverlay>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  torchOn: { backgroundColor: colors.warningOnPanel },
  viewfinder: { flex: 1, overflow: 'hidden' },
  notice: { margin: GUTTER },
  controls: { flexDirection: 'row', alignItems: 'center', padding: GUTTER },
  side: { flex: 1, minHeight: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  lastPhoto: { width: 56, height: 56 },
  done: { alignSelf: 'stretch' },
  shutter: {
    width: 80,
    height: 80,
    padding: 4,
    borderRadius: PILL_RADIUS,
    borderWidth: 4,
    borderColor: colors.onMedia,
  },
  shutterCenter: { flex: 1, borderRadius: PILL_RADIUS, backgroundColor: colors.onMedia },
}));
