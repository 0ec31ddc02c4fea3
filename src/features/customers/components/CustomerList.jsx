import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ChipRow } from '../../../components/ChipRow';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { FLOATING_BUTTON_CLEARANCE, FloatingButton } from '../../../components/FloatingButton';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { CARD_GAP } from '../../../theme/metrics';
import { BackupReminder } from '../../backup/components/BackupReminder';
import { CalendarAccessNotice } from '../../calendar/components/CalendarAccessNotice';
import { DraftBanner } from '../../notes/components/DraftBanner';
import { useListCustomersInfiniteQuery } from '../api/customersApi';
import { useNoteSearch } from '../hooks/useNoteSearch';
import { CustomerRow } from './CustomerRow';
import { NoMatchesState } from './NoMatchesState';
import { NoteMatchRow } from './NoteMatchRow';

const SORT_OPTIONS = [
  { value: 'name', label: 'Name' },
  { value: 'lastJob', label: 'Last job' },
  { value: 'nextDue', label: 'Next due' },
];

const getItemType = item => item.type;

function buildListItems(customers, notes, { query, sortKey }) {
  const customerItems = customers.map(customer => ({
    type: 'customer',
    id: customer.id,
    customer,
    sortKey,
  }));
  if (notes.length === 0) {
    return customerItems;
  }
  return [
    ...(customers.length > 0 ? customerItems : [{ type: 'noCustomer', id: 'noCustomer', query }]),
    { type: 'noteHeader', id: 'noteHeader' },
    ...notes.map(note => ({ type: 'note', id: note.id, note, query })),
  ];
}

function renderItem({ item }) {
  switch (item.type) {
    case 'customer':
      return (
        <CustomerRow customer={item.customer} showsLaterDueDate={item.sortKey === 'nextDue'} />
      );
    case 'noCustomer':
      return <NoMatchesState query={item.query} isInline />;
    case 'noteHeader':
      return <SectionHeader title="Jobs" />;
    default:
      return <NoteMatchRow note={item.note} query={item.query} />;
  }
}

/** The customers that match `query`, followed by the service notes that match it. */
export const CustomerList = memo(function CustomerList({ query }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const [sortKey, setSortKey] = useState('name');
  const customerQuery = useListCustomersInfiniteQuery({ query, sortKey });
  const { noteQuery, notes } = useNoteSearch(query);
  const customers = customerQuery.data?.pages.flat() ?? [];

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query, sortKey]);

  // FlashList reports its end again after each render, which would repeat a failed read endlessly.
  function loadNextPage() {
    const pagedQuery = [customerQuery, noteQuery].find(({ hasNextPage }) => hasNextPage);
    if (pagedQuery && !pagedQuery.isFetching && !pagedQuery.isError) {
      pagedQuery.fetchNextPage();
    }
  }

  const header = (
    <>
      <View style={styles.sort}>
        <ChipRow label="Sort by" options={SORT_OPTIONS} value={sortKey} onChange={setSortKey} />
      </View>
      <View style={query ? styles.hidden : null}>
        <DraftBanner />
        <CalendarAccessNotice />
        <BackupReminder />
      </View>
    </>
  );

  return (
    <>
      <PagedList
        ref={listRef}
        query={customerQuery}
        data={buildListItems(customers, customerQuery.hasNextPage ? [] : notes, { query, sortKey })}
        renderItem={renderItem}
        getItemType={getItemType}
        onEndReached={loadNextPage}
        ListHeaderComponent={header}
        ListFooterComponent={
          <ErrorNotice
            error={noteQuery.error}
            action={{ label: 'Search jobs again', onPress: noteQuery.refetch }}
            style={styles.error}
          />
        }
        emptyState={query ? <NoMatchesState query={query} /> : null}
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
      />
      {!query && !customerQuery.isError && (
        <FloatingButton
          icon={Plus}
          label="Add customer"
          onPress={() => navigation.navigate('CustomerForm')}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  sort: { paddingTop: 4, paddingBottom: CARD_GAP },
  hidden: { display: 'none' },
  error: { marginTop: CARD_GAP },
});
