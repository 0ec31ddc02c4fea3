import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { DateTimeSheet } from '../../../components/DateTimeSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';
import { useCalendarName } from '../hooks/useCalendarName';
import { CalendarList } from './CalendarList';

export function CalendarSettingsRow() {
  const { reminderTime } = useProfile();
  const { formatTime } = useFormatters();
  const calendarName = useCalendarName();
  const updateSetting = useUpdateSetting();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <>
      <ListRow
        icon={Calendar}
        title="Calendar"
        subtitle={`${calendarName} · reminder at ${formatTime(reminderTime)}`}
        onPress={() => setOpenSheet('settings')}
      />
      {openSheet === 'settings' && (
        <Sheet
          title="Calendar"
          subtitle="A change here also updates the due dates already in your calendar."
          onClose={closeSheet}
        >
          <RowGroup>
            <ListRow
              icon={Bell}
              title="Reminder time"
              subtitle={`${formatTime(reminderTime)} on the due day`}
              onPress={() => setOpenSheet('time')}
            />
          </RowGroup>
          <CalendarList />
          <Button label="Done" onPress={closeSheet} />
        </Sheet>
      )}
      {openSheet === 'time' && (
        <DateTimeSheet
          title="Reminder time"
          mode="time"
          value={reminderTime}
          onSelect={time => updateSetting({ reminderTime: time })}
          onClose={() => setOpenSheet('settings')}
        />
      )}
    </>
  );
}
