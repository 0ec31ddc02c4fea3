import { useCallback, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';
import { GUTTER } from '../../../theme/metrics';
import { PhotoImage } from './PhotoImage';

const MAX_ZOOM_SCALE = 5;

// The visible photo and its two neighbours.
const MOUNTED_PHOTO_COUNT = 3;

const getPhotoId = photo => photo.id;

/** Swipe, pinch and double-tap zoom over `photos`. `ref.setIndex(index)` shows another photo. */
export function PhotoPager({ ref, photos, initialIndex, onIndexChange }) {
  const windowSize = useWindowDimensions();
  const [size, setSize] = useState(windowSize);

  const renderPhoto = useCallback(
    photo => (
      <PhotoImage
        isFullSize
        fileName={photo.fileName}
        style={fitContainer(photo.width / photo.height, size)}
      />
    ),
    [size],
  );

  return (
    <View style={styles.pager} onLayout={event => setSize(event.nativeEvent.layout)}>
      <Gallery
        // Gallery keeps its scroll offset when an item is removed, so a deletion remounts it.
        key={photos.length}
        ref={ref}
        data={photos}
        keyExtractor={getPhotoId}
        renderItem={renderPhoto}
        initialIndex={initialIndex}
        onIndexChange={onIndexChange}
        gap={GUTTER}
        maxScale={MAX_ZOOM_SCALE}
        windowSize={MOUNTED_PHOTO_COUNT}
      />
    </View>
  );
}

const styles = StyleSheet.create({ pager: { flex: 1, overflow: 'hidden' } });
