import fs from 'node:fs';
import JSZip from 'jszip';
import { listBackupRecords } from '../../src/database/repositories/backupRepository';
import { exportBackup } from '../../src/features/backup/operations/exportBackup';
import { inspectBackup } from '../../src/features/backup/operations/inspectBackup';
import { restoreBackup } from '../../src/features/backup/operations/restoreBackup';
import { getPhotoDirectoryUri } from '../../src/features/photos/operations/photoDirectory';
import { buildCustomer, buildNote, buildServiceType, createPhoto, insertRecords } from './records';
import { createTestServices } from './testServices';

/**
 * Returns services past onboarding with one customer for each of `firstNames`. Each has one note
 * with two photos, whose contents are "<firstName> photo 0" and "<firstName> photo 1".
 */
export async function createServicesWithCustomers(firstNames, dataDirectory) {
  const services = await createTestServices(dataDirectory);
  const serviceType = buildServiceType();
  const customers = firstNames.map(firstName => buildCustomer({ firstName }));
  const notes = customers.map(customer => buildNote(customer, { serviceTypeId: serviceType.id }));
  const photos = [];
  for (const [index, note] of notes.entries()) {
    for (const position of [0, 1]) {
      const content = `${firstNames[index]} photo ${position}`;
      photos.push(await createPhoto(services, note, { position, content }));
    }
  }
  const profile = { trade: 'plumbing' };
  await insertRecords(services, { profile, serviceTypes: [serviceType], customers, notes, photos });
  return services;
}

/** Returns every record, and the hexadecimal content of each file in the photo directory. */
export async function readUserData(services) {
  const { database, files } = services;
  const directoryUri = await getPhotoDirectoryUri(services);
  const photoFiles = (await files.listNames(directoryUri)).map(name => [
    name,
    fs.readFileSync(files.joinPath(directoryUri, name), 'hex'),
  ]);
  return { ...(await listBackupRecords(database)), photoFiles: Object.fromEntries(photoFiles) };
}

export async function exportArchive(services) {
  const { uri } = await exportBackup(services);
  return fs.readFileSync(uri);
}

/** Returns `archive` as jszip rewrites it after `edit(data, zip)`. `data` is data.json, parsed. */
export async function editArchive(archive, edit) {
  const zip = await JSZip.loadAsync(archive);
  const data = JSON.parse(await zip.file('data.json').async('string'));
  edit(data, zip);
  return zip.file('data.json', JSON.stringify(data)).generateAsync({ type: 'nodebuffer' });
}

/** Returns a copy of `archive` with one bit changed in the first occurrence of `text`. */
export function corruptArchive(archive, text) {
  const copy = Buffer.from(archive);
  copy[archive.indexOf(text)] ^= 1;
  return copy;
}

export function inspectArchive(services, archive) {
  const uri = services.files.joinPath(services.files.cacheDirectoryUri, 'picked.zip');
  fs.writeFileSync(uri, archive);
  return inspectBackup(services, { uri });
}

export async function restoreArchive(services, archive, options) {
  return restoreBackup(services, { backup: await inspectArchive(services, archive), ...options });
}
