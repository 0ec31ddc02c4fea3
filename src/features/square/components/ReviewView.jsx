import CloudDownload from 'lucide-react-native/icons/cloud-download';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { EmptyState } from '../../../components/EmptyState';
import { PagedList } from '../../../components/PagedList';
import { Screen } from '../../../components/Screen';
import { useFormatters } from '../../../hooks/useFormatters';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { CARD_GAP } from '../../../theme/metrics';
import { joinPresent } from '../../../utils/text';
import { useGetSquareListCountsQuery, useListSquareRowsInfiniteQuery } from '../api/squareApi';
import { useRowActions } from '../hooks/useRowActions';
import { useManualSync, useSquareSync } from '../hooks/useSquareSync';
import { REVIEW_LISTS } from '../utils/reviewLists';
import { ConfirmAllSheet } from './ConfirmAllSheet';
import { ConnectionCard } from './ConnectionCard';
import { ImportAllSheet } from './ImportAllSheet';
import { MatchCard } from './MatchCard';
import { LinkedCard, SkippedCard, UnmatchedCard } from './ProfileCards';
import { SyncErrorNotice } from './SyncErrorNotice';

const SYNC_OPTIONS = { includesCustomers: true };

const CARDS_BY_LIST_NAME = {
  matches: MatchCard,
  unmatched: UnmatchedCard,
  linked: LinkedCard,
  skipped: SkippedCard,
};

const BULK_ACTIONS_BY_LIST_NAME = {
  matches: { label: 'Confirm all', countName: 'unambiguous', Sheet: ConfirmAllSheet },
  unmatched: { label: 'Import all', countName: 'importable', Sheet: ImportAllSheet },
};

/** The connected state of the Square screen. */
export function ReviewView({ header, connection }) {
  const { formatNumber } = useFormatters();
  const [listName, setListName] = useState('matches');
  const [isBulkSheetOpen, setIsBulkSheetOpen] = useState(false);
  const sync = useSquareSync(connection, SYNC_OPTIONS);
  const refreshControl = useRefreshControl(useManualSync(SYNC_OPTIONS));
  const actions = useRowActions();
  const { data: counts } = useGetSquareListCountsQuery();
  const rowsQuery = useListSquareRowsInfiniteQuery(listName);

  const hasCache = Boolean(connection.lastCustomerSyncAt);
  const status = (
    <>
      <ConnectionCard syncedAt={connection.lastCustomerSyncAt} sync={sync} />
      <SyncErrorNotice sync={sync} hasCache={hasCache} />
    </>
  );
  if (!hasCache) {
    return (
      <Screen header={header}>
        {status}
        {!sync.error && (
          <EmptyState
            icon={CloudDownload}
            title="Getting your customers"
            message="A long list can take a minute. You can keep using Vanbook meanwhile."
          />
        )}
      </Screen>
    );
  }

  const RowCard = CARDS_BY_LIST_NAME[listName];
  const bulkAction = BULK_ACTIONS_BY_LIST_NAME[listName];
  const bulkCount = counts?.[bulkAction?.countName];
  const footer = bulkCount > 0 && (
    <Button
      label={`${bulkAction.label} ${formatNumber(bulkCount)}`}
      onPress={() => setIsBulkSheetOpen(true)}
    />
  );
  const chipOptions = Object.entries(REVIEW_LISTS).map(([value, { label }]) => ({
    value,
    label: joinPresent([label, counts && formatNumber(counts[value])], ' '),
  }));

  return (
    <Screen hasOwnScroll header={header} footer={footer}>
      <PagedList
        // `data` would hold the previous list's rows, which have another shape.
        query={{ ...rowsQuery, data: rowsQuery.currentData }}
        renderItem={({ item }) => <RowCard row={item} actions={actions} />}
        emptyState={<EmptyState {...REVIEW_LISTS[listName].emptyState} />}
        refreshControl={refreshControl}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            {status}
            <ChipRow label="Show" options={chipOptions} value={listName} onChange={setListName} />
          </View>
        }
      />
      {isBulkSheetOpen && (
        <bulkAction.Sheet counts={counts} onClose={() => setIsBulkSheetOpen(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: CARD_GAP, paddingTop: 4, paddingBottom: CARD_GAP },
});
