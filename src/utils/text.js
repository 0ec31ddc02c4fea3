// Letters that NFD does not decompose into a base letter and a combining mark.
const LETTER_REPLACEMENTS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
};
const REPLACED_LETTER_PATTERN = new RegExp(`[${Object.keys(LETTER_REPLACEMENTS).join('')}]`, 'g');
const MARK_OR_APOSTROPHE_PATTERN = /[\p{M}'’‘ʼ`´]/gu;
const UNMARKED_TEXT_PATTERN = /^[\w \n.,#@/()-]*$/;

/** Folds case and accents, and removes apostrophes: "José O’Brien" becomes "jose obrien". */
export function normalizeSearchText(text) {
  if (UNMARKED_TEXT_PATTERN.test(text)) {
    return text.toLowerCase();
  }
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(MARK_OR_APOSTROPHE_PATTERN, '')
    .replace(REPLACED_LETTER_PATTERN, letter => LETTER_REPLACEMENTS[letter]);
}

export function splitWords(text) {
  return text.split(/\s+/).filter(Boolean);
}

/** Returns the trimmed text, or null when `text` is absent or blank. */
export function trimToNull(text) {
  return text?.trim() || null;
}

/** Joins the values that are neither absent nor empty. */
export function joinPresent(values, separator) {
  return values.filter(Boolean).join(separator);
}
