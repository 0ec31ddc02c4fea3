import { StyleSheet, View } from 'react-native';
import { GUTTER } from '../theme/metrics';
import { AppText } from './AppText';
import { DetailText } from './DetailText';

export function TabHeader({ title, subtitle }) {
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <DetailText text={subtitle} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 8 },
});
