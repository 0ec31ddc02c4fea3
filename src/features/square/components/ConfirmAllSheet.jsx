import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useLinkUnambiguousPairsMutation } from '../api/squareApi';

export function ConfirmAllSheet({ counts, onClose }) {
  const toast = useToast();
  const { formatCount } = useFormatters();
  const [linkPairs, { error }] = useLinkUnambiguousPairsMutation();
  const ambiguousCount = counts.matches - counts.unambiguous;

  async function handleConfirm() {
    const result = await linkPairs();
    if (!result.error) {
      onClose();
      toast.showSuccess(`Linked ${formatCount(result.data, 'customer')}`);
    }
  }

  return (
    <ConfirmSheet
      title={`Link ${formatCount(counts.unambiguous, 'customer')}?`}
      message="Their Square payments will show on their cards. None of their details change."
      confirmLabel="Link customers"
      confirmVariant="primary"
      error={error}
      onConfirm={handleConfirm}
      onCancel={onClose}
    >
      {ambiguousCount > 0 && (
        <Notice
          message={`This leaves ${formatCount(ambiguousCount, 'match', 'matches')} for you to choose, where more than one customer fits.`}
        />
      )}
    </ConfirmSheet>
  );
}
