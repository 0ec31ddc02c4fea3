import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Divider } from '../../../components/Divider';
import { DueBadge } from '../../../components/DueBadge';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';
import { useContactLinks } from '../../../hooks/useContactLinks';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { useToday } from '../../../hooks/useToday';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CARD_RADIUS } from '../../../theme/metrics';
import { getCustomerName } from '../../../utils/customerName';
import { getServiceName } from '../../../utils/serviceName';
import { DateTile } from './DateTile';

/** One slice of a section's card. `isFirst` and `isLast` round its corners. */
export const DueEntryRow = memo(function DueEntryRow({
  entry,
  isFirst,
  isLast,
  onOpenCustomer,
  onOpenActions,
}) {
  const styles = useStyles();
  const today = useToday();
  const isCompact = useIsCompactLayout();
  const { startCall } = useContactLinks();
  const { formatDate, formatDueLabel } = useFormatters();
  const customerName = getCustomerName(entry);
  const serviceName = getServiceName(entry);
  const hasBadge = entry.dueDate <= today;
  const dueLabel = hasBadge ? formatDueLabel(entry.dueDate) : `due ${formatDate(entry.dueDate)}`;

  return (
    <View style={[styles.slice, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider />}
      <View style={styles.row}>
        <Touchable
          aria-label={`${customerName}, ${serviceName}, ${dueLabel}`}
          onPress={() => onOpenCustomer(entry.customerId)}
          style={styles.summary}
        >
          {!isCompact && <DateTile date={entry.dueDate} />}
          <View style={styles.text}>
            <AppText variant="name">{customerName}</AppText>
            <AppText variant="detail" color="textMuted">
              {serviceName}
            </AppText>
            {isCompact && !hasBadge && (
              <AppText variant="detailStrong">{formatDate(entry.dueDate)}</AppText>
            )}
            {hasBadge && <DueBadge dueDate={entry.dueDate} />}
          </View>
        </Touchable>
        {entry.phone && !isCompact ? (
          <IconButton
            icon={Phone}
            color="accent"
            label={`Call ${customerName}`}
            onPress={() => startCall(entry.phone)}
          />
        ) : null}
        <IconButton
          isPlain
          icon={EllipsisVertical}
          color="textMuted"
          label={`Actions for ${customerName}, ${serviceName}`}
          onPress={() => onOpenActions(entry)}
        />
      </View>
    </View>
  );
});

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  slice: {
    paddingHorizontal: 14,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: borderWidth,
    borderRightWidth: borderWidth,
  },
  first: {
    borderTopWidth: borderWidth,
    borderTopLeftRadius: CARD_RADIUS,
    borderTopRightRadius: CARD_RADIUS,
  },
  last: {
    borderBottomWidth: borderWidth,
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
  },
  row: { flexDirection: 'row', alignItems: 'center', marginRight: -14 },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: 10,
    paddingRight: 8,
  },
  text: { flex: 1, gap: 2 },
}));
