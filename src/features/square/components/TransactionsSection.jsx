import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { RowGroup } from '../../../components/RowGroup';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGetSquarePaymentSummaryQuery } from '../api/squareApi';
import { useActiveConnection } from '../hooks/useActiveConnection';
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
        <AppText color="textMuted">No Square payments from this customer yet.</AppText>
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

export function TransactionsSection({ customer }) {
  const connection = useActiveConnection();
  if (!connection || !customer.squareCustomerId) {
    return null;
  }
  return (
    <>
      <PaymentSyncStatus title="Transactions" connection={connection} />
      {/* Until the first sync completes the cache is partial, and its total would be wrong. */}
      {connection.lastSyncAt && <LatestPayments customer={customer} />}
    </>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 10 } });
