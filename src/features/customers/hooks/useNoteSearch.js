import { skipToken } from '@reduxjs/toolkit/query';
import { useDebouncedValue } from '../../../hooks/useDebouncedValue';
import { useSearchNotesInfiniteQuery } from '../api/customersApi';
import { getNoteSearchTerms, matchesAllTerms } from '../utils/searchSnippets';

const DEBOUNCE_DELAY_MS = 200;
const MIN_QUERY_LENGTH = 2;

/**
 * Searches notes once typing pauses; a keystroke cancels the running scan. Until the result
 * arrives, `notes` holds those of the previous result that match `query` too.
 */
export function useNoteSearch(query) {
  const isSearchable = query.length >= MIN_QUERY_LENGTH;
  const isSettled = useDebouncedValue(query, DEBOUNCE_DELAY_MS) === query;
  const noteQuery = useSearchNotesInfiniteQuery(isSearchable && isSettled ? query : skipToken);
  const loadedNotes = (isSearchable && noteQuery.data?.pages.flat()) || [];
  const terms = getNoteSearchTerms(query);
  const notes = noteQuery.currentData
    ? loadedNotes
    : loadedNotes.filter(note => matchesAllTerms(note, terms));
  return { noteQuery, notes };
}
