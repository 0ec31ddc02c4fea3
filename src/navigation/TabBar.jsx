import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStylesHook } from '../theme/createStylesHook';
import { PILL_RADIUS } from '../theme/metrics';

const MAX_DISPLAYED_COUNT = 99;
const MAX_LABEL_SCALE = 1.3;

function TabButton({ tab, isActive, overdueCount, onPress }) {
  const styles = useStyles();
  return (
    <Touchable
      role="tab"
      aria-label={overdueCount > 0 ? `${tab.label}, ${overdueCount} overdue` : tab.label}
      aria-selected={isActive}
      onPress={onPress}
      style={styles.tab}
    >
      {/* Android drops the borderRadius of a flattened view that later gains a background. */}
      <View collapsable={false} style={[styles.indicator, isActive && styles.activeIndicator]}>
        <Icon icon={tab.icon} size={22} color={isActive ? 'accent' : 'textMuted'} />
        {overdueCount > 0 && (
          <View style={styles.count}>
            <AppText variant="tiny" color="onDanger" allowFontScaling={false}>
              {overdueCount > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : overdueCount}
            </AppText>
          </View>
        )}
      </View>
      <AppText
        variant="tiny"
        color={isActive ? 'text' : 'textMuted'}
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
      >
        {tab.label}
      </AppText>
    </Touchable>
  );
}

export function TabBar({ tabs, activeKey, overdueCountByKey, onSelect }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {tabs.map(tab => (
        <TabButton
          key={tab.key}
          tab={tab}
          isActive={tab.key === activeKey}
          overdueCount={overdueCountByKey[tab.key]}
          onPress={() => onSelect(tab.key)}
        />
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth, tones }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 8, paddingBottom: 6 },
  indicator: {
    width: 58,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 15,
  },
  activeIndicator: tones.accent.container,
  count: {
    position: 'absolute',
    top: -4,
    left: 34,
    minWidth: 19,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: PILL_RADIUS,
    backgroundColor: colors.danger,
  },
}));
