import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { IconButton } from '../../../components/IconButton';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Sheet } from '../../../components/Sheet';
import { getCustomerName } from '../../../utils/customerName';
import { useActiveConnection } from '../../square/hooks/useActiveConnection';
import { DeleteCustomerSheet } from './DeleteCustomerSheet';

/** The "…" button in the card's header, with the sheets that it opens. */
export function CustomerMenu({ customer }) {
  const navigation = useNavigation();
  const connection = useActiveConnection();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const hasTransactions = Boolean(connection?.lastSyncAt && customer.squareCustomerId);

  function openTransactions() {
    closeSheet();
    navigation.navigate('Transactions', { customerId: customer.id });
  }

  // ActionSheet's Cancel button would lift the delete row to the position of the button that
  // confirms, where a double tap deletes the customer.
  return (
    <>
      <IconButton icon={Ellipsis} label="More actions" onPress={() => setOpenSheet('actions')} />
      {openSheet === 'actions' && (
        <Sheet title={getCustomerName(customer)} onClose={closeSheet}>
          <RowGroup>
            {hasTransactions && (
              <ListRow icon={CreditCard} title="Square transactions" onPress={openTransactions} />
            )}
            <ListRow
              icon={Trash}
              tone="danger"
              title="Delete customer"
              trailing={null}
              onPress={() => setOpenSheet('delete')}
            />
          </RowGroup>
        </Sheet>
      )}
      {openSheet === 'delete' && <DeleteCustomerSheet customer={customer} onClose={closeSheet} />}
    </>
  );
}
