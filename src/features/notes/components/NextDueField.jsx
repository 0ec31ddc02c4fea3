import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import { countCalendarDays } from '../../../utils/dates';
import { joinPresent } from '../../../utils/text';
import { CalendarToggle } from '../../calendar/components/CalendarToggle';
import { NextDueSheet } from './NextDueSheet';

function describeInterval({ date, nextDueDate }, today, formatCount) {
  if (!nextDueDate || nextDueDate <= date) {
    return null;
  }
  const interval = formatCount(countCalendarDays(date, nextDueDate), 'day');
  return date === today ? `in ${interval}` : `${interval} after the job`;
}

/** `values` come from resolveNoteValues, and `onChange` receives draft fields. */
export function NextDueField({ values, error, onChange }) {
  const today = useToday();
  const separator = useIsCompactLayout() ? '\n' : ' · ';
  const { formatCount, formatLongDate } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const dueLabel = values.nextDueDate ? formatLongDate(values.nextDueDate) : 'No follow-up';
  useAnnouncement(error);

  return (
    <>
      <RowGroup>
        <Touchable
          aria-label={joinPresent(['Next due', dueLabel, error], ', ')}
          onPress={() => setIsSheetOpen(true)}
          style={styles.row}
        >
          <View style={styles.text}>
            <AppText variant="detail" color="textMuted">
              {joinPresent(['Next due', describeInterval(values, today, formatCount)], separator)}
            </AppText>
            <AppText variant="bodyStrong">{dueLabel}</AppText>
            {error ? (
              <AppText variant="detail" color="danger">
                {error}
              </AppText>
            ) : null}
          </View>
          <AppText variant="bodyStrong" color="accent">
            Change
          </AppText>
        </Touchable>
        {values.nextDueDate ? (
          <CalendarToggle
            value={values.addToCalendar}
            onChange={addToCalendar => onChange({ addToCalendar })}
          />
        ) : null}
      </RowGroup>
      <NextDueSheet
        isOpen={isSheetOpen}
        values={values}
        onChange={onChange}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 10 },
  text: { flex: 1 },
});
