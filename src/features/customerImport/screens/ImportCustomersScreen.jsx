import Lock from 'lucide-react-native/icons/lock';
import { AppText } from '../../../components/AppText';
import { Notice } from '../../../components/Notice';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { ImportSources } from '../components/ImportSources';

export function ImportCustomersScreen() {
  return (
    <Screen header={<ScreenHeader title="Import customers" />}>
      <AppText role="heading" variant="heading">
        Where is your list now?
      </AppText>
      <AppText color="textMuted">You check everyone before they are added.</AppText>
      <ImportSources />
      <Notice icon={Lock} message="Your list never leaves this phone." />
    </Screen>
  );
}
