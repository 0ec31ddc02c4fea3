import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { CARD_GAP } from '../../../theme/metrics';
import { useGetSquareConnectionQuery, useGetSquarePaymentSummaryQuery } from '../api/squareApi';
import { PaymentRow } from './PaymentRow';
import { PaymentSyncStatus } from './PaymentSyncStatus';
import { PaymentTotals } from './PaymentTotals';

function LatestPayments({ customer }) {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const {
    data: summary,
    error,
    refetch,
  } = useGetSquarePaymentSummaryQuery(customer.squareCustomerId);

  if (!summary) {
    return <ErrorNotice error={error} action={{ label: 'Try again', onPress: refetch }} />;
  }
  if (summary.paymentCount === 0) {
    return (
      <Card>
        <AppText color="textMuted">
          {summary.isUnlisted
            ? 'This customer wasn’t found in the connected Square account.'
            : 'No Square payments from this customer yet.'}
        </AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      <PaymentTotals totals={summary.totals} style={styles.row} />
      {summary.latestPayments.map(payment => (
        <PaymentRow key={payment.id} payment={payment} style={styles.row} />
      ))}
      {summary.paymentCount > summary.latestPayments.length && (
        <Button
          isSmall
          variant="text"
          label={`See all ${formatCount(summary.paymentCount, 'transaction')}`}
          onPress={() => navigation.navigate('Transactions', { customerId: customer.id })}
        />
      )}
    </RowGroup>
  );
}

function ConnectRow() {
  const navigation = useNavigation();
  return (
    <RowGroup style={styles.connectRow}>
      <ListRow
        icon={CreditCard}
        title="Square is not connected"
        subtitle="Connect to see payments"
        onPress={() => navigation.navigate('Square')}
      />
    </RowGroup>
  );
}

export function TransactionsSection({ customer }) {
  const { data: connection } = useGetSquareConnectionQuery();
  if (!customer.squareCustomerId || !connection || connection.status === 'notSetUp') {
    return null;
  }
  if (connection.status === 'disconnected') {
    return <ConnectRow />;
  }
  return (
    <View style={styles.section}>
      <PaymentSyncStatus title="Transactions" connection={connection} />
      {/* Until the first sync completes the cache is partial, and its total would be wrong. */}
      {connection.lastSyncAt && <LatestPayments customer={customer} />}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP, marginTop: CARD_GAP },
  connectRow: { marginTop: CARD_GAP },
  row: { paddingVertical: 10 },
});
