import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { QueryFallback } from '../../../components/QueryFallback';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';
import { useTheme } from '../../../theme/ThemeProvider';
import { joinPresent } from '../../../utils/text';
import { useGetCalendarStatusQuery } from '../api/calendarApi';
import { getCalendarProblem } from '../utils/calendarMessages';
import { WaitingDueDatesNotice } from './WaitingDueDatesNotice';

function CalendarOption({ calendar, isSelected, onPress }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="radio"
      aria-label={joinPresent([calendar.title, calendar.accountName], ', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.option}
    >
      <View style={[styles.swatch, { backgroundColor: calendar.color ?? colors.accent }]} />
      <View style={styles.text}>
        <AppText variant={isSelected ? 'bodyStrong' : 'body'}>{calendar.title}</AppText>
        {calendar.accountName ? (
          <AppText variant="detail" color="textMuted">
            {calendar.accountName}
          </AppText>
        ) : null}
      </View>
      {isSelected && <Icon icon={Check} color="accent" strokeWidth={2.5} />}
    </Touchable>
  );
}

/** The phone's calendars, or why there are none. A choice is saved at once, then calls `onSaved`. */
export function CalendarList({ onSaved }) {
  const query = useGetCalendarStatusQuery(undefined, { refetchOnMountOrArgChange: true });
  const updateSetting = useUpdateSetting();
  const status = query.data;

  async function chooseCalendar(calendarId) {
    await updateSetting({ calendarId });
    onSaved?.();
  }

  if (!status) {
    return <QueryFallback query={query} />;
  }
  if (status.hasWaitingDueDates) {
    return <WaitingDueDatesNotice />;
  }
  if (!status.hasAccess) {
    return (
      <Notice message="Turn on “Add to my calendar” in a service note. Vanbook asks for calendar access then, and lets you choose the calendar." />
    );
  }
  const problem = getCalendarProblem(status);
  return (
    <>
      {problem && <Notice tone="warning" message={problem} />}
      {status.calendars.length > 0 && (
        <View role="radiogroup" aria-label="Calendars">
          <RowGroup>
            {status.calendars.map(calendar => (
              <CalendarOption
                key={calendar.id}
                calendar={calendar}
                isSelected={calendar.id === status.targetCalendar.id}
                onPress={() => chooseCalendar(calendar.id)}
              />
            ))}
          </RowGroup>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  option: {
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 8,
  },
  // As wide as the icon of a ListRow with its margins, so that the titles line up.
  swatch: { width: 16, height: 16, borderRadius: 8, marginHorizontal: 10 },
  text: { flex: 1 },
});
