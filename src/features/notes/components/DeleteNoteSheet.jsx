import { ConfirmSheet } from '../../../components/ConfirmSheet';
import { useFormatters } from '../../../hooks/useFormatters';

export function DeleteNoteSheet({ note, title, ...sheetProps }) {
  const { formatCount, formatDate } = useFormatters();
  const photoCount = note.photos.length;
  const subject =
    photoCount > 0 ? `This note and ${formatCount(photoCount, 'photo')}` : 'This note';
  return (
    <ConfirmSheet
      title="Delete this note?"
      subtitle={`${title} · ${formatDate(note.date)}`}
      message={`${subject} will be deleted. This can’t be undone.`}
      confirmLabel="Delete note"
      {...sheetProps}
    />
  );
}
