import FileX from 'lucide-react-native/icons/file-x';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';

/** The screen for a `query` without a record: loading, failed, or deleted when its data is null. */
export function NoteFallbackScreen({ query, isForm }) {
  return (
    <Screen header={<ScreenHeader isForm={isForm} />}>
      {query.currentData === null ? (
        <EmptyState icon={FileX} title="This note was deleted" message="Go back to carry on." />
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}
