import { useNavigation } from '@react-navigation/native';
import BookUser from 'lucide-react-native/icons/book-user';
import Plus from 'lucide-react-native/icons/plus';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';

export function NoCustomersState() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={BookUser}
      title="No customers yet"
      message="Add your first one, or bring in the list you already have."
    >
      <Button
        icon={Plus}
        label="Add customer"
        onPress={() => navigation.navigate('CustomerForm')}
      />
      <Button
        variant="secondary"
        label="Import customers"
        onPress={() => navigation.navigate('ImportCustomers')}
      />
    </EmptyState>
  );
}
