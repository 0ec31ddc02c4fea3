import {
  getChunkEndCursor,
  listMatchingNotes,
  NEWEST_CURSOR,
} from '../../../database/repositories/noteSearchRepository';
import { listServiceTypes } from '../../../database/repositories/serviceTypeRepository';
import { PAGE_SIZE } from '../../../database/statements';
import { createYielder } from '../../../utils/async';
import { normalizeSearchText } from '../../../utils/text';
import { getNoteSearchTerms } from '../utils/searchSnippets';

// One chunk holds the database queue for a few milliseconds, so a customer search never waits long.
export const NOTES_PER_CHUNK = 2500;

async function resolveTerms(database, query) {
  const serviceTypes = await listServiceTypes(database);
  return getNoteSearchTerms(query).map(text => ({
    text,
    serviceTypeIds: serviceTypes
      .filter(({ name }) => normalizeSearchText(name).includes(text))
      .map(({ id }) => id),
  }));
}

/**
 * Returns the next PAGE_SIZE notes, newest first, whose body, service type and captions together
 * contain every word of `query`. `cursor` is the last note of the previous page, or null. Aborting
 * `signal` ends the scan after the current chunk.
 */
export async function searchNotes({ database }, { query, cursor = null, signal }) {
  const terms = await resolveTerms(database, query);
  const yieldIfDue = createYielder();
  const notes = [];
  let startCursor = terms.length > 0 ? (cursor ?? NEWEST_CURSOR) : null;

  while (startCursor && notes.length < PAGE_SIZE && !signal?.aborted) {
    const endCursor = await getChunkEndCursor(database, startCursor, NOTES_PER_CHUNK);
    const limit = PAGE_SIZE - notes.length;
    notes.push(...(await listMatchingNotes(database, { terms, startCursor, endCursor, limit })));
    startCursor = endCursor;
    await yieldIfDue();
  }
  return notes;
}
