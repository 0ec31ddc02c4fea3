import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ChipRow } from '../../../components/ChipRow';
import { SearchField } from '../../../components/SearchField';
import { VirtualList } from '../../../components/VirtualList';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { CARD_GAP, GUTTER, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { useFilteredRows } from '../hooks/useFilteredRows';
import { CustomerPreviewRow, SkippedPreviewRow } from './PreviewRows';

const STATUSES = {
  new: { label: 'New', hint: 'Not in Vanbook yet', emptyHint: 'Nobody new in this list.' },
  existing: {
    label: 'Already here',
    hint: 'Left as they are. Tick one only to add a second copy.',
    emptyHint: 'Nobody in this list is in Vanbook yet.',
  },
  skipped: {
    label: 'Skipped',
    hint: 'These can’t be imported.',
    emptyHint: 'Nothing was skipped.',
  },
};

function getInitialStatus(rows) {
  return Object.keys(STATUSES).find(status => rows.some(row => row.status === status)) ?? 'new';
}

/** The preview's `rows` by status, searchable. `selection` comes from useRowSelection. */
export function PreviewList({ rows, selection, options }) {
  const { regionCode } = useServices();
  const { formatNumber } = useFormatters();
  const [status, setStatus] = useState(() => getInitialStatus(rows));
  const [query, setQuery] = useState('');
  const rowsByStatus = useFilteredRows(rows, query, regionCode);
  const { isRowSelected, setRowsSelected } = selection;
  const visibleRows = rowsByStatus[status];
  const isEveryRowSelected = visibleRows.every(isRowSelected);
  const { hint, emptyHint } = STATUSES[status];
  const noRowsHint = query ? `No match for “${query.trim()}” here.` : emptyHint;

  const header = (
    <View style={styles.header}>
      {query ? null : options}
      <ChipRow
        label="Rows to show"
        value={status}
        onChange={setStatus}
        options={Object.entries(STATUSES).map(([value, { label }]) => ({
          value,
          label: `${label} ${formatNumber(rowsByStatus[value].length)}`,
        }))}
      />
      <View style={styles.hintRow}>
        <AppText variant="detail" color="textMuted" style={styles.hint}>
          {visibleRows.length > 0 ? hint : noRowsHint}
        </AppText>
        {status === 'new' && visibleRows.length > 0 && (
          <Button
            isSmall
            variant="text"
            label={isEveryRowSelected ? 'Untick all' : 'Tick all'}
            onPress={() => setRowsSelected(visibleRows, !isEveryRowSelected)}
          />
        )}
      </View>
    </View>
  );

  function renderRow({ item: row }) {
    return row.customer ? (
      <CustomerPreviewRow row={row} isSelected={isRowSelected(row)} onChange={setRowsSelected} />
    ) : (
      <SkippedPreviewRow row={row} />
    );
  }

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label="Search this list"
          placeholder="Search this list"
          value={query}
          onChangeText={setQuery}
        />
      </View>
      <VirtualList
        data={visibleRows}
        keyExtractor={row => row.key}
        getItemType={row => row.status}
        renderItem={renderRow}
        ListHeaderComponent={header}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingBottom: CARD_GAP - 4 },
  header: { gap: CARD_GAP, paddingTop: 4 },
  hintRow: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -CARD_GAP,
    paddingVertical: 4,
  },
  hint: { flex: 1 },
});
