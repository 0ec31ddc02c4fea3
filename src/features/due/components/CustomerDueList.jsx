import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { MIN_TARGET_SIZE } from '../../../theme/metrics';
import { getDueStatus } from '../../../utils/dueDates';
import { getServiceName } from '../../../utils/serviceName';
import { useListCustomerDueEntriesQuery } from '../api/dueApi';
import { DueEntryActions } from './DueEntryActions';

const COLORS_BY_STATUS = { overdue: 'danger', soon: 'warning', later: 'textMuted' };

// One line for each entry leaves the service history in view.
function CustomerDueRow({ entry, onPress }) {
  const status = getDueStatus(entry.dueDate, useToday());
  const { formatDate, formatDueLabel } = useFormatters();
  const color = COLORS_BY_STATUS[status];
  const dueLabel =
    status === 'later' ? `Due ${formatDate(entry.dueDate)}` : formatDueLabel(entry.dueDate);
  return (
    <Touchable
      aria-label={`Actions for ${getServiceName(entry)}, ${dueLabel}`}
      onPress={onPress}
      style={styles.row}
    >
      <Icon icon={CalendarClock} size={18} color={color} />
      <View style={styles.text}>
        <AppText variant="detailStrong" style={styles.serviceName}>
          {getServiceName(entry)}
        </AppText>
        <AppText variant="detail" color={color}>
          {dueLabel}
        </AppText>
      </View>
      <Icon icon={EllipsisVertical} size={18} color="textMuted" />
    </Touchable>
  );
}

export function CustomerDueList({ customerId }) {
  const { currentData: entries, error, refetch } = useListCustomerDueEntriesQuery(customerId);
  const [menu, setMenu] = useState(null);

  if (!entries?.length) {
    return <ErrorNotice error={error} action={{ label: 'Try again', onPress: refetch }} />;
  }
  return (
    <>
      <RowGroup>
        {entries.map(entry => (
          <CustomerDueRow key={entry.noteId} entry={entry} onPress={() => setMenu({ entry })} />
        ))}
      </RowGroup>
      {menu && <DueEntryActions menu={menu} onChange={setMenu} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
  },
  text: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 8,
    marginRight: -6,
  },
  serviceName: { flexShrink: 1 },
});
