import { useRef } from 'react';
import { ScrollView } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { GUTTER, PILL_RADIUS } from '../theme/metrics';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 40;
const VERTICAL_HIT_SLOP = 4;

/**
 * A single choice among `options`, each `{ value, label }`. The row scrolls to the screen's edges,
 * so its parent must have GUTTER padding.
 */
export function ChipRow({ label, options, value, onChange }) {
  const styles = useStyles();
  const scrollViewRef = useRef(null);

  function revealChip({ nativeEvent: { layout } }) {
    scrollViewRef.current?.scrollTo({ x: Math.max(0, layout.x - 3 * GUTTER), animated: false });
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      role="radiogroup"
      aria-label={label}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hitSlop={VERTICAL_HIT_SLOP}
            onLayout={event => isSelected && revealChip(event)}
            onPress={() => onChange(option.value)}
            style={[styles.chip, isSelected && styles.selected]}
          >
            <AppText variant="detailStrong" color={isSelected ? 'onPrimary' : 'text'}>
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ colors, surface }) => ({
  scrollView: {
    flexGrow: 0,
    flexShrink: 0,
    marginHorizontal: -GUTTER,
    marginVertical: -VERTICAL_HIT_SLOP,
  },
  content: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: VERTICAL_HIT_SLOP },
  chip: {
    ...surface,
    minHeight: CHIP_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: 16,
    borderRadius: PILL_RADIUS,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
