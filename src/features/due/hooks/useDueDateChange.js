import { useFormatters } from '../../../hooks/useFormatters';
import { useToast } from '../../../hooks/useToast';
import { useChangeDueDateMutation } from '../api/dueApi';

/** Returns the two changes to the date of a Due `entry`. Each offers Undo in its toast. */
export function useDueDateChange(entry) {
  const toast = useToast();
  const { formatDate } = useFormatters();
  const [changeDueDate] = useChangeDueDateMutation();

  async function saveDueDate(dueDate, message, toastAction) {
    const { error } = await changeDueDate({ noteId: entry.noteId, dueDate });
    if (error) {
      const onPress = () => saveDueDate(dueDate, message, toastAction);
      toast.showError(error, { label: 'Try again', onPress });
    } else {
      toast.showSuccess(message, toastAction);
    }
  }

  const undoAction = {
    label: 'Undo',
    onPress: () => saveDueDate(entry.dueDate, `Back to ${formatDate(entry.dueDate)}`),
  };

  return {
    moveDueDate: dueDate => saveDueDate(dueDate, `Moved to ${formatDate(dueDate)}`, undoAction),
    stopReminder: () => saveDueDate(null, 'Reminder stopped', undoAction),
  };
}
