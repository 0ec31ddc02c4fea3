import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { getDueStatus } from '../../../utils/dueDates';
import { getServiceName } from '../../../utils/serviceName';
import { useListCustomerDueEntriesQuery } from '../api/dueApi';
import { DateTile } from './DateTile';
import { DueEntryActions } from './DueEntryActions';

const COLORS_BY_STATUS = { overdue: 'danger', soon: 'warning', later: 'textMuted' };

function CustomerDueRow({ entry, onPress }) {
  const status = getDueStatus(entry.dueDate, useToday());
  const { formatDueLabel, formatLongDate } = useFormatters();
  const dueLabel =
    status === 'later' ? `Due ${formatLongDate(entry.dueDate)}` : formatDueLabel(entry.dueDate);
  return (
    <Touchable
      aria-label={`Actions for ${getServiceName(entry)}, ${dueLabel}`}
      onPress={onPress}
      style={styles.row}
    >
      <DateTile date={entry.dueDate} />
      <View style={styles.text}>
        <AppText variant="name">{getServiceName(entry)}</AppText>
        <AppText variant="detail" color={COLORS_BY_STATUS[status]}>
          {dueLabel}
        </AppText>
      </View>
      <Icon icon={EllipsisVertical} color="textMuted" />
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
      <SectionHeader title="Follow-ups" />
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
  row: { flexDirection: 'row', alignItems: 'center', gap: 14, paddingVertical: 10 },
  text: { flex: 1 },
});
