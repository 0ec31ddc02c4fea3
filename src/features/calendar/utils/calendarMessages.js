export const ACCESS_DENIED_MESSAGE = 'Calendar access is off. Turn it on in your phone’s settings.';

export const NO_CALENDAR_MESSAGE =
  'This phone has no calendar that Vanbook can add to. Add one in your calendar app.';

/** Returns why `status`, a result of getCalendarStatus, cannot take new events, or null. */
export function getCalendarProblem(status) {
  if (!status.hasAccess) {
    return ACCESS_DENIED_MESSAGE;
  }
  if (!status.targetCalendar) {
    return NO_CALENDAR_MESSAGE;
  }
  if (!status.targetCalendar.isVisible) {
    return `Your “${status.targetCalendar.title}” calendar is hidden. Show it in your calendar app, or choose another in Settings.`;
  }
  return null;
}
