import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatIsoDate } from '../../../utils/dates';
import { joinPresent } from '../../../utils/text';
import { formatByteSize } from '../utils/formatByteSize';
import { CountComparison } from './CountComparison';

const FULL_DATE = { year: 'numeric', month: 'long', day: 'numeric' };

function formatWarning(phoneCounts, formatCount, isCompact) {
  if (!phoneCounts) {
    return 'This replaces the damaged records on this phone. Vanbook keeps the damaged file and its photos.';
  }
  const { phoneOnlyNoteCount, draftCount } = phoneCounts;
  const losses = joinPresent(
    [
      phoneOnlyNoteCount > 0 && formatCount(phoneOnlyNoteCount, 'job'),
      draftCount > 0 && formatCount(draftCount, 'unsaved draft'),
    ],
    ' and ',
  );
  const warning = losses
    ? `This replaces everything. You’ll lose ${losses} not in the backup.`
    : 'This replaces everything now in Vanbook.';
  // In the compact layout a further sentence pushes the buttons off the screen.
  return isCompact
    ? warning
    : `${warning} If anything goes wrong, your current records stay as they are.`;
}

export function ConfirmRestoreSheet({ backup, phoneCounts, onConfirm, onCancel }) {
  const { formatCount, formatDateParts, formatNumber } = useFormatters();
  const isCompact = useIsCompactLayout();
  const createdDate = formatDateParts(formatIsoDate(new Date(backup.createdAt)), FULL_DATE);
  return (
    <ConfirmSheet
      title="Restore backup?"
      subtitle={`Made ${createdDate} · ${formatByteSize(backup.byteSize, formatNumber)}`}
      confirmLabel="Replace and restore"
      confirmVariant={phoneCounts?.customerCount === 0 ? 'primary' : 'danger'}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <CountComparison backupCounts={backup.counts} phoneCounts={phoneCounts} />
      <Notice tone="warning" message={formatWarning(phoneCounts, formatCount, isCompact)} />
    </ConfirmSheet>
  );
}
