import {
  deleteItemAsync,
  getItemAsync,
  setItemAsync,
  WHEN_UNLOCKED_THIS_DEVICE_ONLY,
} from 'expo-secure-store';

const OPTIONS = { keychainAccessible: WHEN_UNLOCKED_THIS_DEVICE_ONLY };

/**
 * Strings in the iOS keychain or under the Android keystore, never copied to another phone. A key
 * holds only letters, digits, ".", "-" and "_". On iOS a value survives an uninstall.
 */
export const secureStore = {
  /** Resolves with null when the value is absent or Android cannot decrypt it. */
  getItem: key => getItemAsync(key, OPTIONS),
  setItem: (key, value) => setItemAsync(key, value, OPTIONS),
  deleteItem: key => deleteItemAsync(key, OPTIONS),
};
