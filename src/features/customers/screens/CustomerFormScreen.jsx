import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGoBack } from '../../../hooks/useGoBack';
import { useServices } from '../../../hooks/useServices';
import { useGetCustomerQuery } from '../../../store/customerApi';
import { CustomerForm } from '../components/CustomerForm';

/** Route params: `customerId` to edit, or optional `initialFields` for a new customer. */
export function CustomerFormScreen({ navigation, route }) {
  const { customerId, initialFields } = route.params ?? {};
  const { generateId } = useServices();
  const goBack = useGoBack();
  const [newId] = useState(() => generateId());
  const customerQuery = useGetCustomerQuery(customerId ?? skipToken);

  if (!customerId) {
    return (
      <CustomerForm
        isNew
        customer={{ ...initialFields, id: newId }}
        onSaved={() => navigation.replace('Customer', { customerId: newId })}
      />
    );
  }
  if (!customerQuery.data) {
    return (
      <Screen header={<ScreenHeader isForm />}>
        <QueryFallback query={customerQuery} />
      </Screen>
    );
  }
  return <CustomerForm customer={customerQuery.data} onSaved={goBack} />;
}
