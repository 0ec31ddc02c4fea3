import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { GUTTER, MIN_TARGET_SIZE } from '../../../theme/metrics';

export function StepHeader({ stepNumber, stepCount, onBack }) {
  return (
    <View style={styles.header}>
      {onBack && <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />}
      <ProgressBar
        label={`Step ${stepNumber} of ${stepCount}`}
        fraction={stepNumber / stepCount}
        style={styles.bar}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    marginHorizontal: GUTTER,
    marginVertical: 4,
  },
  bar: { flex: 1 },
});
