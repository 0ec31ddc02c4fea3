import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Screen } from '../components/Screen';
import { RestoreButton } from '../features/backup/components/RestoreButton';
import { isDiskFullError } from '../utils/errors';

const DAMAGED_MESSAGE =
  'Nothing has been deleted. Try again, or restore a backup. Vanbook keeps the file it couldn’t open.';

/** Shown in place of the navigator when the database cannot be opened. */
export function RecoveryScreen({ error, onRetry }) {
  // In these two cases the database is intact, and a restore would replace newer records.
  const isIntact = error.code === 'DATABASE_TOO_NEW' || isDiskFullError(error);
  return (
    <Screen>
      <EmptyState
        icon={DatabaseZap}
        tone="warning"
        title="Couldn’t open your records"
        message={isIntact ? error.userMessage : DAMAGED_MESSAGE}
      >
        <Button label="Try again" onPress={onRetry} />
        {!isIntact && <RestoreButton variant="secondary" isDatabaseDamaged />}
      </EmptyState>
    </Screen>
  );
}
