import { Platform } from 'react-native';
import { buildDirectionsUrl, buildEmailUrl, buildTextUrl } from '../utils/contactUrls';
import { buildDialUrl } from '../utils/phone';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Returns functions that open the phone's own apps, and say so when there is none. */
export function useContactLinks() {
  const { links } = useServices();
  const toast = useToast();

  async function openUrl(url, appName) {
    try {
      await links.openUrl(url);
    } catch {
      toast.showWarning(`Couldn’t open your ${appName} app.`);
    }
  }

  return {
    startCall: phone => openUrl(buildDialUrl(phone), 'phone'),
    composeText: (phone, body) => openUrl(buildTextUrl(phone, body, Platform.OS), 'messages'),
    composeEmail: email => openUrl(buildEmailUrl(email), 'email'),
    openDirections: address => openUrl(buildDirectionsUrl(address, Platform.OS), 'maps'),
  };
}
