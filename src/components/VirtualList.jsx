import { FlashList, useFlashListContext } from '@shopify/flash-list';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { GUTTER } from '../theme/metrics';

const DISABLED = { disabled: true };

// A phone delivers onLayout asynchronously, and FlashList throws when the data has shrunk below
// `index` in the meantime: https://github.com/Shopify/flash-list/issues/2291
function Cell({ index, onLayout, ...viewProps }) {
  const listContext = useFlashListContext();

  function handleLayout(event) {
    if (listContext.getRef()?.getLayout(index)) {
      onLayout(event);
    }
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList with the screen's gutters, whose last row can scroll clear of the keyboard. */
export function VirtualList({ bottomPadding = GUTTER, ...listProps }) {
  const keyboardHeight = useKeyboardState(state => (state.isVisible ? state.height : 0));
  return (
    <FlashList
      CellRendererComponent={Cell}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // The default anchors on the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={DISABLED}
      contentContainerStyle={{
        paddingHorizontal: GUTTER,
        paddingBottom: bottomPadding + keyboardHeight,
      }}
      {...listProps}
    />
  );
}
