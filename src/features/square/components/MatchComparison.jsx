import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Badge } from '../../../components/Badge';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getCustomerName } from '../../../utils/customerName';
import { getMatchReason } from '../utils/labels';
import { PersonSummary } from './PersonSummary';

function formatCandidateNames(candidates) {
  const names = candidates.map(getCustomerName);
  return names.length > 2 ? `${names[0]} and others` : names.join(' or ');
}

/** Why `profile` was proposed, and its name beside the names of its candidates. */
export function MatchComparison({ profile }) {
  const isCompact = useIsCompactLayout();
  const { candidates } = profile;
  const onlyCandidate = candidates.length === 1 ? candidates[0] : null;
  const isSamePhone = candidates.some(candidate => candidate.isSamePhone);
  const sharedEmail = candidates.find(candidate => candidate.isSameEmail)?.email;
  const columnStyle = !isCompact && styles.column;

  return (
    <>
      {onlyCandidate ? (
        <Badge icon={isSamePhone ? Phone : Mail} label={getMatchReason(onlyCandidate)} />
      ) : (
        <Badge icon={Users} tone="warning" label="Several customers fit" />
      )}
      <View>
        <View style={[styles.names, !isCompact && styles.sideBySide]}>
          <PersonSummary
            caption="In Square"
            name={getCustomerName(profile)}
            details={[isSamePhone && profile.phone]}
            style={columnStyle}
          />
          <PersonSummary
            caption="In Vanbook"
            name={formatCandidateNames(candidates)}
            details={[isSamePhone && onlyCandidate?.phone]}
            style={columnStyle}
          />
        </View>
        {/* An email is wider than a column, and equal on both sides, so it is shown once. */}
        {sharedEmail ? (
          <AppText variant="detail" color="textMuted">
            {sharedEmail}
          </AppText>
        ) : null}
      </View>
      {onlyCandidate?.hasOtherProfile ? (
        <AppText variant="detail" color="warning">
          Another Square customer fits too. Confirm the right one.
        </AppText>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  names: { gap: 10 },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});
