import { useNavigation } from '@react-navigation/native';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { getFieldsFromQuery } from '../utils/customerForm';

/** Offers to add `query` as a customer. `isInline` is the short form above matching jobs. */
export function NoMatchesState({ query, isInline = false }) {
  const navigation = useNavigation();
  const label = `Add “${query}”`;
  const openForm = () =>
    navigation.navigate('CustomerForm', { initialFields: getFieldsFromQuery(query) });

  if (isInline) {
    return (
      <RowGroup>
        <ListRow icon={UserPlus} title={label} subtitle="No customer matches" onPress={openForm} />
      </RowGroup>
    );
  }
  // No icon: the keyboard is open, and the button has to stay above it.
  return (
    <EmptyState title="No customer matches" message="Check the spelling, or add them now.">
      <Button icon={UserPlus} label={label} onPress={openForm} />
    </EmptyState>
  );
}
