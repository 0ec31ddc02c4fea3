import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Avatar } from '../../../components/Avatar';
import { Card } from '../../../components/Card';
import { DueBadge } from '../../../components/DueBadge';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import { getCustomerName } from '../../../utils/customerName';
import { getDueStatus } from '../../../utils/dueDates';
import { joinPresent } from '../../../utils/text';

/** `showsLaterDueDate` also shows a due date that is too far off for a badge. */
export const CustomerRow = memo(function CustomerRow({ customer, showsLaterDueDate }) {
  const navigation = useNavigation();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { formatDate, formatDueLabel } = useFormatters();
  const { id, phone, address, lastJobDate, nextDueDate, earlierServices } = customer;

  const name = getCustomerName(customer);
  const street = address?.split(/[,\n]/)[0];
  const contactLine = isCompact ? (phone ?? street) : joinPresent([phone, street], ' · ');
  const lastJobLine = lastJobDate ? `Last job ${formatDate(lastJobDate)}` : 'No jobs yet';
  const needsAttention = dueDate => dueDate !== null && getDueStatus(dueDate, today) !== 'later';
  const dueServices = earlierServices.filter(service => needsAttention(service.dueDate));
  const laterDueLine =
    showsLaterDueDate && nextDueDate && !needsAttention(nextDueDate)
      ? `Due ${formatDate(nextDueDate)}`
      : null;
  const spokenParts = [
    name,
    contactLine,
    lastJobLine,
    laterDueLine,
    needsAttention(nextDueDate) && formatDueLabel(nextDueDate),
    ...dueServices.map(service => `${service.name} ${formatDueLabel(service.dueDate)}`),
  ];

  return (
    <Card
      aria-label={joinPresent(spokenParts, ', ')}
      onPress={() => navigation.navigate('Customer', { customerId: id })}
      style={styles.card}
    >
      {!isCompact && <Avatar name={name} />}
      <View style={styles.text}>
        <AppText variant="name">{name}</AppText>
        {contactLine ? (
          <AppText variant="detail" color="textMuted">
            {contactLine}
          </AppText>
        ) : null}
        <View style={styles.statusRow}>
          <AppText variant="detail" color="textMuted">
            {lastJobLine}
          </AppText>
          <DueBadge dueDate={nextDueDate} />
          {laterDueLine && <AppText variant="detailStrong">{laterDueLine}</AppText>}
        </View>
        {dueServices.map((service, index) => (
          <View key={index} style={styles.service}>
            <DueBadge dueDate={service.dueDate} serviceName={service.name} />
          </View>
        ))}
      </View>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
  text: { flex: 1, gap: 1 },
  statusRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: 8,
    rowGap: 4,
  },
  service: { marginTop: 4 },
});
