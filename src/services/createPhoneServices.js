import { randomUUID } from 'expo-crypto';
import { createDatabase } from '../database/createDatabase';
import { createCalendar } from './calendar';
import { camera } from './camera';
import { createContacts } from './contacts';
import { createDatePicker } from './datePicker';
import { documentPicker } from './documentPicker';
import { createFiles } from './files';
import { createGallery } from './gallery';
import { haptics } from './haptics';
import { createImageCompressor } from './imageCompressor';
import { keepAwake } from './keepAwake';
import { links } from './links';
import { getLocalization } from './localization';
import { pdfPrinter } from './pdfPrinter';
import { secureStore } from './secureStore';
import { shareSheet } from './shareSheet';
import { createSqliteDriver } from './sqliteDriver';
import { createSquareServices } from './square/createSquareServices';
import { createSystemBars } from './systemBars';

/** Returns the `services` prop of App. Each adapter's file states its contract. */
export function createPhoneServices() {
  const files = createFiles();
  return {
    ...createSquareServices(),
    ...getLocalization(),
    calendar: createCalendar(),
    camera,
    clock: { getNow: () => new Date() },
    contacts: createContacts(),
    database: createDatabase(createSqliteDriver(files)),
    datePicker: createDatePicker(),
    documentPicker,
    files,
    gallery: createGallery(files),
    generateId: () => randomUUID(),
    haptics,
    imageCompressor: createImageCompressor(files),
    keepAwake,
    links,
    pdfPrinter,
    secureStore,
    shareSheet,
    systemBars: createSystemBars(),
  };
}
