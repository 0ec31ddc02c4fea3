import {
  deleteDraftRow,
  getDraft,
  upsertDraft,
} from '../../../database/repositories/draftRepository';
import { getLastServiceTypeId, getNote } from '../../../database/repositories/noteRepository';
import { listNoteFileNames } from '../../../database/repositories/photoRepository';
import { getProfile } from '../../../database/repositories/profileRepository';
import { listServiceTypes } from '../../../database/repositories/serviceTypeRepository';
import { formatIsoDate } from '../../../utils/dates';
import { commitAndDeletePhotoFiles } from '../../photos/operations/deletePhotoFiles';
import { copyChecklist } from '../utils/checklist';
import { NO_PHOTO_CHANGES } from '../utils/photoChanges';

/**
 * @typedef {object} Draft
 * @property {string} noteId
 * @property {string} customerId
 * @property {boolean} isNewNote
 * @property {object} fields Every field of a new note. For a saved note, only the fields that the
 *   user changed, so that the others keep any change made elsewhere meanwhile.
 * @property {import('../utils/photoChanges').PhotoChanges} photoChanges
 * @property {?string} updatedAt Null until the draft is stored.
 */

async function getNewNoteFields({ clock, database }, { customerId, serviceTypeId }) {
  const activeTypes = (await listServiceTypes(database)).filter(type => !type.archived);
  const findType = id => activeTypes.find(type => type.id === id);
  const serviceType =
    findType(serviceTypeId) ?? findType(await getLastServiceTypeId(database, customerId));
  const { addToCalendar } = await getProfile(database);
  return {
    date: formatIsoDate(clock.getNow()),
    serviceTypeId: serviceType?.id ?? null,
    checklist: copyChecklist(serviceType),
    body: '',
    isDefaultDueDate: true,
    addToCalendar,
  };
}

/**
 * Returns the stored draft of `noteId`, or else an untouched one, which it does not store.
 * `serviceTypeId` optionally preselects a new note's type.
 *
 * @returns {Promise<Draft>}
 */
export async function openDraft(services, { noteId, customerId, serviceTypeId }) {
  const storedDraft = await getDraft(services.database, noteId);
  if (storedDraft) {
    return storedDraft;
  }
  const isNewNote = !(await getNote(services.database, noteId));
  const fields = isNewNote ? await getNewNoteFields(services, { customerId, serviceTypeId }) : {};
  return { noteId, customerId, isNewNote, fields, photoChanges: NO_PHOTO_CHANGES, updatedAt: null };
}

export function saveDraft({ clock, database }, draft) {
  return upsertDraft(database, { ...draft, updatedAt: clock.getNow().toISOString() });
}

/** Deletes a draft and the photo files that only it names. A saved note stays as it is. */
export function discardDraft(services, noteId) {
  return commitAndDeletePhotoFiles(services, async transaction => {
    const fileNames = await listNoteFileNames(transaction, noteId);
    await deleteDraftRow(transaction, noteId);
    return fileNames;
  });
}
