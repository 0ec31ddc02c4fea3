import { NavigationBar } from 'expo-navigation-bar';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance, Platform } from 'react-native';

/**
 * @typedef {object} SystemBars
 * @property {(theme: {isDark: boolean, backgroundColor: string}) => void} applyTheme Themes what
 *   the system draws: dialogs, the root view and Android's navigation bar.
 * @property {() => void} hideSplashScreen
 */

function applyTheme({ isDark, backgroundColor }) {
  Appearance.setColorScheme(isDark ? 'dark' : 'light');
  setBackgroundColorAsync(backgroundColor);
  if (Platform.OS === 'android') {
    // The native module takes the color of the buttons, although its type describes the bar's.
    NavigationBar.setStyle(isDark ? 'light' : 'dark');
  }
}

/**
 * Holds the splash screen until `hideSplashScreen`. Call it before the first render.
 *
 * @returns {SystemBars}
 */
export function createSystemBars() {
  SplashScreen.preventAutoHideAsync();
  return { applyTheme, hideSplashScreen: () => SplashScreen.hide() };
}
