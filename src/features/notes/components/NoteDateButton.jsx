import Calendar from 'lucide-react-native/icons/calendar';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { DateTimeSheet } from '../../../components/DateTimeSheet';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { MIN_TARGET_SIZE, PILL_RADIUS } from '../../../theme/metrics';

export function NoteDateButton({ date, onChange }) {
  const today = useToday();
  const { formatDate } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const dateLabel = date === today ? 'Today' : formatDate(date);

  return (
    <>
      <Card
        aria-label={`Job date, ${dateLabel}`}
        onPress={() => setIsPickerOpen(true)}
        style={styles.button}
      >
        <Icon icon={Calendar} size={16} />
        <AppText variant="detailStrong">{dateLabel}</AppText>
      </Card>
      {isPickerOpen && (
        <DateTimeSheet
          title="Job date"
          value={date}
          onSelect={newDate => newDate !== date && onChange(newDate)}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MIN_TARGET_SIZE,
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: 0,
    borderRadius: PILL_RADIUS,
  },
});
