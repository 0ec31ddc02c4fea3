import { joinPresent, normalizeSearchText, splitWords } from '../../../utils/text';

const LEADING_WORD_COUNT = 4;
const SNIPPET_WORD_COUNT = 24;

export function getNoteSearchTerms(query) {
  return [...new Set(splitWords(normalizeSearchText(query)))];
}

function containsTerm(text, terms) {
  const searchText = normalizeSearchText(text);
  return terms.some(term => searchText.includes(term));
}

/** Applies the condition of listMatchingNotes to a `note` that it has returned. */
export function matchesAllTerms({ body, serviceName, captions }, terms) {
  const searchText = normalizeSearchText(joinPresent([body, serviceName, captions], ' '));
  return terms.every(term => searchText.includes(term));
}

/** Returns `{ word, isMatch }` for each word of `text`. */
export function markMatchingWords(text, terms) {
  return splitWords(text).map(word => ({ word, isMatch: containsTerm(word, terms) }));
}

/** Returns the part of a note's body, or else of its captions, around the first matching word. */
export function getSnippet({ body, captions }, terms) {
  const source = [body, captions].find(text => text && containsTerm(text, terms)) ?? body;
  const words = splitWords(source);
  const matchIndex = words.findIndex(word => containsTerm(word, terms));
  const startIndex = Math.max(0, matchIndex - LEADING_WORD_COUNT);
  const endIndex = startIndex + SNIPPET_WORD_COUNT;
  const snippet = words.slice(startIndex, endIndex).join(' ');
  return `${startIndex > 0 ? '… ' : ''}${snippet}${endIndex < words.length ? ' …' : ''}`;
}
