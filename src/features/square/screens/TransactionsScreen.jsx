import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { PagedList } from '../../../components/PagedList';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useGetCustomerQuery } from '../../../store/customerApi';
import { CARD_GAP } from '../../../theme/metrics';
import { getCustomerName } from '../../../utils/customerName';
import {
  useGetSquarePaymentSummaryQuery,
  useListSquarePaymentsInfiniteQuery,
} from '../api/squareApi';
import { PaymentRow } from '../components/PaymentRow';
import { PaymentSyncStatus } from '../components/PaymentSyncStatus';
import { PaymentTotals } from '../components/PaymentTotals';
import { useActiveConnection } from '../hooks/useActiveConnection';
import { usePaymentRefresh } from '../hooks/usePaymentRefresh';

const renderPayment = ({ item }) => (
  <Card>
    <PaymentRow payment={item} />
  </Card>
);

function PaymentList({ customer }) {
  const connection = useActiveConnection();
  const paymentsQuery = useListSquarePaymentsInfiniteQuery(customer.squareCustomerId);
  const { data: summary } = useGetSquarePaymentSummaryQuery(customer.squareCustomerId);
  const refreshControl = useRefreshControl(usePaymentRefresh(customer));

  return (
    <PagedList
      query={paymentsQuery}
      renderItem={renderPayment}
      refreshControl={refreshControl}
      ListHeaderComponent={
        <View style={styles.header}>
          {summary?.paymentCount > 0 && <PaymentTotals totals={summary.totals} />}
          {connection && <PaymentSyncStatus title="Transactions" connection={connection} />}
        </View>
      }
    />
  );
}

/** Every payment of a linked customer. Route param: `customerId`. */
export function TransactionsScreen({ route }) {
  const customerQuery = useGetCustomerQuery(route.params.customerId);
  const customer = customerQuery.data;
  return (
    <Screen hasOwnScroll header={<ScreenHeader title={customer && getCustomerName(customer)} />}>
      {customer ? <PaymentList customer={customer} /> : <QueryFallback query={customerQuery} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: CARD_GAP, paddingBottom: CARD_GAP } });
