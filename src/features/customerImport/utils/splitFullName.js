import { splitWords } from '../../../utils/text';

const BUSINESS_PATTERN =
  /\b(llc|llp|inc|ltd|limited|corp|co|company|hoa|group|services|rentals|properties|apartments|church|school|cafe|restaurant|dental|clinic)\b|^the\s|[\d@(:]/i;
const TITLE_PATTERN = /^(mr|mrs|ms|miss|mx|dr|rev|prof|and|&)\.?$/i;
const SUFFIX_PATTERN = /^(jr|sr|ii|iii|iv|md|dds|phd|esq)\.?$/i;
const PARTICLE_PATTERN = /^(van|von|de|del|della|der|den|di|da|dos|du|la|le|st\.?)$/i;

function getLastNameIndex(words) {
  let index = words.length - (SUFFIX_PATTERN.test(words.at(-1)) ? 2 : 1);
  while (index > 1 && PARTICLE_PATTERN.test(words[index - 1])) {
    index -= 1;
  }
  return index;
}

function isFullName(text) {
  const words = splitWords(text);
  return words.length > 1 && !PARTICLE_PATTERN.test(words[0]) && !SUFFIX_PATTERN.test(words.at(-1));
}

/**
 * Returns `{ firstName, lastName }` for "Sam Carter" and "Carter, Sam". A business name, a list of
 * people, and a name without a given name such as "Mrs Patel", stay whole in firstName.
 */
export function splitFullName(fullName) {
  const words = splitWords(fullName);
  const wholeName = { firstName: words.join(' '), lastName: '' };
  if (BUSINESS_PATTERN.test(fullName)) {
    return wholeName;
  }
  const [beforeComma, ...otherParts] = wholeName.firstName.split(/ ?, ?/).filter(Boolean);
  const givenParts = otherParts.filter(part => !SUFFIX_PATTERN.test(part));
  if (
    givenParts.length > 1 ||
    (givenParts.length === 1 && [beforeComma, ...givenParts].every(isFullName))
  ) {
    return wholeName;
  }
  if (givenParts.length === 1) {
    const suffixes = otherParts.filter(part => SUFFIX_PATTERN.test(part));
    return { firstName: givenParts[0], lastName: [beforeComma, ...suffixes].join(' ') };
  }
  const lastNameIndex = Math.max(0, getLastNameIndex(words));
  const givenWords = words.slice(0, lastNameIndex);
  return givenWords.every(word => TITLE_PATTERN.test(word))
    ? wholeName
    : { firstName: givenWords.join(' '), lastName: words.slice(lastNameIndex).join(' ') };
}
