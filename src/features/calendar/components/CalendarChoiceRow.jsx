import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { ListRow } from '../../../components/ListRow';
import { useCalendarName } from '../hooks/useCalendarName';
import { CalendarChoiceSheet } from './CalendarChoiceSheet';

export function CalendarChoiceRow() {
  const calendarName = useCalendarName();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <ListRow
        icon={Calendar}
        title="Calendar"
        subtitle={calendarName}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <CalendarChoiceSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
