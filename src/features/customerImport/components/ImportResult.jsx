import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFormatters } from '../../../hooks/useFormatters';
import { useGoBack } from '../../../hooks/useGoBack';
import { useUndoImportMutation } from '../api/customerImportApi';

function describeImport({ customers, noteCount }, formatCount) {
  return {
    icon: CircleCheck,
    tone: 'success',
    title: `${formatCount(customers.length, 'customer')} added`,
    message:
      noteCount > 0
        ? `With ${formatCount(noteCount, 'service date')}. The Due tab shows who is next.`
        : 'Find them in your Customers list. You can undo this until you leave this screen.',
  };
}

function describeUndo({ customers }, { removedCount }, formatCount) {
  const keptCount = customers.length - removedCount;
  const keptText = keptCount > 0 ? ` Kept ${keptCount} that you have worked on since.` : '';
  return {
    icon: Undo2,
    title: 'Import undone',
    message: `Removed ${formatCount(removedCount, 'customer')}.${keptText}`,
  };
}

/** The last step of an import. `receipt` is importCustomers' result. */
export function ImportResult({ receipt }) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  const { formatCount } = useFormatters();
  const [undoImport, { data: undoResult, error }] = useUndoImportMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const outcome = undoResult
    ? describeUndo(receipt, undoResult, formatCount)
    : describeImport(receipt, formatCount);
  useAnnouncement(outcome.title);

  const footer = undoResult ? (
    <Button label="Done" onPress={goBack} />
  ) : (
    <>
      <Button
        label="See customers"
        onPress={() => navigation.popTo('Home', { tab: 'customers' })}
      />
      <Button label="Undo import" variant="secondary" onPress={() => setIsConfirming(true)} />
    </>
  );

  return (
    <Screen header={<ScreenHeader isForm />} footer={footer}>
      <EmptyState {...outcome} />
      {isConfirming && !undoResult && (
        <ConfirmSheet
          title="Undo this import?"
          message="Everyone it added is removed. Your other customers stay as they are."
          confirmLabel={`Remove ${formatCount(receipt.customers.length, 'customer')}`}
          cancelLabel="Keep them"
          error={error}
          onConfirm={() => undoImport(receipt)}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Screen>
  );
}
