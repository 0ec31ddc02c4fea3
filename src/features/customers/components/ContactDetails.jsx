import Mail from 'lucide-react-native/icons/mail';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';

const DETAILS = [
  { fieldName: 'phone', icon: Phone },
  { fieldName: 'email', icon: Mail },
  { fieldName: 'address', icon: MapPin },
  { fieldName: 'notes', icon: StickyNote },
];

export function ContactDetails({ customer }) {
  const details = DETAILS.filter(({ fieldName }) => customer[fieldName]);
  return (
    <Card style={styles.card}>
      {details.length === 0 && (
        <AppText color="textMuted">No contact details yet. Tap the pencil to add them.</AppText>
      )}
      {details.map(({ fieldName, icon }) => (
        <View key={fieldName} style={styles.row}>
          <View style={styles.icon}>
            <Icon icon={icon} size={18} color="textMuted" />
          </View>
          <AppText selectable style={styles.value}>
            {customer[fieldName]}
          </AppText>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 8 },
  row: { flexDirection: 'row', gap: 12 },
  icon: { paddingTop: 3 },
  value: { flex: 1, minWidth: 0 },
});
