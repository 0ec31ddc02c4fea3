import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createStylesHook } from '../theme/createStylesHook';
import { Icon } from './Icon';

/** Only the drawn box. CheckboxRow is the control. */
export function Checkbox({ isChecked }) {
  const styles = useStyles();
  return (
    <View style={[styles.box, isChecked && styles.checked]}>
      {isChecked && <Icon icon={Check} size={18} color="onSuccess" strokeWidth={2.5} />}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  box: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.inputBorder,
  },
  checked: { borderColor: colors.success, backgroundColor: colors.success },
}));
