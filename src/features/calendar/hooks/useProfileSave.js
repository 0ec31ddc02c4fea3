import { useToast } from '../../../hooks/useToast';
import { useUpdateProfileMutation } from '../../../store/profileApi';

/** Returns `saveProfile(changes)`, which shows a toast when the write fails. */
export function useProfileSave() {
  const toast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  return async function saveProfile(changes) {
    const { error } = await updateProfile(changes);
    if (error) {
      toast.showError(error);
    }
  };
}
