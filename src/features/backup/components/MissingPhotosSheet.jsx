import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';

export function MissingPhotosSheet({ missingPhotoCount, photoCount, onConfirm, onCancel }) {
  const { formatCount, formatNumber } = useFormatters();
  const isSingular = missingPhotoCount === 1;
  const share = `${formatNumber(missingPhotoCount)} of ${formatCount(photoCount, 'photo')}`;
  return (
    <ConfirmSheet
      title={`${formatCount(missingPhotoCount, 'photo')} can’t be restored`}
      message={`${share} in this backup ${isSingular ? 'is' : 'are'} damaged or missing. Everything else is fine. You can go on, or cancel and try another copy of the backup.`}
      confirmLabel={`Restore without ${isSingular ? 'it' : 'them'}`}
      onConfirm={onConfirm}
      onCancel={onCancel}
    />
  );
}
