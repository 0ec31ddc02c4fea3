import CreditCard from 'lucide-react-native/icons/credit-card';
import Unplug from 'lucide-react-native/icons/unplug';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { useSquareSignIn } from '../hooks/useSquareSignIn';

const FIRST_SIGN_IN = {
  icon: CreditCard,
  title: 'See who has paid',
  message:
    'Show Square payments on your customers’ cards. Vanbook never changes anything in Square.',
  buttonLabel: 'Connect Square',
};

const REPEAT_SIGN_IN = {
  icon: Unplug,
  tone: 'warning',
  title: 'Sign in to Square again',
  message: 'Your Square sign-in has ended. Your links and saved payments are still here.',
  buttonLabel: 'Reconnect Square',
};

export function SignInView({ header, isReconnect }) {
  const { isConnecting, notice, connect } = useSquareSignIn();
  const { buttonLabel, ...content } = isReconnect ? REPEAT_SIGN_IN : FIRST_SIGN_IN;
  const footer = (
    <Button
      label={isConnecting ? 'Connecting…' : buttonLabel}
      isBusy={isConnecting}
      onPress={connect}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      {notice && <Notice {...notice} />}
      <EmptyState {...content} />
    </Screen>
  );
}
