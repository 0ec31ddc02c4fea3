import { StyleSheet, View } from 'react-native';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { AppText } from './AppText';
import { IconTile } from './IconTile';

/** A centred icon, title and message. `children` are the buttons for the next step. */
export function EmptyState({ icon, tone, title, message, children }) {
  const isCompact = useIsCompactLayout();
  return (
    <View style={[styles.container, isCompact && styles.compact]}>
      {icon && <IconTile icon={icon} tone={tone} size={isCompact ? 64 : 104} />}
      <AppText role="heading" variant="heading" style={[styles.text, styles.title]}>
        {title}
      </AppText>
      <AppText color="textMuted" style={styles.text}>
        {message}
      </AppText>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 8, padding: 24 },
  compact: { paddingHorizontal: 4, paddingVertical: 12 },
  text: { maxWidth: '100%', textAlign: 'center' },
  title: { marginTop: 12 },
  actions: { alignSelf: 'stretch', gap: 12, marginTop: 16 },
});
