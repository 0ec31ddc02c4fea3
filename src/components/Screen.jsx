import { useState } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook } from '../theme/createStylesHook';
import { CARD_GAP, GUTTER } from '../theme/metrics';

/**
 * The frame of every screen: safe areas, `header`, a body and a `footer` pinned above the keyboard.
 * The body scrolls and spaces its children, unless `hasOwnScroll` says that it is a list. A tab
 * sets `isTab`, because the tab bar covers the bottom inset.
 */
export function Screen({ header, footer, hasOwnScroll = false, isTab = false, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const safeArea = {
    paddingTop: insets.top,
    paddingBottom: isTab ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };

  return (
    <View style={[styles.screen, safeArea]}>
      {header}
      {hasOwnScroll ? (
        <View style={styles.body}>{children}</View>
      ) : (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + 2 * GUTTER}
          keyboardShouldPersistTaps="handled"
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      )}
      {footer ? (
        <KeyboardStickyView offset={{ closed: 0, opened: insets.bottom }}>
          <View
            style={styles.footer}
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { flexGrow: 1, gap: CARD_GAP, padding: GUTTER, paddingTop: 4 },
  footer: {
    gap: 8,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
    borderTopWidth: borderWidth,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
