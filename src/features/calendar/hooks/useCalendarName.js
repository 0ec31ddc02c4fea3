import { useGetCalendarStatusQuery } from '../api/calendarApi';

/** Returns the name of the calendar that receives new events, as a settings row shows it. */
export function useCalendarName() {
  const { data: status } = useGetCalendarStatusQuery();
  if (!status?.hasAccess) {
    return 'Default calendar';
  }
  return status.targetCalendar?.title ?? 'No calendar on this phone';
}
