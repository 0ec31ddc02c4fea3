import Calendar from 'lucide-react-native/icons/calendar';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Lock from 'lucide-react-native/icons/lock';
import Share from 'lucide-react-native/icons/share-2';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { IconTile } from '../../../components/IconTile';
import { Notice } from '../../../components/Notice';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SectionHeader } from '../../../components/SectionHeader';
import { SwitchRow } from '../../../components/SwitchRow';
import { useProfile } from '../../../hooks/useProfile';
import { useUpdateSetting } from '../../../hooks/useUpdateSetting';

const DISCLOSURES = [
  {
    icon: Calendar,
    title: 'Calendar reminders',
    text: 'Each one holds the service, the customer’s name and a random reference. Your calendar may sync it to its own account.',
  },
  {
    icon: Share,
    title: 'Files you share',
    text: 'Backups, reports, photos and spreadsheets go only where you send them. They have no password.',
  },
  {
    icon: Smartphone,
    title: 'Your phone’s own backup',
    text: 'An iPhone’s iCloud or computer backup can include your records. Android’s cloud backup doesn’t.',
  },
  {
    icon: CreditCard,
    title: 'Square',
    text: 'If you connect it, Vanbook reads customers and payments over an encrypted link. It never uploads yours.',
  },
];

export function PrivacyScreen() {
  const { analyticsOptOut } = useProfile();
  const updateSetting = useUpdateSetting();
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      <Notice
        tone="success"
        icon={Lock}
        message="Vanbook has no account and no server. Your records stay on this phone."
      />
      <RowGroup>
        <SwitchRow
          title="Opt out of analytics"
          subtitle="Vanbook sends no analytics, whether this is on or off."
          value={analyticsOptOut}
          onChange={value => updateSetting({ analyticsOptOut: value })}
        />
      </RowGroup>
      <SectionHeader title="What can leave your phone" />
      <RowGroup>
        {DISCLOSURES.map(({ icon, title, text }) => (
          <View key={title} style={styles.row}>
            <IconTile icon={icon} />
            <View style={styles.text}>
              <AppText>{title}</AppText>
              <AppText variant="detail" color="textMuted">
                {text}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1 },
});
