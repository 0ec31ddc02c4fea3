import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState } from 'react';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { IconButton } from '../../../components/IconButton';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { formatIsoDate, formatIsoTime } from '../../../utils/dates';
import { sharePhoto } from '../operations/sharePhoto';
import { CaptionSheet } from './CaptionSheet';
import { MediaOverlay } from './MediaOverlay';
import { PhotoPager } from './PhotoPager';
import { PhotoViewerFooter } from './PhotoViewerFooter';

/**
 * Shows `photos`, which must not be empty, full screen. `onCaptionChange(photo, caption)` and
 * `onDelete(photo)` may return a promise; a rejection keeps their sheet open with the error.
 */
export function PhotoViewer({ photos, initialIndex, onCaptionChange, onDelete, onClose }) {
  const services = useServices();
  const toast = useToast();
  const isCompact = useIsCompactLayout();
  const { formatDate, formatTime } = useFormatters();
  const pagerRef = useRef(null);
  const [selectedIndex, setSelectedIndex] = useState(initialIndex);
  // `{ type: 'caption' | 'delete', photo, error }`. It keeps the photo that it was opened for.
  const [sheet, setSheet] = useState(null);
  const index = Math.min(selectedIndex, photos.length - 1);
  const photo = photos[index];
  const takenAt = new Date(photo.takenAt);
  const dateLabel = formatDate(formatIsoDate(takenAt));
  const closeSheet = () => setSheet(null);

  function showPhoto(newIndex) {
    setSelectedIndex(newIndex);
    pagerRef.current.setIndex(newIndex);
  }

  async function submitSheet(action) {
    try {
      await action();
      closeSheet();
    } catch (error) {
      setSheet({ ...sheet, error });
    }
  }

  async function deleteSheetPhoto() {
    await onDelete(sheet.photo);
    if (photos.length === 1) {
      onClose();
    }
  }

  const actions = (
    <>
      <IconButton
        isPlain
        icon={Share}
        label="Share photo"
        color="onMedia"
        onPress={() => sharePhoto(services, photo).catch(toast.showError)}
      />
      <IconButton
        isPlain
        icon={Trash}
        label="Delete photo"
        color="onMedia"
        onPress={() => setSheet({ type: 'delete', photo })}
      />
    </>
  );

  return (
    <>
      <MediaOverlay
        title={`Photo ${index + 1} of ${photos.length}`}
        subtitle={isCompact ? dateLabel : `${dateLabel} · ${formatTime(formatIsoTime(takenAt))}`}
        actions={actions}
        isCovered={sheet !== null}
        onClose={onClose}
      >
        <PhotoPager
          ref={pagerRef}
          photos={photos}
          initialIndex={index}
          onIndexChange={setSelectedIndex}
        />
        <PhotoViewerFooter
          caption={photo.caption}
          index={index}
          photoCount={photos.length}
          onIndexChange={showPhoto}
          onEditCaption={() => setSheet({ type: 'caption', photo })}
        />
      </MediaOverlay>
      {sheet?.type === 'caption' && (
        <CaptionSheet
          caption={sheet.photo.caption}
          error={sheet.error}
          onSave={caption => submitSheet(() => onCaptionChange(sheet.photo, caption))}
          onCancel={closeSheet}
        />
      )}
      {sheet?.type === 'delete' && (
        <ConfirmSheet
          title="Delete this photo?"
          message="It will be deleted from this note. This can’t be undone."
          confirmLabel="Delete photo"
          error={sheet.error}
          onConfirm={() => submitSheet(deleteSheetPhoto)}
          onCancel={closeSheet}
        />
      )}
    </>
  );
}
