import {
  getBackupState,
  updateReminderDate,
} from '../../../database/repositories/backupStateRepository';
import { addCalendarDays, formatIsoDate } from '../../../utils/dates';

const REMINDER_DELAY_DAYS = 14;

/** Hides the reminder for REMINDER_DELAY_DAYS from today, and resolves with its new date. */
export async function postponeBackupReminder({ database, clock }) {
  const reminderDate = addCalendarDays(formatIsoDate(clock.getNow()), REMINDER_DELAY_DAYS);
  await updateReminderDate(database, reminderDate);
  return reminderDate;
}

/**
 * Resolves with `{ lastBackupAt, newJobCount, hasChanges, reminderDate }`. Triggers count changes
 * but cannot read the clock service, so the first read after a change sets reminderDate. The
 * Customers tab makes that read after every save.
 */
export async function loadBackupStatus(services) {
  const state = await getBackupState(services.database);
  const hasChanges = state.changeCount > 0;
  const needsReminder = hasChanges && Boolean(state.hasCustomers);
  return {
    lastBackupAt: state.lastBackupAt,
    newJobCount: state.newJobCount,
    hasChanges,
    reminderDate: needsReminder
      ? (state.reminderDate ?? (await postponeBackupReminder(services)))
      : null,
  };
}
