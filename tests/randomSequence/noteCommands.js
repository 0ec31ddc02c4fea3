import { changeDueDate } from '../../src/features/due/operations/changeDueDate';
import { deleteServiceNote } from '../../src/features/notes/operations/deleteServiceNote';
import { discardDraft, openDraft, saveDraft } from '../../src/features/notes/operations/drafts';
import { saveServiceNote } from '../../src/features/notes/operations/saveServiceNote';
import { deletePhoto } from '../../src/features/photos/operations/deletePhoto';
import { importPhoto } from '../../src/features/photos/operations/importPhoto';
import { MAX_PHOTOS_PER_NOTE } from '../../src/utils/limits';
import { removeById, removeNote, upsertById } from './model';

const DUE_DATES = [null, '2027-02-01', '2027-07-09'];

/**
 * Opens the editor on a new note, a saved note or a draft, then types, adds a photo and may remove
 * one. Returns the app's `draft` and the model's `expectedDraft`.
 */
async function editNote({ services, model, pick }) {
  // Favours the latest customer, so that an undo often follows work on an imported one.
  const customer = pick([model.customers.at(-1), pick(model.customers)]);
  const newNote = { id: services.generateId(), customerId: customer.id };
  const { id, customerId } = pick([newNote, pick([newNote, ...model.notes, ...model.drafts])]);
  const draft = await openDraft(services, { noteId: id, customerId });
  const previous = model.drafts.find(record => record.id === id) ?? { photos: [], removedIds: [] };
  const photos = [...previous.photos];
  const added = [...draft.photoChanges.added];
  const savedPhotos = model.photos.filter(({ noteId }) => noteId === id);
  if (savedPhotos.length + photos.length < MAX_PHOTOS_PER_NOTE) {
    const content = `Photo ${services.generateId()}`;
    services.gallery.queueImages([content]);
    const photo = await importPhoto(services, ...(await services.gallery.pickImages()));
    added.push(photo);
    photos.push({ id: photo.id, noteId: id, fileName: photo.fileName, content });
  }
  const removedIds = [
    ...previous.removedIds,
    ...pick([[], [], [pick([...savedPhotos, ...photos]).id]]),
  ];
  const body = `Body ${services.generateId()}`;
  const photoChanges = { ...draft.photoChanges, added, removedIds };
  return {
    draft: { ...draft, fields: { ...draft.fields, body }, photoChanges },
    expectedDraft: { id, customerId, body, photos, removedIds },
  };
}

/** See COMMANDS. */
export const NOTE_COMMANDS = {
  saveNote: {
    weight: 5,
    requiredRecords: 'customers',
    async run(context) {
      const { services, model, pick, now } = context;
      const { draft, expectedDraft } = await editNote(context);
      const { id, customerId, body, photos, removedIds } = expectedDraft;
      const note = { id, customerId, body, nextDueDate: pick(DUE_DATES) };
      await saveServiceNote(services, {
        ...note,
        serviceTypeId: null,
        date: pick(['2027-01-02', '2027-01-09']),
        checklist: [],
        addToCalendar: pick([true, true, false]),
        photoChanges: draft.photoChanges,
      });
      return {
        ...model,
        notes: upsertById(model.notes, { ...note, updatedAt: now }),
        photos: removedIds.reduce(removeById, [...model.photos, ...photos]),
        drafts: removeById(model.drafts, id),
      };
    },
  },
  saveDraft: {
    weight: 3,
    requiredRecords: 'customers',
    async run(context) {
      const { services, model } = context;
      const { draft, expectedDraft } = await editNote(context);
      await saveDraft(services, draft);
      return { ...model, drafts: upsertById(model.drafts, expectedDraft) };
    },
  },
  discardDraft: {
    requiredRecords: 'drafts',
    async run({ services, model, pick }) {
      const { id } = pick(model.drafts);
      await discardDraft(services, id);
      return { ...model, drafts: removeById(model.drafts, id) };
    },
  },
  deleteNote: {
    requiredRecords: 'notes',
    async run({ services, model, pick }) {
      const { id } = pick(model.notes);
      await deleteServiceNote(services, id);
      return removeNote(model, id);
    },
  },
  deletePhoto: {
    requiredRecords: 'photos',
    async run({ services, model, pick }) {
      const photo = pick(model.photos);
      await deletePhoto(services, photo);
      return { ...model, photos: removeById(model.photos, photo.id) };
    },
  },
  changeDueDate: {
    requiredRecords: 'notes',
    async run({ services, model, pick, now }) {
      const note = { ...pick(model.notes), nextDueDate: pick(DUE_DATES), updatedAt: now };
      await changeDueDate(services, { noteId: note.id, dueDate: note.nextDueDate });
      return { ...model, notes: upsertById(model.notes, note) };
    },
  },
};
