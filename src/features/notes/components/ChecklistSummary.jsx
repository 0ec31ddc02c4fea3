import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RowGroup } from '../../../components/RowGroup';
import { SectionHeader } from '../../../components/SectionHeader';
import { describeChecklistProgress } from '../utils/checklist';

/** A saved note's checklist, read-only. */
export function ChecklistSummary({ checklist }) {
  return (
    <>
      <SectionHeader title="Checklist" detail={describeChecklistProgress(checklist)} />
      <RowGroup>
        {checklist.map(({ label, done }, index) => (
          <View
            key={index}
            accessible
            aria-label={`${label}, ${done ? 'done' : 'not done'}`}
            style={styles.row}
          >
            <Icon icon={done ? CircleCheck : Circle} color={done ? 'success' : 'inputBorder'} />
            <AppText color={done ? 'text' : 'textMuted'} style={styles.label}>
              {label}
            </AppText>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 11 },
  label: { flex: 1 },
});
