import { createStylesHook } from '../theme/createStylesHook';
import { Card } from './Card';

/** One option of a radio group. `children(color)` draws it in the theme color that suits its state. */
export function ChoiceTile({ label, isSelected, onPress, style, children }) {
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={[style, isSelected && styles.selected]}
    >
      {children(isSelected ? 'onPrimary' : 'text')}
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
