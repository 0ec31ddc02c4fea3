import { useDeferredValue, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Screen } from '../../../components/Screen';
import { SearchField } from '../../../components/SearchField';
import { TabHeader } from '../../../components/TabHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { CARD_GAP, GUTTER } from '../../../theme/metrics';
import { useCountCustomersQuery } from '../api/customersApi';
import { CustomerList } from '../components/CustomerList';
import { NoCustomersState } from '../components/NoCustomersState';

export function CustomersTab() {
  const isCompact = useIsCompactLayout();
  const { formatCount } = useFormatters();
  const { data: customerCount } = useCountCustomersQuery();
  const [searchText, setSearchText] = useState('');
  const query = useDeferredValue(searchText.trim());

  if (customerCount === 0) {
    return (
      <Screen isTab header={<TabHeader title="Customers" />}>
        <NoCustomersState />
      </Screen>
    );
  }

  // The blank subtitle reserves its line while the count loads.
  const subtitle = customerCount ? formatCount(customerCount, 'customer') : ' ';
  return (
    <Screen isTab hasOwnScroll header={<TabHeader title="Customers" subtitle={subtitle} />}>
      <View style={styles.search}>
        <SearchField
          label="Search customers and jobs"
          placeholder={isCompact ? 'Search' : 'Name, phone, address or job'}
          value={searchText}
          onChangeText={setSearchText}
        />
      </View>
      <CustomerList query={query} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: GUTTER, paddingTop: 4, paddingBottom: CARD_GAP - 4 },
});
