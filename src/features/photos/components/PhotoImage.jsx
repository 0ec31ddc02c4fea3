import { Image } from 'expo-image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { useServices } from '../../../hooks/useServices';
import { createStylesHook } from '../../../theme/createStylesHook';
import { FIELD_RADIUS } from '../../../theme/metrics';
import { useGetPhotoDirectoryUriQuery } from '../api/photosApi';

/**
 * The photo file `fileName` as a thumbnail, or a placeholder when it cannot be read. `style` sets
 * the size. `isFullSize` keeps every pixel for zooming.
 */
export function PhotoImage({ fileName, label, isFullSize = false, style }) {
  const styles = useStyles();
  const { files } = useServices();
  const { data: directoryUri } = useGetPhotoDirectoryUriQuery();
  // A list reuses this component for another file, so the failure is stored with its name.
  const [failedFileName, setFailedFileName] = useState(null);
  const isMissing = failedFileName === fileName;

  return (
    <View
      accessible={Boolean(label)}
      role={label ? 'img' : undefined}
      aria-label={label && isMissing ? `${label}, missing` : label}
      style={[styles.frame, !isFullSize && styles.thumbnail, style]}
    >
      {isMissing && (
        <Icon
          icon={ImageOff}
          size={isFullSize ? 48 : 24}
          color={isFullSize ? 'onMedia' : 'textMuted'}
        />
      )}
      {isMissing && isFullSize && <AppText color="onMedia">This photo is missing</AppText>}
      {!isMissing && directoryUri ? (
        <Image
          accessibilityLabel=""
          source={files.getImageSource(files.joinPath(directoryUri, fileName))}
          recyclingKey={fileName}
          allowDownscaling={!isFullSize}
          cachePolicy="memory"
          contentFit="cover"
          onError={() => setFailedFileName(fileName)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, isHighContrast, surface }) => ({
  frame: { alignItems: 'center', justifyContent: 'center', gap: 12, overflow: 'hidden' },
  thumbnail: {
    borderRadius: FIELD_RADIUS,
    ...(isHighContrast ? surface : { backgroundColor: colors.border }),
  },
}));
