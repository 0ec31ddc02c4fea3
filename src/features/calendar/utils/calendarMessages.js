/** Returns why `status`, a result of getCalendarStatus, cannot take new events, or null. */
export function getCalendarProblem({ hasAccess, targetCalendar }) {
  if (!hasAccess) {
    return 'Calendar access is off. Turn it on in Settings.';
  }
  if (!targetCalendar) {
    return 'This phone has no calendar that Vanbook can add to. Add one in your calendar app.';
  }
  if (!targetCalendar.isVisible) {
    return `Your “${targetCalendar.title}” calendar is hidden. Show it in your calendar app, or choose another in Settings.`;
  }
  return null;
}
