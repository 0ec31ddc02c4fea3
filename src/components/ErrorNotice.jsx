import { getUserMessage } from '../utils/errors';
import { Notice } from './Notice';

/** Shows a failed mutation's `error`, and nothing without one. */
export function ErrorNotice({ error, ...noticeProps }) {
  return error ? <Notice tone="danger" message={getUserMessage(error)} {...noticeProps} /> : null;
}
