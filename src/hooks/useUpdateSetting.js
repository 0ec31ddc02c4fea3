import { useUpdateProfileMutation } from '../store/profileApi';
import { useToast } from './useToast';

/** Returns a function that saves profile `changes` at once and shows a failure as a toast. */
export function useUpdateSetting() {
  const toast = useToast();
  const [updateProfile] = useUpdateProfileMutation();
  return async function updateSetting(changes) {
    const { error } = await updateProfile(changes);
    if (error) {
      toast.showError(error);
    }
  };
}
