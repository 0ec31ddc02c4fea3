import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createStylesHook } from '../../../theme/createStylesHook';
import { FIELD_RADIUS } from '../../../theme/metrics';
import { getServiceName } from '../../../utils/serviceName';
import { joinPresent, splitWords } from '../../../utils/text';
import { PhotoImage } from '../../photos/components/PhotoImage';
import { describeChecklistProgress } from '../utils/checklist';
import { ChecklistBadge } from './ChecklistBadge';

/** `note` is a row of listHistoryPage. `onPress` receives its id. */
export const HistoryRow = memo(function HistoryRow({ note, onPress }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { formatCount, formatDate } = useFormatters();
  const title = getServiceName(note);
  const excerpt = splitWords(note.excerpt).join(' ');
  const details = [
    formatDate(note.date),
    note.photoCount > 0 && formatCount(note.photoCount, 'photo'),
    note.imported && 'Imported',
  ];
  const progress = note.checklist.length > 0 && describeChecklistProgress(note.checklist);
  const badge = <ChecklistBadge checklist={note.checklist} />;

  return (
    <Card
      aria-label={joinPresent([title, ...details, progress, excerpt], ', ')}
      onPress={() => onPress(note.id)}
      style={[styles.row, isCompact && styles.compactRow]}
    >
      {note.thumbnailFileName ? (
        <PhotoImage fileName={note.thumbnailFileName} label="First photo" style={styles.tile} />
      ) : (
        <View style={[styles.tile, styles.iconTile]}>
          <Icon icon={ClipboardList} size={24} color="accent" />
        </View>
      )}
      <View style={[styles.text, isCompact && styles.compactText]}>
        <View style={styles.titleRow}>
          <AppText variant="name" style={styles.title}>
            {title}
          </AppText>
          {!isCompact && badge}
        </View>
        <AppText variant="detail" color="textMuted">
          {joinPresent(details, isCompact ? '\n' : ' · ')}
        </AppText>
        {excerpt ? (
          <AppText variant="detail" numberOfLines={2}>
            {excerpt}
          </AppText>
        ) : null}
        {isCompact && badge}
      </View>
    </Card>
  );
});

const useStyles = createStylesHook(({ tones }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 12 },
  compactRow: { alignItems: 'flex-start' },
  tile: { width: 64, height: 64, alignSelf: 'flex-start' },
  iconTile: {
    ...tones.accent.container,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: FIELD_RADIUS,
  },
  text: { flex: 1, gap: 1 },
  compactText: { gap: 4 },
  titleRow: { flexDirection: 'row', gap: 8 },
  title: { flex: 1 },
}));
