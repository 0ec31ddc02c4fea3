import { StyleSheet, View } from 'react-native';
import { AppText } from './AppText';
import { DetailText } from './DetailText';

export function SectionHeader({ title, detail, style }) {
  return (
    <View style={[styles.header, style]}>
      <AppText role="heading" variant="section" style={styles.title}>
        {title}
      </AppText>
      <DetailText text={detail} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: 12,
    paddingTop: 6,
  },
  title: { flexShrink: 1 },
});
