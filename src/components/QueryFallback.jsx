import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getUserMessage } from '../utils/errors';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { LoadingState } from './LoadingState';

/** The loading or error state of an RTK Query result that has no data yet. */
export function QueryFallback({ query }) {
  if (!query.isError) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      icon={CircleAlert}
      tone="danger"
      title="Couldn’t load this"
      message={getUserMessage(query.error)}
    >
      <Button label="Try again" onPress={query.refetch} />
    </EmptyState>
  );
}
