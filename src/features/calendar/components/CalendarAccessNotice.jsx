import { StyleSheet } from 'react-native';
import { CARD_GAP } from '../../../theme/metrics';
import {
  useDismissCalendarAccessNoticeMutation,
  useShouldOfferCalendarAccessQuery,
} from '../api/calendarApi';
import { WaitingDueDatesNotice } from './WaitingDueDatesNotice';

/** Shows while due dates wait for calendar access, as they do after a restore on a new phone. */
export function CalendarAccessNotice() {
  const { data: shouldOfferAccess } = useShouldOfferCalendarAccessQuery();
  const [dismissNotice] = useDismissCalendarAccessNoticeMutation();
  if (!shouldOfferAccess) {
    return null;
  }
  return (
    <WaitingDueDatesNotice
      dismissal={{ label: 'Dismiss calendar notice', onPress: () => dismissNotice() }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({ notice: { marginBottom: CARD_GAP } });
