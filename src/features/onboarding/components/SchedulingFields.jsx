import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DateTimeSheet } from '../../../components/DateTimeSheet';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { CalendarChoiceRow } from '../../calendar/components/CalendarChoiceRow';
import { IntervalField } from '../../serviceTypes/components/IntervalField';

export function SchedulingFields({ control }) {
  const { formatTime } = useFormatters();
  const { field: reminderTime } = useController({ control, name: 'reminderTime' });
  const [isTimeSheetOpen, setIsTimeSheetOpen] = useState(false);
  return (
    <>
      <IntervalField
        control={control}
        name="defaultIntervalDays"
        label="Next service is due after"
        hint="Used when a service type has no interval of its own."
      />
      <RowGroup>
        <ListRow
          icon={Bell}
          title="Reminder time"
          subtitle={`${formatTime(reminderTime.value)} on the due day`}
          onPress={() => setIsTimeSheetOpen(true)}
        />
        <CalendarChoiceRow />
      </RowGroup>
      {isTimeSheetOpen && (
        <DateTimeSheet
          title="Reminder time"
          mode="time"
          value={reminderTime.value}
          onSelect={reminderTime.onChange}
          onClose={() => setIsTimeSheetOpen(false)}
        />
      )}
    </>
  );
}
