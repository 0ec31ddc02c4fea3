import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { ActionSheet } from '../../../components/ActionSheet';
import { IconButton } from '../../../components/IconButton';
import { getCustomerName } from '../../../utils/customerName';
import { useActiveConnection } from '../../square/hooks/useActiveConnection';
import { DeleteCustomerSheet } from './DeleteCustomerSheet';

/** The "…" button in the card's header, with the sheets that it opens. */
export function CustomerMenu({ customer }) {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  const hasTransactions = connection?.lastSyncAt && customer.squareCustomerId;
  const actions = [
    hasTransactions && {
      icon: CreditCard,
      title: 'Square transactions',
      onPress: () => navigation.navigate('Transactions', { customerId: customer.id }),
    },
    {
      icon: Trash,
      tone: 'danger',
      title: 'Delete customer',
      onPress: () => setOpenSheet('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && (
        <ActionSheet title={getCustomerName(customer)} actions={actions} onClose={closeSheet} />
      )}
      {openSheet === 'delete' && <DeleteCustomerSheet customer={customer} onClose={closeSheet} />}
    </>
  );
}
