import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { Notice } from '../../../components/Notice';
import { useCalendarAccess } from '../hooks/useCalendarAccess';

/** Takes Notice's `dismissal` and `style`. */
export function WaitingDueDatesNotice(noticeProps) {
  const { requestAccessAndSync } = useCalendarAccess();
  return (
    <Notice
      icon={CalendarPlus}
      message="Some due dates aren’t in this phone’s calendar yet."
      action={{
        label: 'Add due dates to calendar',
        onPress: () => requestAccessAndSync('Due dates added to your calendar'),
      }}
      {...noticeProps}
    />
  );
}
