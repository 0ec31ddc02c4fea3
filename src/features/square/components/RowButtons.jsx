import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { useIsCompactLayout } from '../../../hooks/useIsCompactLayout';

/** Each of `buttons` holds Button's props. Screen readers hear `name` after each label. */
export function RowButtons({ name, buttons }) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={styles.row}>
      {buttons.map(button => (
        <Button
          key={button.label}
          isSmall
          variant="secondary"
          aria-label={`${button.label} ${name}`}
          {...button}
          style={[styles.button, isCompact && styles.compactButton]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  button: { flexGrow: 1, flexBasis: '30%', paddingHorizontal: 6 },
  compactButton: { flexBasis: '40%' },
});
