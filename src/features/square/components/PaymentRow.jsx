import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useServices } from '../../../hooks/useServices';
import { formatIsoDate } from '../../../utils/dates';
import { formatMoney } from '../../../utils/money';
import { joinPresent } from '../../../utils/text';
import { getPaymentBadge } from '../utils/labels';

export function PaymentRow({ payment, style }) {
  const { locale } = useServices();
  const { formatDate } = useFormatters();
  const { amountMinor, tipMinor, refundedMinor, currency, createdAt } = payment;
  const formatAmount = minorUnits => formatMoney(minorUnits, currency, locale);
  const details = [
    formatDate(formatIsoDate(new Date(createdAt))),
    tipMinor > 0 && `includes ${formatAmount(tipMinor)} tip`,
    refundedMinor > 0 && `${formatAmount(refundedMinor)} refunded`,
  ];

  return (
    <View accessible style={style}>
      <View style={styles.amountRow}>
        <AppText variant="name">{formatAmount(amountMinor)}</AppText>
        <Badge {...getPaymentBadge(payment)} />
      </View>
      <AppText variant="detail" color="textMuted">
        {joinPresent(details, ' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  amountRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 12,
  },
});
