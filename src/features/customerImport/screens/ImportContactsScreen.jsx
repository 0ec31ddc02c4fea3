import BookUser from 'lucide-react-native/icons/book-user';
import { useCallback } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { useServices } from '../../../hooks/useServices';
import { useToast } from '../../../hooks/useToast';
import { ImportFlow } from '../components/ImportFlow';
import { useFilePicker } from '../hooks/useFilePicker';
import { usePreview } from '../hooks/usePreview';
import { previewContacts } from '../operations/previewContacts';

export function ImportContactsScreen({ navigation }) {
  const services = useServices();
  const toast = useToast();
  const preview = usePreview(useCallback(task => previewContacts(services, task), [services]));
  const pickFile = useFilePicker(file => navigation.replace('ImportFile', file));
  const { access, rows } = preview.data ?? {};

  function extendAccess() {
    return services.contacts.extendAccess().then(preview.refetch, error => toast.showError(error));
  }

  const limitedNotice = access === 'limited' && (
    <Notice
      message="Vanbook sees only the contacts you have shared with it."
      action={{ label: 'Share more contacts', onPress: extendAccess }}
    />
  );
  const deniedState = access === 'denied' && (
    <EmptyState
      icon={BookUser}
      tone="warning"
      title="Contacts access is off"
      message="Turn it on in Settings, then try again. Vanbook only reads your contacts and never changes them."
    >
      <Button label="Open Settings" onPress={() => services.links.openSettings()} />
      <Button label="Try again" variant="secondary" onPress={preview.refetch} />
    </EmptyState>
  );
  const emptyState = access === 'all' && rows.length === 0 && (
    <EmptyState
      icon={BookUser}
      title="No contacts on this phone"
      message="You can bring in a spreadsheet or another app’s export instead."
    >
      <Button label="Choose a CSV file" onPress={pickFile} />
    </EmptyState>
  );

  return (
    <ImportFlow
      title="Choose customers"
      preview={preview}
      options={limitedNotice}
      replacement={deniedState || emptyState}
      isNewSelectedByDefault={false}
    />
  );
}
