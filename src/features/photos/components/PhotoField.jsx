import { memo, useState } from 'react';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { MAX_PHOTOS_PER_NOTE } from '../../../utils/limits';
import { usePhotoSources } from '../hooks/usePhotoSources';
import { CameraOverlay } from './CameraOverlay';
import { PhotoStrip } from './PhotoStrip';
import { PhotoViewer } from './PhotoViewer';

// With more photos than this, some are out of view and the strip gets a count.
const VISIBLE_PHOTO_COUNT = 2;

/**
 * A form's photos, with the camera, gallery and viewer. `onAdd` receives an array of images for
 * importPhoto, or a promise of one that never rejects. `pendingCount` counts those still being
 * imported, and `failureMessage` reports the ones that failed.
 */
export const PhotoField = memo(function PhotoField({
  photos,
  pendingCount,
  failureMessage,
  onAdd,
  onCaptionChange,
  onDelete,
  onDismissFailure,
}) {
  const photoCount = photos.length + pendingCount;
  const sources = usePhotoSources({ photoCount, onAdd });
  const [viewerIndex, setViewerIndex] = useState(null);
  useAnnouncement(sources.notice?.message);

  function deletePhoto(photo) {
    sources.clearNotice();
    onDelete(photo);
  }

  return (
    <>
      {/* Below the strip, a notice could be out of view. */}
      {sources.notice && <Notice tone="warning" {...sources.notice} />}
      {failureMessage ? (
        <Notice
          tone="danger"
          message={failureMessage}
          dismissal={{ label: 'Dismiss message', onPress: onDismissFailure }}
        />
      ) : null}
      <PhotoStrip
        photos={photos}
        pendingCount={pendingCount}
        onCameraPress={sources.openCamera}
        onGalleryPress={sources.openGallery}
        onPhotoPress={setViewerIndex}
      />
      {photoCount > VISIBLE_PHOTO_COUNT && (
        <AppText variant="caption" color="textMuted">
          {`${photoCount} of ${MAX_PHOTOS_PER_NOTE} photos`}
        </AppText>
      )}
      {sources.isCameraOpen && (
        <CameraOverlay
          photoCount={photoCount}
          lastPhoto={photos.at(-1)}
          warning={failureMessage}
          onCapture={image => onAdd([image])}
          onError={sources.handleCameraError}
          onClose={sources.closeCamera}
        />
      )}
      {viewerIndex !== null && photos.length > 0 && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onCaptionChange={onCaptionChange}
          onDelete={deletePhoto}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
});
