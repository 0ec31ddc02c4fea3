import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Navigation from 'lucide-react-native/icons/navigation';
import Phone from 'lucide-react-native/icons/phone';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** Call, Text, Email and Directions, each hidden when its field is empty. */
export function ContactActions({ customer: { phone, email, address } }) {
  const isCompact = useIsCompactLayout();
  const { startCall, composeText, composeEmail, openDirections } = useContactLinks();
  const actions = [
    { label: 'Call', icon: Phone, value: phone, open: startCall },
    { label: 'Text', icon: MessageSquare, value: phone, open: composeText },
    { label: 'Email', icon: Mail, value: email, open: composeEmail },
    { label: 'Directions', icon: Navigation, value: address, open: openDirections },
  ].filter(action => action.value);

  if (actions.length === 0) {
    return null;
  }
  return (
    <View style={styles.row}>
      {actions.map(({ label, icon, value, open }) => (
        <Card
          key={label}
          aria-label={label}
          onPress={() => open(value)}
          style={[styles.action, isCompact && styles.halfWidth]}
        >
          <Icon icon={icon} size={22} color="accent" />
          <AppText variant="captionStrong">{label}</AppText>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  action: {
    flexGrow: 1,
    flexBasis: '21%',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
    paddingVertical: 11,
  },
  halfWidth: { flexBasis: '45%' },
});
