import { useNavigation } from '@react-navigation/native';
import { Notice } from '../../../components/Notice';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useSquareSync } from '../hooks/useSquareSync';
import { SyncErrorNotice } from './SyncErrorNotice';

/** The heading of a payment list, with the cache's age and any problem. Syncs a stale cache. */
export function PaymentSyncStatus({ title, connection }) {
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const sync = useSquareSync(connection);
  const { status, lastSyncAt } = connection;
  const header = (
    <SectionHeader
      title={title}
      detail={lastSyncAt && `Last updated ${formatTimestamp(lastSyncAt)}`}
    />
  );

  if (status === 'reconnectRequired') {
    return (
      <>
        {header}
        <Notice
          tone="warning"
          message="Square needs you to sign in again before payments can update."
          action={{ label: 'Reconnect Square', onPress: () => navigation.navigate('Square') }}
        />
      </>
    );
  }
  return (
    <>
      {header}
      <SyncErrorNotice sync={sync} hasCache={Boolean(lastSyncAt)} />
      {!lastSyncAt && !sync.error && <Notice message="Getting payments from Square…" />}
    </>
  );
}
