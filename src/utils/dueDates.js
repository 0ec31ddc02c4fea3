import { addCalendarDays, countCalendarDays } from './dates';

export const DUE_SOON_DAY_COUNT = 14;

export function getDefaultNextDueDate({ noteDate, serviceType, profile }) {
  return addCalendarDays(noteDate, serviceType?.intervalDays ?? profile.defaultIntervalDays);
}

/** @returns {'overdue' | 'soon' | 'later'} */
export function getDueStatus(dueDate, today) {
  if (dueDate < today) {
    return 'overdue';
  }
  return countCalendarDays(today, dueDate) <= DUE_SOON_DAY_COUNT ? 'soon' : 'later';
}
