import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Touchable } from '../../../components/Touchable';

/** The caption, between arrows that serve those who cannot swipe. */
export function PhotoViewerFooter({ caption, index, photoCount, onIndexChange, onEditCaption }) {
  const renderArrow = (icon, label, targetIndex) => (
    <IconButton
      isPlain
      icon={icon}
      label={label}
      color="onMedia"
      disabled={targetIndex < 0 || targetIndex >= photoCount}
      onPress={() => onIndexChange(targetIndex)}
    />
  );

  return (
    <View style={styles.footer}>
      {photoCount > 1 && renderArrow(ChevronLeft, 'Previous photo', index - 1)}
      <Touchable
        aria-label={caption ? `Edit caption, ${caption}` : 'Add a caption'}
        onPress={onEditCaption}
        style={styles.caption}
      >
        <Icon icon={Pencil} size={16} color="accentOnPanel" />
        <AppText
          color={caption ? 'onMedia' : 'accentOnPanel'}
          numberOfLines={3}
          style={styles.captionText}
        >
          {caption ?? 'Add a caption'}
        </AppText>
      </Touchable>
      {photoCount > 1 && renderArrow(ChevronRight, 'Next photo', index + 1)}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center', padding: 8 },
  caption: {
    flex: 1,
    // Holds three lines, so that the photo keeps its size from one caption to the next.
    minHeight: 88,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 8,
  },
  captionText: { flexShrink: 1 },
});
