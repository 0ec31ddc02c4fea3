import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { IconTile } from '../../../components/IconTile';
import { PagedList } from '../../../components/PagedList';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { useGetHistorySummaryQuery } from '../../../store/customerApi';
import { CARD_GAP } from '../../../theme/metrics';
import { useListHistoryInfiniteQuery } from '../api/notesApi';
import { DraftBanner } from './DraftBanner';
import { HistoryRow } from './HistoryRow';

function HistoryHeader({ customerId }) {
  const today = useToday();
  const { formatCount } = useFormatters();
  const { data: summary } = useGetHistorySummaryQuery(customerId);
  const firstYear = summary?.firstNoteDate?.slice(0, 4);
  const period = firstYear < today.slice(0, 4) ? ` since ${firstYear}` : '';
  const detail = firstYear && `${formatCount(summary.noteCount, 'job')}${period}`;
  return <SectionHeader title="Service history" detail={detail} style={styles.sectionHeader} />;
}

function EmptyHistory() {
  return (
    <Card style={styles.empty}>
      <IconTile icon={ClipboardList} size={48} />
      <View style={styles.emptyText}>
        <AppText variant="name">No jobs yet</AppText>
        <AppText variant="detail" color="textMuted">
          Add a service note after each visit, and it shows up here.
        </AppText>
      </View>
    </Card>
  );
}

/** The customer card's scrolling body: `header`, the paged service history, then `footer`. */
export function ServiceHistoryList({ customerId, header, footer, refreshControl }) {
  const navigation = useNavigation();
  const query = useListHistoryInfiniteQuery(customerId);
  const openNote = useCallback(noteId => navigation.navigate('Note', { noteId }), [navigation]);
  const renderNote = useCallback(
    ({ item }) => <HistoryRow note={item} onPress={openNote} />,
    [openNote],
  );

  return (
    <PagedList
      query={query}
      renderItem={renderNote}
      refreshControl={refreshControl}
      ListFooterComponent={footer}
      emptyState={<EmptyHistory />}
      ListHeaderComponent={
        <>
          {header}
          <HistoryHeader customerId={customerId} />
          <DraftBanner customerId={customerId} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  sectionHeader: { marginVertical: CARD_GAP },
  empty: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  emptyText: { flex: 1 },
});
