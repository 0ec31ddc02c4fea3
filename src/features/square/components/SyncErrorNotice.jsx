import CloudOff from 'lucide-react-native/icons/cloud-off';
import { ErrorNotice } from '../../../components/ErrorNotice';
import { Notice } from '../../../components/Notice';

/** `sync` comes from useSquareSync. Being offline is only a warning while a cache is on screen. */
export function SyncErrorNotice({ sync, hasCache }) {
  const action = { label: 'Try again', onPress: sync.retry };
  if (hasCache && sync.error?.code === 'SQUARE_UNREACHABLE') {
    return (
      <Notice
        tone="warning"
        icon={CloudOff}
        message="Can’t reach Square. Showing what’s saved on this phone."
        action={action}
      />
    );
  }
  return <ErrorNotice error={sync.error} action={action} />;
}
