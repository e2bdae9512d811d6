import { randomUUID } from 'expo-crypto';
import { CloudKVStorage, CloudStorage } from 'react-native-cloud-storage';
import { createICloudStore } from './iCloudStore.js';

/** The iCloud store, or null in a build without the native module. */
export function openSyncStore(store) {
  try {
    return createICloudStore({ CloudStorage, CloudKVStorage, store, newId: randomUUID });
  } catch {
    return null;
  }
}
