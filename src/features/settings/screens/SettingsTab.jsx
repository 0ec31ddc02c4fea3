import { useNavigation } from '@react-navigation/native';
import FileDown from 'lucide-react-native/icons/file-down';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Shield from 'lucide-react-native/icons/shield';
import Store from 'lucide-react-native/icons/store';
import { ListRow } from '../../../components/ListRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { SectionHeader } from '../../../components/SectionHeader';
import { TabHeader } from '../../../components/TabHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useProfile } from '../../../hooks/useProfile';
import { BackupSettingsRow } from '../../backup/components/BackupSettingsRow';
import { CalendarSettingsRow } from '../../calendar/components/CalendarSettingsRow';
import { getTrade } from '../../onboarding/utils/trades';
import { useListServiceTypesQuery } from '../../serviceTypes/api/serviceTypesApi';
import { SquareSettingsRow } from '../../square/components/SquareSettingsRow';
import { AppearanceCard } from '../components/AppearanceCard';

export function SettingsTab() {
  const navigation = useNavigation();
  const profile = useProfile();
  const { formatCount } = useFormatters();
  const { data: serviceTypes } = useListServiceTypesQuery();
  const trade = getTrade(profile.trade);
  const activeTypes = serviceTypes?.filter(serviceType => !serviceType.archived);

  return (
    <Screen isTab header={<TabHeader title="Settings" />}>
      <AppearanceCard />
      <SectionHeader title="Your work" />
      <RowGroup>
        <ListRow
          icon={trade.icon}
          title="Profession setup"
          subtitle={`${trade.label} · every ${formatCount(profile.defaultIntervalDays, 'day')}`}
          onPress={() => navigation.navigate('ProfessionSetup')}
        />
        <ListRow
          icon={ListChecks}
          title="Service types"
          subtitle={activeTypes && formatCount(activeTypes.length, 'type')}
          onPress={() => navigation.navigate('ServiceTypes')}
        />
        <CalendarSettingsRow />
        <ListRow
          icon={Store}
          title="Business details"
          subtitle={profile.businessName ?? 'Your name and phone on job reports'}
          onPress={() => navigation.navigate('BusinessDetails')}
        />
      </RowGroup>
      <SectionHeader title="Your records" />
      <RowGroup>
        <BackupSettingsRow />
        <SquareSettingsRow />
        <ListRow
          icon={FileDown}
          title="Import and export"
          subtitle="Spreadsheet or phone contacts"
          onPress={() => navigation.navigate('ImportExport')}
        />
        <ListRow
          icon={Shield}
          title="Privacy"
          subtitle="What leaves your phone, and when"
          onPress={() => navigation.navigate('Privacy')}
        />
      </RowGroup>
    </Screen>
  );
}
