import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getCustomerName } from '../../../utils/customerName';
import { PersonSummary } from './PersonSummary';
import { RowButtons } from './RowButtons';

function SingleActionCard({ name, details, label, onPress }) {
  const isCompact = useIsCompactLayout();
  return (
    <Card style={[styles.card, !isCompact && styles.sideBySide]}>
      <PersonSummary name={name} details={details} style={!isCompact && styles.summary} />
      <Button
        isSmall
        variant="secondary"
        label={label}
        aria-label={`${label} ${name}`}
        onPress={onPress}
      />
    </Card>
  );
}

export function UnmatchedCard({ row: profile, actions }) {
  const name = getCustomerName(profile);
  return (
    <Card style={styles.card}>
      <PersonSummary name={name} details={[profile.phone, profile.email]} />
      {profile.linkedCustomerName ? (
        <AppText variant="detail" color="warning">
          Same phone or email as {profile.linkedCustomerName}, who is already linked. If they are
          one person, merge them in Square.
        </AppText>
      ) : null}
      <RowButtons
        name={name}
        buttons={[
          { label: 'Skip', onPress: () => actions.skip(profile) },
          { label: 'Import', onPress: () => actions.importProfile(profile) },
        ]}
      />
    </Card>
  );
}

export function LinkedCard({ row: customer, actions }) {
  return (
    <SingleActionCard
      name={getCustomerName(customer)}
      details={[customer.squareName ? `In Square: ${customer.squareName}` : 'Not found in Square']}
      label="Unlink"
      onPress={() => actions.unlink(customer)}
    />
  );
}

export function SkippedCard({ row: profile, actions }) {
  return (
    <SingleActionCard
      name={getCustomerName(profile)}
      details={[profile.phone, profile.email]}
      label="Undo skip"
      onPress={() => actions.unskip(profile)}
    />
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  summary: { flex: 1 },
});
