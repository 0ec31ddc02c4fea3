import { Portal } from '@gorhom/portal';
import { useEffect } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn, SlideInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useAndroidBack } from '../hooks/useAndroidBack';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { createStylesHook } from '../theme/createStylesHook';
import { CARD_GAP, GUTTER } from '../theme/metrics';
import { AppText } from './AppText';
import { DetailText } from './DetailText';
import { useSheetRegistration } from './SheetHost';
import { SheetPanel } from './SheetPanel';

const ANIMATION_DURATION_MS = 200;

/**
 * A bottom sheet, open while mounted. Tapping outside, dragging down and Android back call
 * `onClose`; without it the sheet cannot be dismissed. `children` render outside the navigator, so
 * they cannot call useNavigation, and a text input among them must keep its value in its own
 * component's state.
 */
export function Sheet({ title, subtitle, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useAnnouncement(title);
  useAndroidBack(true, () => onClose?.());
  useEffect(() => {
    Keyboard.dismiss();
    Toast.hide();
  }, []);

  return (
    <Portal>
      <View collapsable={false} onAccessibilityEscape={onClose} style={StyleSheet.absoluteFill}>
        <Animated.View entering={FadeIn.duration(ANIMATION_DURATION_MS)} style={styles.scrim}>
          {onClose && (
            <Pressable role="button" aria-label="Dismiss" onPress={onClose} style={styles.fill} />
          )}
        </Animated.View>
        <KeyboardAvoidingView
          behavior="padding"
          pointerEvents="box-none"
          style={[styles.frame, { paddingTop: insets.top + GUTTER }]}
        >
          <Animated.View
            entering={SlideInDown.duration(ANIMATION_DURATION_MS)}
            style={styles.sheet}
          >
            <SheetPanel label={title} onClose={onClose}>
              <ScrollView
                alwaysBounceVertical={false}
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + GUTTER }]}
              >
                <View>
                  <AppText role="heading" variant="heading">
                    {title}
                  </AppText>
                  <DetailText text={subtitle} />
                </View>
                {children}
              </ScrollView>
            </SheetPanel>
          </Animated.View>
        </KeyboardAvoidingView>
      </View>
    </Portal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  fill: { flex: 1 },
  scrim: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.scrim,
  },
  frame: { flex: 1, justifyContent: 'flex-end' },
  sheet: { flexShrink: 1 },
  content: { gap: CARD_GAP, paddingHorizontal: GUTTER },
}));
