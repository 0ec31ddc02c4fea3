import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';

/** Returns a function that opens the document picker and passes its file to `onPick`. */
export function useFilePicker(onPick) {
  const { documentPicker } = useServices();
  const toast = useToast();

  return async function pickFile() {
    try {
      const file = await documentPicker.pickFile();
      if (file) {
        onPick(file);
      }
    } catch (error) {
      toast.showError(error);
    }
  };
}
