import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';

export const haptics = {
  /** Returns at once, and does nothing on a phone that cannot vibrate. */
  playLightImpact() {
    impactAsync(ImpactFeedbackStyle.Light).catch(() => {});
  },
};
