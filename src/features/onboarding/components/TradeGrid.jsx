import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { ChoiceTile } from '../../../components/ChoiceTile';
import { Icon } from '../../../components/Icon';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';
import { getTrade, TRADE_KEYS } from '../utils/trades';

function TradeTile({ tradeKey, isSelected, isFullWidth, onPress }) {
  const { label, icon } = getTrade(tradeKey);
  return (
    <ChoiceTile
      label={label}
      isSelected={isSelected}
      onPress={onPress}
      style={isFullWidth ? styles.fullWidth : styles.halfWidth}
    >
      {color => (
        <>
          <Icon icon={icon} size={28} color={isSelected ? color : 'accent'} />
          <AppText variant="name" color={color} style={styles.label}>
            {label}
          </AppText>
          {isSelected && (
            <View style={styles.check}>
              <Icon icon={CircleCheck} size={24} color={color} />
            </View>
          )}
        </>
      )}
    </ChoiceTile>
  );
}

export function TradeGrid({ control }) {
  const { field } = useController({ control, name: 'trade' });
  const isCompact = useIsCompactLayout();
  return (
    <View role="radiogroup" aria-label="Trade" style={styles.grid}>
      {TRADE_KEYS.map(tradeKey => (
        <TradeTile
          key={tradeKey}
          tradeKey={tradeKey}
          isSelected={tradeKey === field.value}
          isFullWidth={isCompact || tradeKey === 'other'}
          onPress={() => field.onChange(tradeKey)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  halfWidth: { flexGrow: 1, flexBasis: '45%', gap: 10 },
  fullWidth: { width: '100%', flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flexShrink: 1 },
  check: { position: 'absolute', top: 16, right: 14 },
});
