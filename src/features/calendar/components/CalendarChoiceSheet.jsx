import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';
import { useGetCalendarStatusQuery } from '../api/calendarApi';
import { CalendarList } from './CalendarList';

/** Done accepts the preselected calendar as the user's choice. */
export function CalendarChoiceSheet({ onClose }) {
  const { data: status } = useGetCalendarStatusQuery();
  const updateSetting = useUpdateSetting();

  async function acceptSelection() {
    if (status?.targetCalendar) {
      await updateSetting({ calendarId: status.targetCalendar.id });
    }
    onClose();
  }

  return (
    <Sheet
      title="Which calendar?"
      subtitle="Each due date shows the service and the customer’s name."
      onClose={onClose}
    >
      <CalendarList onSaved={onClose} />
      <Button label="Done" onPress={acceptSelection} />
    </Sheet>
  );
}
