import { useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { MAX_PHOTOS_PER_NOTE } from '../../../utils/limits';
import { deleteCachedImage } from '../operations/importPhoto';
import { PHOTO_LIMIT_MESSAGE } from '../utils/photoLimit';

const CAMERA_DENIED_MESSAGE = 'Camera access is off. Turn it on in Settings, or use the gallery.';
const CAMERA_FAILED_MESSAGE = 'The camera couldn’t start. Try again, or use the gallery.';
const GALLERY_FAILED_MESSAGE = 'The gallery couldn’t open. Try again, or use the camera.';

/**
 * Opens the camera or the gallery for a note that holds `photoCount` photos. `notice` is null, or
 * the `{ message, action }` of a Notice that says why the last attempt failed or was cut off.
 */
export function usePhotoSources({ photoCount, onAdd }) {
  const services = useServices();
  const { camera, gallery, links } = services;
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [notice, setNotice] = useState(null);
  const remainingCount = MAX_PHOTOS_PER_NOTE - photoCount;

  async function openSource(open) {
    if (remainingCount <= 0) {
      setNotice({ message: `${PHOTO_LIMIT_MESSAGE} Delete one to add another.` });
      return;
    }
    setNotice(null);
    await open();
  }

  function handleCameraError() {
    setIsCameraOpen(false);
    setNotice({ message: CAMERA_FAILED_MESSAGE });
  }

  async function requestCamera() {
    if (await camera.requestPermission()) {
      setIsCameraOpen(true);
    } else {
      const action = { label: 'Open Settings', onPress: () => links.openSettings() };
      setNotice({ message: CAMERA_DENIED_MESSAGE, action });
    }
  }

  async function pickImages() {
    const images = await gallery.pickImages({ limit: remainingCount });
    // Older Android ignores the limit.
    if (images.length > remainingCount) {
      images.slice(remainingCount).forEach(image => deleteCachedImage(services, image.uri));
      setNotice({ message: `${PHOTO_LIMIT_MESSAGE} The rest weren’t added.` });
    }
    return images.slice(0, remainingCount);
  }

  // The picker closes before it has copied or downloaded the images, and Save must wait for them.
  function addGallerySelection() {
    const selection = pickImages().catch(() => {
      setNotice({ message: GALLERY_FAILED_MESSAGE });
      return [];
    });
    onAdd(selection);
    return selection;
  }

  return {
    isCameraOpen,
    notice,
    clearNotice: () => setNotice(null),
    openCamera: () => openSource(() => requestCamera().catch(handleCameraError)),
    openGallery: () => openSource(addGallerySelection),
    closeCamera: () => setIsCameraOpen(false),
    handleCameraError,
  };
}
