import { createSubtask, mapWithProgress } from '../../../utils/tasks';
import { convertContact } from '../utils/convertContact';
import { buildPreviewRows } from './buildPreviewRows';

/** Asks for contacts access, and resolves with `{ rows, access }`. See buildPreviewRows. */
export async function previewContacts(services, task) {
  const { contacts } = services;
  const access = await contacts.requestAccess();
  if (access === 'denied') {
    return { rows: [], access };
  }
  const entries = await contacts.listContacts();
  const customers = await mapWithProgress(entries, convertContact, createSubtask(task, 0, 0.5));
  const rows = await buildPreviewRows(
    services,
    customers.filter(Boolean),
    createSubtask(task, 0.5, 1),
  );
  return { rows, access };
}
