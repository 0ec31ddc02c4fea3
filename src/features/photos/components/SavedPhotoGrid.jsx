import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GUTTER } from '../../../theme/metrics';
import { useDeletePhotoMutation, useUpdatePhotoCaptionMutation } from '../api/photosApi';
import { PhotoThumbnail } from './PhotoThumbnail';
import { PhotoViewer } from './PhotoViewer';

const COLUMN_COUNT = 3;
const GAP = 8;

/** A saved note's `photos`, which must not be empty. A change in the viewer is saved at once. */
export function SavedPhotoGrid({ photos }) {
  const windowSize = useWindowDimensions();
  const [gridWidth, setGridWidth] = useState(windowSize.width - 2 * GUTTER);
  const [viewerIndex, setViewerIndex] = useState(null);
  const [updatePhotoCaption] = useUpdatePhotoCaptionMutation();
  const [deletePhoto] = useDeletePhotoMutation();
  const size = Math.floor((gridWidth - (COLUMN_COUNT - 1) * GAP) / COLUMN_COUNT);

  return (
    <View style={styles.grid} onLayout={event => setGridWidth(event.nativeEvent.layout.width)}>
      {photos.map((photo, index) => (
        <PhotoThumbnail
          key={photo.id}
          photo={photo}
          index={index}
          size={Math.max(0, size)}
          onPress={() => setViewerIndex(index)}
        />
      ))}
      {viewerIndex !== null && (
        <PhotoViewer
          photos={photos}
          initialIndex={viewerIndex}
          onCaptionChange={({ id }, caption) => updatePhotoCaption({ id, caption }).unwrap()}
          onDelete={photo => deletePhoto(photo).unwrap()}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP } });
