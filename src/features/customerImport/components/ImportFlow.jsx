import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { DiscardChangesSheet } from '../../../components/DiscardChangesSheet';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';
import { ProgressBar } from '../../../components/ProgressBar';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Sheet } from '../../../components/Sheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useTheme } from '../../../theme/ThemeProvider';
import { useImportTask } from '../hooks/useImportTask';
import { useRowSelection } from '../hooks/useRowSelection';
import { ImportResult } from './ImportResult';
import { PreviewList } from './PreviewList';

function PendingPreview({ preview }) {
  const { colors } = useTheme();
  if (preview.isError) {
    return <QueryFallback query={preview} />;
  }
  return (
    <View style={styles.pending}>
      <ActivityIndicator aria-hidden size="large" color={colors.accent} />
      <AppText variant="name" style={styles.pendingText}>
        Reading your list…
      </AppText>
      <ProgressBar label="Reading your list" fraction={preview.fraction} />
    </View>
  );
}

/**
 * The steps that both sources share: progress, the rows to tick, the import and its result.
 * `preview` comes from usePreview. `options` go above the rows, and `replacement` in their place.
 */
export function ImportFlow({
  title,
  preview,
  options,
  replacement,
  dateOrder,
  isNewSelectedByDefault,
}) {
  const { formatCount } = useFormatters();
  const selection = useRowSelection(isNewSelectedByDefault);
  const { receipt, error, fraction, isRunning, startImport, cancelImport } = useImportTask();
  const leaveGuard = useLeaveGuard(selection.hasChoices && !receipt);

  if (receipt) {
    return <ImportResult receipt={receipt} />;
  }

  const rows = replacement ? null : preview.data?.rows;
  const customers = rows?.filter(selection.isRowSelected).map(row => row.customer) ?? [];
  const customerCount = formatCount(customers.length, 'customer');
  const noSelectionLabel = rows?.some(row => row.status === 'new')
    ? 'Tick who to import'
    : 'Nobody new to import';
  const footer = rows && (
    <>
      {error?.code === 'CANCELLED' ? (
        <Notice message="Import cancelled. Nobody was added." />
      ) : (
        <ErrorNotice error={error} />
      )}
      <Button
        label={customers.length > 0 ? `Import ${customerCount}` : noSelectionLabel}
        disabled={customers.length === 0}
        onPress={() => startImport(customers, dateOrder)}
      />
    </>
  );

  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer} hasOwnScroll={Boolean(rows)}>
      {rows ? (
        <PreviewList rows={rows} selection={selection} options={options} />
      ) : (
        replacement || <PendingPreview preview={preview} />
      )}
      {isRunning && (
        <Sheet title="Importing…" subtitle={customerCount}>
          <ProgressBar label="Importing" fraction={fraction} />
          <Button label="Cancel" variant="secondary" onPress={cancelImport} />
        </Sheet>
      )}
      <DiscardChangesSheet leaveGuard={leaveGuard} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  pending: { flexGrow: 1, justifyContent: 'center', gap: 16, padding: 24 },
  pendingText: { textAlign: 'center' },
});
