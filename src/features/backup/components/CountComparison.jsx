import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinPresent } from '../../../utils/text';

const ROWS = [
  { label: 'Customers', countKey: 'customerCount' },
  { label: 'Jobs', countKey: 'noteCount' },
  { label: 'Photos', countKey: 'photoCount' },
];

/** `phoneCounts` is null when the database cannot be read. */
export function CountComparison({ backupCounts, phoneCounts }) {
  const { formatNumber } = useFormatters();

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
        style={styles.row}
      >
        <AppText variant="detail" style={styles.label}>
          {label}
        </AppText>
        <AppText variant="detailStrong" style={styles.count}>
          {backupCount}
        </AppText>
        {phoneCount && (
          <AppText variant="detail" color="textMuted" style={styles.count}>
            {phoneCount}
          </AppText>
        )}
      </View>
    );
  }

  return (
    <RowGroup>
      <View aria-hidden style={styles.row}>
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
  row: { minHeight: 36, flexDirection: 'row', alignItems: 'center', gap: 4 },
  label: { flex: 4 },
  count: { flex: 3, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
