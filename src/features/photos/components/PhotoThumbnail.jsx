import { Touchable } from '../../../components/Touchable';
import { joinPresent } from '../../../utils/text';
import { PhotoImage } from './PhotoImage';

/** A square button that shows the note's photo at the zero-based `index`. */
export function PhotoThumbnail({ photo, index, size, onPress }) {
  return (
    <Touchable
      aria-label={joinPresent([`Photo ${index + 1}`, photo.caption], ', ')}
      onPress={onPress}
    >
      <PhotoImage fileName={photo.fileName} style={{ width: size, height: size }} />
    </Touchable>
  );
}
