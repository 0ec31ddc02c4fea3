import { hasQueuedDueDates } from '../../../database/repositories/calendarTaskRepository';
import { getProfile } from '../../../database/repositories/profileRepository';
import { findTargetCalendar } from '../utils/targetCalendar';

/**
 * Returns `{ hasAccess, calendars, targetCalendar, hasChoice, hasWaitingDueDates }` without asking
 * for permission. `calendars` are those that the user can choose, and `hasChoice` is false until
 * one is chosen and again once it is deleted.
 */
export async function getCalendarStatus({ calendar, database }) {
  const hasAccess = await calendar.hasPermission();
  const calendars = hasAccess ? await calendar.listWritableCalendars() : [];
  const { calendarId } = await getProfile(database);
  const targetCalendar = findTargetCalendar(calendars, calendarId);
  return {
    hasAccess,
    calendars: calendars.filter(({ isVisible }) => isVisible),
    targetCalendar,
    hasChoice: targetCalendar?.id === calendarId,
    hasWaitingDueDates:
      !hasAccess && (await hasQueuedDueDates(database, { includesDismissed: true })),
  };
}

export async function shouldOfferCalendarAccess({ calendar, database }) {
  return (
    (await hasQueuedDueDates(database, { includesDismissed: false })) &&
    !(await calendar.hasPermission())
  );
}
