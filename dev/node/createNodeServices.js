import { randomUUID } from 'node:crypto';
import path from 'node:path';
import { createDatabase } from '../../src/database/createDatabase';
import { createCommonStandIns } from '../standIns/createCommonStandIns';
import { createImageCompressorStandIn } from './imageCompressor';
import { createNodeFiles } from './nodeFiles';
import { createDocumentPickerStandIn, createGalleryStandIn } from './pickers';
import { createSqliteDriver } from './sqliteDriver';

/**
 * Returns the services for tests and benchmarks: real SQLite and real files under `dataDirectory`,
 * and stand-ins for the rest. The camera and the date picker are React components, which renderApp
 * adds. The caller opens the database.
 */
export function createNodeServices({ dataDirectory }) {
  const files = createNodeFiles(dataDirectory);
  return {
    ...createCommonStandIns(files),
    database: createDatabase(createSqliteDriver(path.join(dataDirectory, 'vanbook.db'))),
    files,
    imageCompressor: createImageCompressorStandIn(files),
    gallery: createGalleryStandIn(files),
    documentPicker: createDocumentPickerStandIn(files),
    generateId: randomUUID,
  };
}
