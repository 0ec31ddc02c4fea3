import { useMemo } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { getUserMessage } from '../utils/errors';
import { useServices } from './useServices';

const SHORT_DURATION_MS = 2500;
const LONG_DURATION_MS = 6000;

function showToast(type, message, action) {
  const isBrief = type === 'success' && !action;
  Toast.show({
    type,
    text1: message,
    props: { action },
    visibilityTime: isBrief ? SHORT_DURATION_MS : LONG_DURATION_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

/** `action` is an optional `{ label, onPress }`, such as Undo. */
export function useToast() {
  const { haptics } = useServices();
  return useMemo(
    () => ({
      showSuccess(message, action) {
        haptics.playLightImpact();
        showToast('success', message, action);
      },
      showWarning: (message, action) => showToast('error', message, action),
      showError: (error, action) => showToast('error', getUserMessage(error), action),
    }),
    [haptics],
  );
}
