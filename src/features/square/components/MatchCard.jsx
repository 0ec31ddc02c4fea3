import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionSheet } from '../../../components/ActionSheet';
import { Card } from '../../../components/Card';
import { getCustomerName } from '../../../utils/customerName';
import { joinPresent } from '../../../utils/text';
import { getMatchReason } from '../utils/labels';
import { MatchComparison } from './MatchComparison';
import { RowButtons } from './RowButtons';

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
      <MatchComparison profile={profile} />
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
          subtitle={joinPresent([`In Square: ${name}`, profile.phone, profile.email], '\n')}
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

const styles = StyleSheet.create({ card: { gap: 10 } });
