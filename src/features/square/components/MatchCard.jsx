import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getCustomerName } from '../../../utils/customerName';
import { joinPresent } from '../../../utils/text';
import { getMatchReason } from '../utils/labels';
import { PersonSummary } from './PersonSummary';
import { RowButtons } from './RowButtons';

function Comparison({ profile }) {
  const isCompact = useIsCompactLayout();
  const { candidates } = profile;
  const isSamePhone = candidates.some(candidate => candidate.isSamePhone);
  const isSameEmail = candidates.some(candidate => candidate.isSameEmail);
  const listSharedFields = person => [isSamePhone && person.phone, isSameEmail && person.email];
  const columnStyle = !isCompact && styles.column;
  const isSingle = candidates.length === 1;

  return (
    <>
      {isSingle ? (
        <Badge icon={isSamePhone ? Phone : Mail} label={getMatchReason(candidates[0])} />
      ) : (
        <Badge icon={Users} tone="warning" label="Several customers fit" />
      )}
      <View style={[styles.comparison, !isCompact && styles.sideBySide]}>
        <PersonSummary
          caption="In Square"
          name={getCustomerName(profile)}
          details={listSharedFields(profile)}
          style={columnStyle}
        />
        <PersonSummary
          caption="In Vanbook"
          name={
            isSingle
              ? getCustomerName(candidates[0])
              : `${getCustomerName(candidates[0])} or ${candidates.length > 2 ? 'others' : getCustomerName(candidates[1])}`
          }
          details={isSingle ? listSharedFields(candidates[0]) : []}
          style={columnStyle}
        />
      </View>
      {isSingle && candidates[0].hasOtherProfile ? (
        <AppText variant="detail" color="warning">
          Another Square customer fits too. Confirm the right one.
        </AppText>
      ) : null}
    </>
  );
}

/** A Square profile beside the customers that share its phone or email. */
export function MatchCard({ row: profile, actions }) {
  // The list reuses this component for other rows, so the state holds the id.
  const [choosingProfileId, setChoosingProfileId] = useState(null);
  const { candidates } = profile;
  const name = getCustomerName(profile);
  const mainButton =
    candidates.length === 1
      ? { label: 'Confirm', onPress: () => actions.link(profile, candidates[0]) }
      : { label: 'Choose', onPress: () => setChoosingProfileId(profile.id) };

  return (
    <Card style={styles.card}>
      <Comparison profile={profile} />
      <RowButtons
        name={name}
        buttons={[
          { label: 'Skip', onPress: () => actions.skip(profile) },
          { label: 'Import', onPress: () => actions.importProfile(profile) },
          { ...mainButton, variant: 'primary' },
        ]}
      />
      {choosingProfileId === profile.id && (
        <ActionSheet
          title="Which customer is this?"
          subtitle={joinPresent([`In Square: ${name}`, profile.phone, profile.email], ' · ')}
          actions={candidates.map(candidate => ({
            key: candidate.id,
            icon: candidate.isSamePhone ? Phone : Mail,
            title: getCustomerName(candidate),
            subtitle: joinPresent([getMatchReason(candidate), candidate.address], ' · '),
            onPress: () => actions.link(profile, candidate),
          }))}
          onClose={() => setChoosingProfileId(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 10 },
  comparison: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
