import * as SecureStore from 'expo-secure-store';

// Locked to this device's keychain or keystore, so no other can read it from a backup.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);
export const saveSecret = (name, value) => SecureStore.setItemAsync(name, value, OPTIONS);
export const forgetSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
