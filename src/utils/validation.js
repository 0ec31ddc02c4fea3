import { string } from 'yup';
import { MAX_INTERVAL_DAYS } from './limits';

/** A trimmed text field of at most `maxLength` characters. */
export function buildTextSchema(maxLength) {
  return string().trim().max(maxLength, `Use ${maxLength} characters or fewer.`);
}

/** A text field that is empty or holds a whole number of days. */
export const intervalDaysSchema = string()
  .trim()
  .test(
    'intervalDays',
    `Enter a whole number of days from 1 to ${MAX_INTERVAL_DAYS}.`,
    text => !text || (/^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_INTERVAL_DAYS),
  );
