import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import { useCallback, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { TabHeader } from '../../../components/TabHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { CalendarAccessNotice } from '../../calendar/components/CalendarAccessNotice';
import { useGetDueCountsQuery, useListDueEntriesInfiniteQuery } from '../api/dueApi';
import { DueEntryActions } from '../components/DueEntryActions';
import { DueEntryRow } from '../components/DueEntryRow';
import { DueSectionHeader } from '../components/DueSectionHeader';
import { DueSummary } from '../components/DueSummary';
import { ALL_DATES, buildDueListItems, getDateRangesByStatus } from '../utils/dueSections';

const EMPTY_TITLES_BY_STATUS = {
  overdue: 'Nothing overdue',
  soon: 'Nothing due soon',
  later: 'Nothing due later',
};

const getItemType = item => item.type;

export function DueTab() {
  const navigation = useNavigation();
  const today = useToday();
  const { formatLongDate } = useFormatters();
  const [selectedStatus, setSelectedStatus] = useState(null);
  const [menu, setMenu] = useState(null);
  const { data: counts } = useGetDueCountsQuery(today);
  const query = useListDueEntriesInfiniteQuery(
    selectedStatus ? getDateRangesByStatus(today)[selectedStatus] : ALL_DATES,
  );
  const items = useMemo(
    () => buildDueListItems(query.data?.pages.flat() ?? [], today),
    [query.data, today],
  );

  const openActions = useCallback(entry => setMenu({ entry }), []);
  const openCustomer = useCallback(
    customerId => navigation.navigate('Customer', { customerId }),
    [navigation],
  );

  function renderItem({ item }) {
    return item.type === 'header' ? (
      <DueSectionHeader sectionKey={item.id} entryCount={counts?.[item.id]} />
    ) : (
      <DueEntryRow
        entry={item.entry}
        isFirst={item.isFirst}
        isLast={item.isLast}
        onOpenCustomer={openCustomer}
        onOpenActions={openActions}
      />
    );
  }

  const header = <TabHeader title="Due" subtitle={formatLongDate(today)} />;

  if (counts && counts.overdue + counts.soon + counts.later === 0) {
    return (
      <Screen isTab header={header}>
        <EmptyState
          icon={CalendarCheck}
          title="Nothing due yet"
          message="Log a job with a next due date and the follow-up shows here."
        >
          <Button
            label="Go to customers"
            onPress={() => navigation.setParams({ tab: 'customers' })}
          />
        </EmptyState>
      </Screen>
    );
  }

  const listHeader = (
    <View style={styles.listHeader}>
      <CalendarAccessNotice />
      {counts && (
        <DueSummary
          counts={counts}
          selectedStatus={selectedStatus}
          onSelectStatus={setSelectedStatus}
        />
      )}
    </View>
  );

  const emptyGroupState = selectedStatus && (
    <EmptyState
      icon={CalendarCheck}
      tone="success"
      title={EMPTY_TITLES_BY_STATUS[selectedStatus]}
      message="You have follow-ups on other dates."
    >
      <Button label="Show all" variant="secondary" onPress={() => setSelectedStatus(null)} />
    </EmptyState>
  );

  return (
    <Screen isTab hasOwnScroll header={header}>
      <PagedList
        query={query}
        data={items}
        renderItem={renderItem}
        getItemType={getItemType}
        ItemSeparatorComponent={null}
        ListHeaderComponent={listHeader}
        emptyState={emptyGroupState}
      />
      {menu && <DueEntryActions menu={menu} onChange={setMenu} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ listHeader: { paddingTop: 4 } });
