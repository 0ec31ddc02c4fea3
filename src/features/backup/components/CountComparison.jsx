import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { joinPresent } from '../../../utils/text';

const ROWS = [
  { label: 'Customers', countKey: 'customerCount' },
  { label: 'Service notes', countKey: 'noteCount' },
  { label: 'Photos', countKey: 'photoCount' },
];

/** `phoneCounts` is null when the database cannot be read. */
export function CountComparison({ backupCounts, phoneCounts }) {
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompactLayout();

  function renderRow({ label, countKey }) {
    const backupCount = formatNumber(backupCounts[countKey]);
    const phoneCount = phoneCounts && formatNumber(phoneCounts[countKey]);
    const sentence = joinPresent(
      [`${backupCount} in backup`, phoneCount && `${phoneCount} on phone`],
      ', ',
    );
    return (
      <View
        key={countKey}
        accessible
        role="group"
        aria-label={`${label}: ${sentence}`}
        style={isCompact ? styles.stackedRow : styles.row}
      >
        <AppText style={!isCompact && styles.label}>{label}</AppText>
        {isCompact ? (
          <AppText variant="detail" color="textMuted">
            {sentence}
          </AppText>
        ) : (
          <>
            <AppText variant="bodyStrong" style={styles.count}>
              {backupCount}
            </AppText>
            {phoneCount && (
              <AppText color="textMuted" style={styles.count}>
                {phoneCount}
              </AppText>
            )}
          </>
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      {!isCompact && (
        <View aria-hidden style={styles.row}>
          <View style={styles.label} />
          <AppText variant="captionStrong" color="textMuted" style={styles.count}>
            In backup
          </AppText>
          {phoneCounts && (
            <AppText variant="caption" color="textMuted" style={styles.count}>
              On phone
            </AppText>
          )}
        </View>
      )}
      {ROWS.map(renderRow)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 8 },
  stackedRow: { paddingVertical: 8 },
  label: { flex: 3 },
  count: { flex: 2, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
