import fs from 'node:fs';
import path from 'node:path';
import { listBackupRecords } from '../../src/database/repositories/backupRepository';
import { getDraft, listDraftSummaries } from '../../src/database/repositories/draftRepository';
import { getPhotoDirectoryUri } from '../../src/features/photos/operations/photoDirectory';

/**
 * @typedef {object} Model What the user has saved. Each property is an array of records.
 * @property {{ id, firstName, updatedAt }[]} customers
 * @property {{ id, customerId, body, nextDueDate, updatedAt }[]} notes
 * @property {{ id, noteId, fileName, content }[]} photos `content` is the text of the file.
 * @property {{ id, customerId, body, photos, removedIds }[]} drafts `id` is the note's.
 */

/** @type {Model} */
export const EMPTY_MODEL = { customers: [], notes: [], photos: [], drafts: [] };

export const removeById = (records, id) => records.filter(record => record.id !== id);
export const upsertById = (records, record) => [...removeById(records, record.id), record];

export function removeNote(model, noteId) {
  return {
    ...model,
    notes: removeById(model.notes, noteId),
    drafts: removeById(model.drafts, noteId),
    photos: model.photos.filter(photo => photo.noteId !== noteId),
  };
}

/** Returns the customer's notes and drafts. */
export function listCustomerWork({ notes, drafts }, customerId) {
  return [...notes, ...drafts].filter(record => record.customerId === customerId);
}

export function removeCustomer(model, customerId) {
  const noteIds = listCustomerWork(model, customerId).map(({ id }) => id);
  return {
    ...noteIds.reduce(removeNote, model),
    customers: removeById(model.customers, customerId),
  };
}

export function sortModel(model) {
  const sortById = records => [...records].sort((first, second) => (first.id < second.id ? -1 : 1));
  return Object.fromEntries(Object.entries(model).map(([key, value]) => [key, sortById(value)]));
}

const pickFields = fields => record =>
  Object.fromEntries(fields.map(field => [field, record[field]]));

/** Returns the Model of the stored data. A photo whose file is missing has the `content` null. */
export async function readStoredModel(services) {
  const { database } = services;
  const directoryUri = await getPhotoDirectoryUri(services);

  function readPhoto({ id, noteId, fileName }) {
    const uri = path.join(directoryUri, fileName);
    const content = fs.existsSync(uri) ? fs.readFileSync(uri, 'utf8') : null;
    return { id, noteId, fileName, content };
  }

  async function readDraft({ noteId, customerId }) {
    const { fields, photoChanges } = await getDraft(database, noteId);
    const photos = photoChanges.added.map(photo => readPhoto({ ...photo, noteId }));
    return {
      id: noteId,
      customerId,
      body: fields.body,
      photos,
      removedIds: photoChanges.removedIds,
    };
  }

  const { customers, notes, photos } = await listBackupRecords(database);
  return sortModel({
    customers: customers.map(pickFields(['id', 'firstName', 'updatedAt'])),
    notes: notes.map(pickFields(['id', 'customerId', 'body', 'nextDueDate', 'updatedAt'])),
    photos: photos.map(readPhoto),
    drafts: await Promise.all((await listDraftSummaries(database)).map(readDraft)),
  });
}
