import { convertContact } from '../utils/convertContact';
import { buildPreviewRows } from './buildPreviewRows';
import { createSubtask, forEachChunk } from './chunkedTasks';

/** Asks for contacts access, and resolves with `{ rows, access }`. See buildPreviewRows. */
export async function previewContacts(services, task = {}) {
  const { contacts } = services;
  const access = await contacts.requestAccess();
  if (access === 'denied') {
    return { rows: [], access };
  }
  const customers = [];
  await forEachChunk(await contacts.listContacts(), createSubtask(task, 0, 0.5), chunk =>
    customers.push(...chunk.map(convertContact).filter(Boolean)),
  );
  return { rows: await buildPreviewRows(services, customers, createSubtask(task, 0.5, 1)), access };
}
