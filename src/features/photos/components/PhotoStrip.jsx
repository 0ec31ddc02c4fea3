import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { ActivityIndicator, ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { FIELD_RADIUS, GUTTER } from '../../../theme/metrics';
import { useTheme } from '../../../theme/ThemeProvider';
import { PhotoThumbnail } from './PhotoThumbnail';

const TILE_SIZE = 76;

/** The Camera and Gallery buttons, then `photos`, then a spinner for each pending photo. */
export function PhotoStrip({ photos, pendingCount, onCameraPress, onGalleryPress, onPhotoPress }) {
  const { colors, fontScale } = useTheme();
  const size = TILE_SIZE * Math.max(1, fontScale * useWindowDimensions().fontScale);
  const tileStyle = [styles.tile, { width: size, height: size }];

  const renderSourceButton = (icon, label, onPress) => (
    <Card aria-label={label} onPress={onPress} style={tileStyle}>
      <Icon icon={icon} color="accent" size={22} />
      <AppText variant="captionStrong">{label}</AppText>
    </Card>
  );

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {renderSourceButton(Camera, 'Camera', onCameraPress)}
      {renderSourceButton(Images, 'Gallery', onGalleryPress)}
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          index={index}
          size={size}
          onPress={() => onPhotoPress(index)}
        />
      ))}
      {Array.from({ length: pendingCount }, (_, index) => (
        <Card key={index} style={tileStyle}>
          <ActivityIndicator aria-label="Adding photo" color={colors.accent} />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: 8, paddingHorizontal: GUTTER },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    padding: 0,
    borderRadius: FIELD_RADIUS,
  },
});
