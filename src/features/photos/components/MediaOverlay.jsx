import { Portal } from '@gorhom/portal';
import { StatusBar } from 'expo-status-bar';
import X from 'lucide-react-native/icons/x';
import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { useSheetRegistration } from '../../../components/SheetHost';
import { useAndroidBack } from '../../../hooks/useAndroidBack';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeProvider';

const FADE_DURATION_MS = 150;

function useDarkSystemBars() {
  const { systemBars } = useServices();
  const { isDark, colors } = useTheme();
  useEffect(() => {
    systemBars.applyTheme({ isDark: true, backgroundColor: colors.media });
    return () => void systemBars.applyTheme({ isDark, backgroundColor: colors.background });
  }, [systemBars, isDark, colors]);
}

/**
 * The black full-screen frame of the camera and the viewer, open while mounted. It is not a route,
 * so that it can work on the unsaved photos of the screen below. `actions` go in the header, and
 * `isCovered` hides the overlay from screen readers while a sheet is above it.
 */
export function MediaOverlay({ title, subtitle, actions, isCovered, onClose, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  useSheetRegistration();
  useDarkSystemBars();
  useAndroidBack(true, onClose);
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  const frame = {
    paddingTop: insets.top,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    backgroundColor: colors.media,
  };

  return (
    <Portal>
      <Animated.View
        aria-hidden={isCovered}
        entering={FadeIn.duration(FADE_DURATION_MS)}
        onAccessibilityEscape={onClose}
        style={[StyleSheet.absoluteFill, frame]}
      >
        <StatusBar style="light" />
        <View style={styles.header}>
          <IconButton isPlain icon={X} label="Close" color="onMedia" onPress={onClose} />
          <View style={styles.title}>
            <AppText role="heading" variant="section" color="onMedia">
              {title}
            </AppText>
            <AppText variant="caption" color="onMedia">
              {subtitle}
            </AppText>
          </View>
          {actions}
        </View>
        {children}
      </Animated.View>
    </Portal>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 4, padding: 8 },
  title: { flex: 1 },
});
