import { object, string, ValidationError } from 'yup';
import { isIsoDate } from '../../../utils/dates';
import { MAX_LONG_TEXT_LENGTH } from '../../../utils/limits';

const noteSchema = object({
  date: string().test('isoDate', 'Choose the date of the job.', isIsoDate),
  body: string().max(
    MAX_LONG_TEXT_LENGTH,
    `Keep the job details to ${MAX_LONG_TEXT_LENGTH.toLocaleString('en-US')} characters or fewer.`,
  ),
  nextDueDate: string()
    .nullable()
    .test(
      'notBeforeDate',
      'The next due date can’t be before the job date.',
      (dueDate, { parent }) => !dueDate || (isIsoDate(dueDate) && dueDate >= parent.date),
    ),
});

/** Returns the user-facing message of each invalid field of `note`, by field name. */
export function getNoteErrors(note) {
  try {
    noteSchema.validateSync(note, { abortEarly: false, strict: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) {
      throw error;
    }
    return Object.fromEntries(error.inner.map(({ path, message }) => [path, message]));
  }
}
