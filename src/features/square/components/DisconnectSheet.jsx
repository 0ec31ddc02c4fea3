import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useToast } from '../../../hooks/useToast';
import { useDisconnectSquareMutation } from '../api/squareApi';

export function DisconnectSheet({ onClose }) {
  const toast = useToast();
  const [disconnect, { error }] = useDisconnectSquareMutation();

  async function handleConfirm() {
    const result = await disconnect();
    if (!result.error) {
      onClose();
      toast.showSuccess('Square disconnected');
    }
  }

  return (
    <ConfirmSheet
      title="Disconnect Square?"
      message="This deletes your sign-in and saved payments. Customers and links stay."
      confirmLabel="Disconnect Square"
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      <Notice message="To end access in Square too, remove Vanbook under App integrations in your Square settings." />
    </ConfirmSheet>
  );
}
