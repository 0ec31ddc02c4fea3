import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';
import { joinPresent } from '../utils/text';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Touchable } from './Touchable';

const CHEVRON = <Icon icon={ChevronRight} color="textMuted" />;

/** A pressable row of a RowGroup. `trailing` replaces the chevron; null removes it. */
export function ListRow({ icon, tone, title, subtitle, trailing = CHEVRON, ...touchableProps }) {
  return (
    <Touchable
      aria-label={joinPresent([title, subtitle], ', ')}
      {...touchableProps}
      style={styles.row}
    >
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={styles.text}>
        <AppText color={tone === 'danger' ? 'danger' : 'text'}>{title}</AppText>
        <DetailText text={subtitle} />
      </View>
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 58, flexDirection: 'row', alignItems: 'center', gap: 12, paddingVertical: 8 },
  text: { flex: 1 },
});
