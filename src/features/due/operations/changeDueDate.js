import { updateNoteDueDate } from '../../../database/repositories/noteRepository';

/** A `dueDate` of null stops the reminder. */
export async function changeDueDate({ database, clock }, { noteId, dueDate }) {
  await updateNoteDueDate(database, noteId, {
    nextDueDate: dueDate,
    updatedAt: clock.getNow().toISOString(),
  });
}
