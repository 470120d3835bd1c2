import * as SecureStore from 'expo-secure-store';

import type { SecureStorage } from '../secureStorage';

// Keeps an item out of iCloud Keychain and of a restore to another phone. The Keychain applies
// this when it creates the item; an update does not change it.
const WRITE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
};

export const secureStorage: SecureStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, WRITE_OPTIONS),
  deleteItem: (key) => SecureStore.deleteItemAsync(key),
};
