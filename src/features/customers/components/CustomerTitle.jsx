import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { DueBadge } from '../../../components/DueBadge';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getCustomerName } from '../../../utils/customerName';
import { SquareLinkBadge } from '../../square/components/SquareLinkBadge';

export function CustomerTitle({ customer }) {
  const isCompact = useIsCompactLayout();
  const name = getCustomerName(customer);
  return (
    <View style={styles.row}>
      {!isCompact && <Avatar name={name} isLarge />}
      <View style={styles.text}>
        <AppText role="heading" variant="heading" selectable>
          {name}
        </AppText>
        <View style={styles.badges}>
          <DueBadge dueDate={customer.nextDueDate} />
          <SquareLinkBadge customer={customer} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  text: { flex: 1, gap: 4 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
});
