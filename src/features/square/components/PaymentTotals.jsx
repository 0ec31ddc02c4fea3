import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { useServices } from '../../../hooks/useServices';
import { formatMoney } from '../../../utils/money';

/** `totals` holds one `{ currency, paidMinor }` per currency. */
export function PaymentTotals({ totals, style }) {
  const { locale } = useServices();
  return (
    <View accessible style={style}>
      <AppText variant="detail" color="textMuted">
        Total paid
      </AppText>
      {totals.map(({ currency, paidMinor }) => (
        <AppText key={currency} variant="heading">
          {formatMoney(paidMinor, currency, locale)}
        </AppText>
      ))}
    </View>
  );
}
