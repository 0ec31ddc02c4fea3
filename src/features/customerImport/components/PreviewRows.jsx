import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { Checkbox } from '../../../components/Checkbox';
import { useServices } from '../../../hooks/useServices';
import { CARD_GAP } from '../../../theme/metrics';
import { getCustomerName } from '../../../utils/customerName';
import { joinPresent } from '../../../utils/text';

// More than two lines hold. Text layout measures the clipped part too.
const MAX_DETAIL_LENGTH = 300;

function ClippedDetail({ text }) {
  return text ? (
    <AppText variant="detail" color="textMuted" numberOfLines={2}>
      {text.slice(0, MAX_DETAIL_LENGTH).replace(/\s*\n\s*/g, ' · ')}
    </AppText>
  ) : null;
}

/** `onChange` is useRowSelection's setRowsSelected. */
export const CustomerPreviewRow = memo(function CustomerPreviewRow({ row, isSelected, onChange }) {
  const { haptics } = useServices();
  const { phone, email, address, notes, mergedRowCount } = row.customer;
  const name = getCustomerName(row.customer);

  function handlePress() {
    haptics.playLightImpact();
    onChange([row], !isSelected);
  }

  return (
    <Card
      role="checkbox"
      aria-label={joinPresent([name, phone, email, address], ', ')}
      aria-checked={isSelected}
      onPress={handlePress}
      style={styles.card}
    >
      <Checkbox isChecked={isSelected} />
      <View style={styles.text}>
        <AppText variant="name">{name}</AppText>
        <ClippedDetail text={phone} />
        <ClippedDetail text={email} />
        <ClippedDetail text={address} />
        <ClippedDetail text={notes} />
        {mergedRowCount > 1 && <Badge label={`Listed ${mergedRowCount} times, added once`} />}
      </View>
    </Card>
  );
});

export function SkippedPreviewRow({ row }) {
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        {row.rowNumber ? <AppText variant="name">Row {row.rowNumber}</AppText> : null}
        <ClippedDetail text={row.text} />
        <Badge tone="warning" label={row.reason} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: 12, marginBottom: CARD_GAP },
  text: { flex: 1, gap: 2 },
});
