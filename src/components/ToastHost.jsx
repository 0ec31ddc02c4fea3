import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { useIsCompactLayout } from '../hooks/useIsCompactLayout';
import { createStylesHook } from '../theme/createStylesHook';
import { CARD_RADIUS, GUTTER, MIN_TARGET_SIZE } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

// Clears the tab bar and a pinned button.
const BOTTOM_OFFSET = 88;

/** The props are those that react-native-toast-message passes to a custom toast. */
function ToastContent({ type, text1, props: { action }, isVisible, hide }) {
  const styles = useStyles();
  const isCompact = useIsCompactLayout();
  const isError = type === 'error';

  function handleActionPress() {
    hide();
    return action.onPress();
  }

  // The library keeps a hidden toast mounted, where screen readers would still reach it.
  if (!isVisible) {
    return null;
  }
  return (
    <View style={styles.toast}>
      <Icon
        icon={isError ? CircleAlert : CircleCheck}
        color={isError ? 'dangerOnPanel' : 'accentOnPanel'}
      />
      <AppText variant="detailStrong" color="onPanel" style={styles.message}>
        {text1}
      </AppText>
      {action && (
        <Touchable
          aria-label={action.label}
          onPress={handleActionPress}
          style={[styles.action, isCompact && styles.stackedAction]}
        >
          <AppText variant="nameSmall" color="accentOnPanel">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const renderToast = toastProps => <ToastContent {...toastProps} />;
const TOAST_CONFIG = { success: renderToast, error: renderToast };

export function ToastHost() {
  const insets = useSafeAreaInsets();
  // The library's own avoidKeyboard works only on iOS.
  return (
    <KeyboardStickyView
      offset={{ opened: insets.bottom }}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        config={TOAST_CONFIG}
        position="bottom"
        bottomOffset={insets.bottom + BOTTOM_OFFSET}
        avoidKeyboard={false}
      />
    </KeyboardStickyView>
  );
}

const useStyles = createStylesHook(({ colors, borderWidth }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 10,
    marginHorizontal: GUTTER,
    paddingHorizontal: GUTTER,
    borderRadius: CARD_RADIUS,
    borderWidth,
    borderColor: colors.inputBorder,
    backgroundColor: colors.panel,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
  stackedAction: { width: '100%', marginTop: -16 },
}));
