import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { joinPresent } from '../../../utils/text';

const ROWS = [
  { label: 'Customers', countKey: 'customerCount' },
  { label: 'Jobs', countKey: 'noteCount' },
  { label: 'Photos', countKey: 'photoCount' },
];

/** `phoneCounts` is null when the database cannot be read. */
export function CountComparison({ backupCounts, phoneCounts }) {
  const { formatNumber } = useFormatters();
  const isCompact = useIsCompactLayout();
  const textVariant = isCompact ? 'detail' : 'body';
  const rowStyle = [styles.row, isCompact && styles.compactRow];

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
        style={rowStyle}
      >
        <AppText variant={textVariant} style={styles.label}>
          {label}
        </AppText>
        <AppText variant={isCompact ? 'detailStrong' : 'bodyStrong'} style={styles.count}>
          {backupCount}
        </AppText>
        {phoneCount && (
          <AppText variant={textVariant} color="textMuted" style={styles.count}>
            {phoneCount}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden style={rowStyle}>
        <View style={styles.label} />
        <AppText variant="captionStrong" color="textMuted" style={styles.count}>
          Backup
        </AppText>
        {phoneCounts && (
          <AppText variant="caption" color="textMuted" style={styles.count}>
            Phone
          </AppText>
        )}
      </View>
      {ROWS.map(renderRow)}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 44, flexDirection: 'row', alignItems: 'center', gap: 4 },
  compactRow: { minHeight: 36 },
  label: { flex: 4 },
  count: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
