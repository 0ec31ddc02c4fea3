import { StyleSheet } from 'react-native';
import { SectionHeader } from '../../../components/SectionHeader';
import { useFormatters } from '../../../hooks/useFormatters';
import { useToday } from '../../../hooks/useToday';
import { LABELS_BY_STATUS } from '../utils/dueSections';

/** `sectionKey` is 'overdue', 'soon' or a month (YYYY-MM). */
export function DueSectionHeader({ sectionKey, entryCount }) {
  const today = useToday();
  const { formatCount, formatDateParts } = useFormatters();

  function formatMonth(month) {
    const year = month.slice(0, 4) === today.slice(0, 4) ? undefined : 'numeric';
    const monthName = formatDateParts(`${month}-01`, { month: 'long', year });
    return today.startsWith(month) ? `Later in ${monthName}` : monthName;
  }

  return (
    <SectionHeader
      title={LABELS_BY_STATUS[sectionKey] ?? formatMonth(sectionKey)}
      detail={entryCount && formatCount(entryCount, 'job')}
      style={styles.header}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingTop: 18, paddingBottom: 10 } });
