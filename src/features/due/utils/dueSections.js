import { addCalendarDays } from '../../../utils/dates';
import { DUE_SOON_DAY_COUNT, getDueStatus } from '../../../utils/dueDates';

export const ALL_DATES = { firstDate: '0000-01-01', lastDate: '9999-12-31' };

export const LABELS_BY_STATUS = {
  overdue: 'Overdue',
  soon: `Next ${DUE_SOON_DAY_COUNT} days`,
  later: 'Later',
};

/** Returns the inclusive `{ firstDate, lastDate }` of each result of getDueStatus. */
export function getDateRangesByStatus(today) {
  return {
    overdue: { ...ALL_DATES, lastDate: addCalendarDays(today, -1) },
    soon: { firstDate: today, lastDate: addCalendarDays(today, DUE_SOON_DAY_COUNT) },
    later: { ...ALL_DATES, firstDate: addCalendarDays(today, DUE_SOON_DAY_COUNT + 1) },
  };
}

/** Returns 'overdue', 'soon', or the month (YYYY-MM) of a later date. */
function getSectionKey(dueDate, today) {
  const status = getDueStatus(dueDate, today);
  return status === 'later' ? dueDate.slice(0, 7) : status;
}

/** Returns the list items for `entries`, which are sorted by date: a header, then its entries. */
export function buildDueListItems(entries, today) {
  const sectionKeys = entries.map(entry => getSectionKey(entry.dueDate, today));
  return entries.flatMap((entry, index) => {
    const sectionKey = sectionKeys[index];
    const isFirst = sectionKey !== sectionKeys[index - 1];
    const isLast = sectionKey !== sectionKeys[index + 1];
    const item = { type: 'entry', id: entry.noteId, entry, isFirst, isLast };
    return isFirst ? [{ type: 'header', id: sectionKey }, item] : [item];
  });
}
