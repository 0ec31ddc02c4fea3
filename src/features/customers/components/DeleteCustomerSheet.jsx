import { useNavigation } from '@react-navigation/native';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useGetHistorySummaryQuery } from '../../../store/customerApi';
import { getCustomerName } from '../../../utils/customerName';
import { useDeleteCustomerMutation } from '../api/customersApi';

function describeDeletion(summary, formatCount) {
  if (!summary) {
    return 'Their details, service notes and photos go too.';
  }
  if (summary.noteCount === 0) {
    return 'Their details are removed from Vanbook.';
  }
  const notes = formatCount(summary.noteCount, 'service note');
  const photos = formatCount(summary.photoCount, 'photo');
  const records = summary.photoCount > 0 ? `${notes} and ${photos}` : notes;
  return `This also deletes ${records}, and any reminders Vanbook put in your calendar.`;
}

export function DeleteCustomerSheet({ customer, onClose }) {
  const toast = useToast();
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const { data: summary } = useGetHistorySummaryQuery(customer.id);
  const [deleteCustomer, { error }] = useDeleteCustomerMutation();

  async function handleConfirm() {
    const result = await deleteCustomer(customer.id);
    if (!result.error) {
      onClose();
      // The screen below the card can be one of the deleted notes.
      navigation.popToTop();
      toast.showSuccess('Customer deleted');
    }
  }

  return (
    <ConfirmSheet
      title={`Delete ${getCustomerName(customer)}?`}
      message={`${describeDeletion(summary, formatCount)} You can’t undo this.`}
      confirmLabel="Delete customer"
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    />
  );
}
