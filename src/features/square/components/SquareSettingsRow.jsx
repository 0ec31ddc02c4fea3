import { useNavigation } from '@react-navigation/native';
import CreditCard from 'lucide-react-native/icons/credit-card';
import { ListRow } from '../../../components/ListRow';
import { useFormatters } from '../../../hooks/useFormatters';
import { joinPresent } from '../../../utils/text';
import { useCountSquareMatchesQuery, useGetSquareConnectionQuery } from '../api/squareApi';

const LABELS_BY_STATUS = {
  notSetUp: 'Not set up',
  disconnected: 'Not connected',
  connected: 'Connected',
  reconnectRequired: 'Reconnect Square',
};

export function SquareSettingsRow() {
  const navigation = useNavigation();
  const { formatCount } = useFormatters();
  const status = useGetSquareConnectionQuery().data?.status;
  const { currentData: matchCount } = useCountSquareMatchesQuery(undefined, {
    skip: status !== 'connected',
  });
  const reviewLabel = matchCount > 0 && `${formatCount(matchCount, 'match', 'matches')} to review`;

  return (
    <ListRow
      icon={CreditCard}
      tone={status === 'reconnectRequired' ? 'warning' : 'accent'}
      title="Square"
      subtitle={joinPresent([LABELS_BY_STATUS[status], reviewLabel], ' · ')}
      onPress={() => navigation.navigate('Square')}
    />
  );
}
