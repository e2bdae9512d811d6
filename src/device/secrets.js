import * as SecureStore from 'expo-secure-store';

// The keychain or keystore of this device alone: a secret joins no backup and no sync.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const readSecret = (name) => SecureStore.getItemAsync(name, OPTIONS);
export const saveSecret = (name, value) => SecureStore.setItemAsync(name, value, OPTIONS);
export const forgetSecret = (name) => SecureStore.deleteItemAsync(name, OPTIONS);
