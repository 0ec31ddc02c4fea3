import {
  countDueEntries,
  countDueEntriesByMonth,
} from '../../../database/repositories/dueRepository';
import { getDateRangesByStatus } from '../utils/dueSections';

/** Returns entry counts under 'overdue', 'soon', 'later' and each later month (YYYY-MM). */
export async function getDueCounts({ database }, today) {
  const dateRanges = getDateRangesByStatus(today);
  const [overdue, soon, countsByMonth] = await Promise.all([
    countDueEntries(database, dateRanges.overdue),
    countDueEntries(database, dateRanges.soon),
    countDueEntriesByMonth(database, dateRanges.later),
  ]);
  const later = Object.values(countsByMonth).reduce((sum, count) => sum + count, 0);
  return { overdue, soon, later, ...countsByMonth };
}
