import { StyleSheet, View } from 'react-native';
import { useServices } from '../hooks/useServices';
import { joinPresent } from '../utils/text';
import { AppText } from './AppText';
import { Checkbox } from './Checkbox';
import { DetailText } from './DetailText';
import { Touchable } from './Touchable';

export function CheckboxRow({ label, detail, isChecked, onChange }) {
  const { haptics } = useServices();

  function handlePress() {
    haptics.playLightImpact();
    onChange(!isChecked);
  }

  return (
    <Touchable
      role="checkbox"
      aria-label={joinPresent([label, detail], ', ')}
      aria-checked={isChecked}
      onPress={handlePress}
      style={styles.row}
    >
      <Checkbox isChecked={isChecked} />
      <View style={styles.text}>
        <AppText>{label}</AppText>
        <DetailText text={detail} />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1 },
});
