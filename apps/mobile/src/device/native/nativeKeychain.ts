import * as SecureStore from 'expo-secure-store';
import type { Keychain } from '@/device/device';

// iOS can launch the app while the phone is locked, when the default accessibility makes a read fail.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeKeychain: Keychain = {
  getItem(key) {
    try {
      return SecureStore.getItem(key, KEYCHAIN_OPTIONS);
    } catch (error) {
      // Android throws at every read of an item that its keystore cannot decrypt. The next sign-in overwrites it.
      console.warn(`Reading the keychain item ${key} failed`, error);
      return null;
    }
  },
  setItem: (key, value) => SecureStore.setItemAsync(key, value, KEYCHAIN_OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key, KEYCHAIN_OPTIONS),
};
