import { randomUUID } from 'node:crypto';
import { computePhotoChecksums } from '../../src/features/photos/operations/computePhotoChecksums';
import { getPhotoDirectoryUri } from '../../src/features/photos/operations/photoDirectory';

export { insertRecords } from '../../dev/sampleData/insertRecords';

const TIMESTAMP = '2027-01-01T12:00:00.000Z';

export function buildCustomer(overrides) {
  return {
    id: randomUUID(),
    firstName: 'Dana',
    lastName: 'Whitfield',
    phone: null,
    email: null,
    address: null,
    notes: null,
    squareCustomerId: null,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildServiceType(overrides) {
  return {
    id: randomUUID(),
    name: 'Drain maintenance',
    intervalDays: 180,
    checklist: [],
    archived: false,
    starterKey: null,
    ...overrides,
  };
}

export function buildNote(customer, overrides) {
  return {
    id: randomUUID(),
    customerId: customer.id,
    serviceTypeId: null,
    date: '2027-01-01',
    body: '',
    checklist: [],
    nextDueDate: null,
    addToCalendar: false,
    imported: false,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...overrides,
  };
}

/** Writes `content` to the photo directory and returns the photo record for insertRecords. */
export async function createPhoto(services, note, { content = randomUUID(), ...overrides } = {}) {
  const { files } = services;
  const id = randomUUID();
  const fileName = `${id}.jpg`;
  const directoryUri = await getPhotoDirectoryUri(services);
  const uri = files.joinPath(directoryUri, fileName);
  files.createDirectory(directoryUri);
  files.writeFile(uri, content);
  return {
    id,
    noteId: note.id,
    position: 0,
    fileName,
    width: 1600,
    height: 1200,
    caption: null,
    takenAt: TIMESTAMP,
    ...(await computePhotoChecksums(services, uri)),
    ...overrides,
  };
}
