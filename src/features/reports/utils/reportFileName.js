import { joinPresent } from '../../../utils/text';

// At 4 bytes a character, the file name stays under the 255 bytes that file systems allow.
const MAX_NAME_CHARACTER_COUNT = 50;

/** Returns a name such as "Job-report-Dana-Whitfield-2027-01-10.pdf". */
export function getReportFileName({ customerName, date }) {
  const words = customerName.replace(/['’]/g, '').match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  const name = [...words.join('-')].slice(0, MAX_NAME_CHARACTER_COUNT).join('').replace(/-$/, '');
  return `${joinPresent(['Job-report', name, date], '-')}.pdf`;
}
