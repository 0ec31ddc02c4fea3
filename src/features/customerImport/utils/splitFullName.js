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

/**
 * Returns `{ firstName, lastName }` for "Sam Carter" and "Carter, Sam". A business name, and a name
 * without a given name such as "Mrs Patel", stay whole in firstName.
 */
export function splitFullName(fullName) {
  const words = splitWords(fullName);
  const wholeName = { firstName: words.join(' '), lastName: '' };
  if (BUSINESS_PATTERN.test(fullName)) {
    return wholeName;
  }
  const commaParts = wholeName.firstName.split(/ ?, ?/);
  if (commaParts.length === 2 && commaParts[1] && !SUFFIX_PATTERN.test(commaParts[1])) {
    return { firstName: commaParts[1], lastName: commaParts[0] };
  }
  const lastNameIndex = Math.max(0, getLastNameIndex(words));
  const givenWords = words.slice(0, lastNameIndex);
  return givenWords.every(word => TITLE_PATTERN.test(word))
    ? wholeName
    : { firstName: givenWords.join(' '), lastName: words.slice(lastNameIndex).join(' ') };
}
