import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { Notice } from '../../../components/Notice';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { formatIsoDate } from '../../../utils/dates';
import { formatByteSize } from '../utils/formatByteSize';
import { CountComparison } from './CountComparison';

const FULL_DATE = { year: 'numeric', month: 'long', day: 'numeric' };

function formatWarning(phoneCounts, formatCount, isCompact) {
  if (!phoneCounts) {
    return 'This replaces the damaged records on this phone. Vanbook keeps the damaged file and its photos.';
  }
  const { draftCount } = phoneCounts;
  const drafts = draftCount > 0 ? `, including ${formatCount(draftCount, 'unsaved draft')}` : '';
  const warning = `This replaces everything now in Vanbook${drafts}.`;
  // In the compact layout a second sentence pushes the buttons off the screen.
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
      title="Restore this backup?"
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
