import { openSettings, openURL } from 'expo-linking';

export const links = {
  /** Rejects when no app handles `url`. canOpenURL is unreliable on Android 11 and later. */
  openUrl: url => openURL(url),
  /** Opens this app's page in the phone's settings. */
  openSettings: () => openSettings(),
};
