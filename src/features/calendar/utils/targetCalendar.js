/** Returns the calendar for new events: the chosen one, else the default, else any, else null. */
export function findTargetCalendar(calendars, calendarId) {
  const visibleCalendars = calendars.filter(calendar => calendar.isVisible);
  return (
    calendars.find(calendar => calendar.id === calendarId) ??
    visibleCalendars.find(calendar => calendar.isDefault) ??
    visibleCalendars[0] ??
    null
  );
}
