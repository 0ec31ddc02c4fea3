import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { useGoBack } from '../hooks/useGoBack';
import { GUTTER } from '../theme/metrics';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/** The header of a pushed screen. A form sets `isForm` for a cross. `children` go on the right. */
export function ScreenHeader({ title, isForm = false, onBack, children }) {
  const goBack = useGoBack();
  return (
    <View style={styles.header}>
      <IconButton
        icon={isForm ? X : ChevronLeft}
        label={isForm ? 'Close' : 'Back'}
        onPress={onBack ?? goBack}
      />
      <View style={styles.title}>
        {title ? (
          <AppText role="heading" variant="section" numberOfLines={2}>
            {title}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: GUTTER,
    paddingVertical: 8,
  },
  title: { flex: 1 },
});
