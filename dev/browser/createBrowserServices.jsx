import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { PICTURE_URLS } from '../sampleData/pictures';
import { createFakeSquareServices } from '../square/createFakeSquareServices';
import { createCameraStandIn } from '../standIns/camera';
import { createCommonStandIns } from '../standIns/createCommonStandIns';
import { datePickerStandIn } from '../standIns/datePicker';
import { createImageCompressor, renderImageFile } from './canvasImages';
import { addDownload, createDocumentPicker, createGallery } from './fileTransfer';
import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { setFrameTheme } from './phoneFrame';

/** Returns the preview's services. Browser tests set the fields of `faults` to inject failures. */
export function createBrowserServices({ squareMode }) {
  const faults = {
    isDatabaseDamaged: false,
    isDiskFull: false,
    failingReadPattern: null,
    pendingReadPattern: null,
  };
  const files = createMemoryFiles(faults);
  const standIns = createCommonStandIns(files);

  return {
    ...standIns,
    ...createFakeSquareServices({ mode: squareMode }),
    camera: createCameraStandIn({
      createPictureFile: () => renderImageFile(files, PICTURE_URLS.trap),
      viewfinder: <Image source={PICTURE_URLS.trap} style={StyleSheet.absoluteFill} />,
    }),
    database: createMemoryDatabase(faults),
    datePicker: datePickerStandIn,
    documentPicker: createDocumentPicker(files),
    faults,
    files,
    gallery: createGallery(files),
    generateId: () => crypto.randomUUID(),
    imageCompressor: createImageCompressor(files),
    shareSheet: addDownload(standIns.shareSheet, files),
    systemBars: { ...standIns.systemBars, applyTheme: setFrameTheme },
  };
}
