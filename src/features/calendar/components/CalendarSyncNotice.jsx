import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinPresent } from '../../../utils/text';
import { useCountFailedCalendarNotesQuery, useGetCalendarStatusQuery } from '../api/calendarApi';
import { useCalendarAccess } from '../hooks/useCalendarAccess';
import { getCalendarProblem } from '../utils/calendarMessages';

function FailureNotice({ subject }) {
  const { data: status } = useGetCalendarStatusQuery();
  const { requestAccessAndSync } = useCalendarAccess();
  const problem = status && getCalendarProblem(status);
  return (
    <Notice
      tone="warning"
      message={joinPresent([`Couldn’t update ${subject} in your calendar.`, problem], ' ')}
      action={{ label: 'Retry', onPress: () => requestAccessAndSync('Calendar updated') }}
    />
  );
}

/** Offers Retry when the sync has failed for `noteId`, or for any note of `customerId`. */
export function CalendarSyncNotice({ noteId, customerId }) {
  const { formatCount } = useFormatters();
  const { currentData: failedCount } = useCountFailedCalendarNotesQuery({ noteId, customerId });
  if (!failedCount) {
    return null;
  }
  return (
    <FailureNotice subject={noteId ? 'this due date' : formatCount(failedCount, 'due date')} />
  );
}
