import { skipToken } from '@reduxjs/toolkit/query';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchNotesInfiniteQuery } from '../api/customersApi';

const DEBOUNCE_DELAY_MS = 200;
const MIN_QUERY_LENGTH = 2;

/**
 * Searches notes once typing pauses; a keystroke cancels the running scan. `notes` holds the
 * previous result until the next one arrives.
 */
export function useNoteSearch(query) {
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const isSettled = useDebouncedValue(query, DEBOUNCE_DELAY_MS) === query;
  const noteQuery = useSearchNotesInfiniteQuery(isSearchable && isSettled ? query : skipToken);
  return { noteQuery, notes: (isSearchable && noteQuery.data?.pages.flat()) || [] };
}
