import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';
import { createContext, useContext, useEffect, useState } from 'react';
import { keepStorage, repairStorage } from '../device/browserStorage';
import { becomeSoleInstance } from '../device/soleInstance';
import { loadPreferences } from '../storage/preferences.js';
import { createStore } from '../storage/store.js';

export const StorageContext = createContext(null);

export const useStore = () => useContext(StorageContext).store;
export const usePreferences = () => useContext(StorageContext).preferences;

// Android may mount the app anew in the same process. A connection shared with the earlier mount
// would be closed as soon as that mount is garbage-collected.
const openDatabase = () => openDatabaseAsync('ragozo.db', { useNewConnection: true });

/**
 * Opens what the device has stored. `status` is opening, otherTab, failed (with `error`) or open
 * (with `storage`). The app shows as soon as the preferences are read; queries wait for the database.
 */
export function useOpenStorage() {
  const [state, setState] = useState({ status: 'opening' });

  useEffect(() => {
    async function open() {
      await becomeSoleInstance(() => setState({ status: 'otherTab' }));
      const store = createStore({ openDatabase, now: () => Date.now(), newId: randomUUID });
      const preferences = await loadPreferences(AsyncStorage);
      setState({ status: 'open', storage: { store, preferences } });
      await store.opened().finally(repairStorage);
      keepStorage();
    }
    open().catch((error) => setState({ status: 'failed', error }));
  }, []);

  return state;
}
