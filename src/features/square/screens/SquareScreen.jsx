import CreditCard from 'lucide-react-native/icons/credit-card';
import { useState } from 'react';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { QueryFallback } from '../../../components/QueryFallback';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { useGetSquareConnectionQuery } from '../api/squareApi';
import { DisconnectSheet } from '../components/DisconnectSheet';
import { ReviewView } from '../components/ReviewView';
import { SignInView } from '../components/SignInView';
import { useActiveConnection } from '../hooks/useActiveConnection';

export function SquareScreen() {
  const connectionQuery = useGetSquareConnectionQuery();
  const activeConnection = useActiveConnection();
  const [isDisconnectSheetOpen, setIsDisconnectSheetOpen] = useState(false);
  const status = connectionQuery.data?.status;

  const header = (
    <ScreenHeader title="Square">
      {activeConnection && (
        <Button
          isSmall
          variant="text"
          label="Disconnect"
          onPress={() => setIsDisconnectSheetOpen(true)}
        />
      )}
    </ScreenHeader>
  );

  function renderView() {
    if (!status) {
      return (
        <Screen header={header}>
          <QueryFallback query={connectionQuery} />
        </Screen>
      );
    }
    if (status === 'notSetUp') {
      return (
        <Screen header={header}>
          <EmptyState
            icon={CreditCard}
            title="Square is not set up"
            message="This version of Vanbook can’t connect to Square. Everything else works as usual."
          />
        </Screen>
      );
    }
    return status === 'connected' ? (
      <ReviewView header={header} connection={connectionQuery.data} />
    ) : (
      <SignInView key={status} header={header} isReconnect={status === 'reconnectRequired'} />
    );
  }

  return (
    <>
      {renderView()}
      {isDisconnectSheetOpen && <DisconnectSheet onClose={() => setIsDisconnectSheetOpen(false)} />}
    </>
  );
}
