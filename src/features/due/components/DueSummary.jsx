import { View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { useFormatters } from '../../../hooks/useFormatters';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { createStylesHook } from '../../../theme/createStylesHook';
import { CARD_RADIUS, FIELD_RADIUS, MIN_TARGET_SIZE } from '../../../theme/metrics';
import { LABELS_BY_STATUS } from '../utils/dueSections';

const COUNT_COLORS_BY_STATUS = {
  overdue: 'dangerOnPanel',
  soon: 'warningOnPanel',
  later: 'onPanel',
};

/** The three counts. Pressing one selects its status, and pressing it again selects null. */
export function DueSummary({ counts, selectedStatus, onSelectStatus }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const { formatNumber } = useFormatters();
  return (
    <View style={[styles.panel, !isCompact && styles.columns]}>
      {Object.entries(LABELS_BY_STATUS).map(([status, label]) => {
        const isSelected = status === selectedStatus;
        return (
          <Touchable
            key={status}
            role="checkbox"
            aria-label={`Show only ${label}, ${counts[status]}`}
            aria-checked={isSelected}
            onPress={() => onSelectStatus(isSelected ? null : status)}
            style={[
              styles.count,
              isCompact ? styles.countRow : styles.countColumn,
              isSelected && styles.selected,
            ]}
          >
            <AppText
              variant={isCompact ? 'heading' : 'title'}
              color={counts[status] > 0 ? COUNT_COLORS_BY_STATUS[status] : 'onPanel'}
            >
              {formatNumber(counts[status])}
            </AppText>
            <AppText variant="detail" color="onPanel">
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  panel: { padding: 6, borderRadius: CARD_RADIUS, backgroundColor: colors.panel },
  columns: { flexDirection: 'row' },
  count: {
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 8,
    borderRadius: FIELD_RADIUS,
    borderWidth: 2,
    borderColor: colors.panel,
  },
  countColumn: { flexGrow: 1, paddingVertical: 7 },
  countRow: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between' },
  selected: { borderColor: colors.onPanel },
}));
