import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import Repeat from 'lucide-react-native/icons/repeat';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { DateTimeSheet } from '../../../components/DateTimeSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { countCalendarDays } from '../../../utils/dates';

/**
 * The choices for the next due date, shown while `isOpen`. It stays mounted for the date picker
 * that follows the menu. `onChange` receives draft fields.
 */
export function NextDueSheet({ isOpen, values, onChange, onClose }) {
  const { formatCount, formatLongDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { date, nextDueDate, defaultDueDate } = values;
  const setDueDate = dueDate => onChange({ isDefaultDueDate: false, nextDueDate: dueDate });

  if (isPickerOpen) {
    return (
      <DateTimeSheet
        title="Next due"
        value={nextDueDate && nextDueDate >= date ? nextDueDate : defaultDueDate}
        minimumDate={date}
        onSelect={setDueDate}
        onClose={() => setIsPickerOpen(false)}
      />
    );
  }
  if (!isOpen) {
    return null;
  }
  const actions = [
    {
      icon: Repeat,
      title: `The usual ${formatCount(countCalendarDays(date, defaultDueDate), 'day')}`,
      subtitle: formatLongDate(defaultDueDate),
      onPress: () => onChange({ isDefaultDueDate: true }),
    },
    { icon: CalendarDays, title: 'Pick a date', onPress: () => setIsPickerOpen(true) },
    { icon: CalendarOff, title: 'No follow-up', onPress: () => setDueDate(null) },
  ];
  return <ActionSheet title="Next due" actions={actions} onClose={onClose} />;
}
