import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { countCalendarDays, formatIsoDate } from '../../../utils/dates';

/** Returns `{ lastBackupLabel, changesLabel, isReminderDue }` for `status`, or null without one. */
export function useBackupSummary(status) {
  const today = useToday();
  const { formatCount } = useFormatters();
  if (!status) {
    return null;
  }
  const { lastBackupAt, newJobCount, hasChanges, reminderDate } = status;

  function formatAge() {
    const dayCount = countCalendarDays(formatIsoDate(new Date(lastBackupAt)), today);
    if (dayCount <= 0) {
      return 'today';
    }
    return dayCount === 1 ? 'yesterday' : `${formatCount(dayCount, 'day')} ago`;
  }

  function formatChanges() {
    if (newJobCount > 0) {
      return `${formatCount(newJobCount, 'job')} logged ${lastBackupAt ? 'since then' : 'so far'}`;
    }
    if (!lastBackupAt) {
      return 'Your records are only on this phone';
    }
    return hasChanges ? 'No new jobs, but some changes since then' : 'No jobs logged since then';
  }

  return {
    lastBackupLabel: lastBackupAt ? `Last backup made ${formatAge()}` : 'No backup yet',
    changesLabel: formatChanges(),
    isReminderDue: reminderDate !== null && reminderDate <= today,
  };
}
