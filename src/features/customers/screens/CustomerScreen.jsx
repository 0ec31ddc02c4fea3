import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useRefreshControl } from '../../../hooks/useRefreshControl';
import { useGetCustomerQuery } from '../../../store/customerApi';
import { CARD_GAP } from '../../../theme/metrics';
import { CalendarSyncNotice } from '../../calendar/components/CalendarSyncNotice';
import { CustomerDueList } from '../../due/components/CustomerDueList';
import { ServiceHistoryList } from '../../notes/components/ServiceHistoryList';
import { TransactionsSection } from '../../square/components/TransactionsSection';
import { usePaymentRefresh } from '../../square/hooks/usePaymentRefresh';
import { ContactActions } from '../components/ContactActions';
import { ContactDetails } from '../components/ContactDetails';
import { CustomerMenu } from '../components/CustomerMenu';
import { CustomerTitle } from '../components/CustomerTitle';

/** The customer card. Route param: `customerId`. */
export function CustomerScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customerQuery = useGetCustomerQuery(customerId);
  const customer = customerQuery.currentData;
  const refreshControl = useRefreshControl(usePaymentRefresh(customer));

  if (!customer) {
    return (
      <Screen header={<ScreenHeader />}>
        <QueryFallback query={customerQuery} />
      </Screen>
    );
  }

  const header = (
    <ScreenHeader>
      <IconButton
        icon={Pencil}
        label="Edit customer"
        onPress={() => navigation.navigate('CustomerForm', { customerId })}
      />
      <CustomerMenu customer={customer} />
    </ScreenHeader>
  );
  const footer = (
    <Button
      icon={Plus}
      label="New service note"
      onPress={() => navigation.navigate('NoteEditor', { customerId })}
    />
  );
  const summary = (
    <View style={styles.summary}>
      <CustomerTitle customer={customer} />
      <ContactActions customer={customer} />
      <ContactDetails customer={customer} />
      <CalendarSyncNotice customerId={customerId} />
      <CustomerDueList customerId={customerId} />
    </View>
  );

  return (
    <Screen hasOwnScroll header={header} footer={footer}>
      <ServiceHistoryList
        customerId={customerId}
        header={summary}
        footer={<TransactionsSection customer={customer} />}
        refreshControl={refreshControl}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ summary: { gap: CARD_GAP } });
